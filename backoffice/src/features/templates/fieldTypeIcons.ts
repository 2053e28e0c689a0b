import {
  mdiCalendarOutline,
  mdiCameraOutline,
  mdiNumeric,
  mdiRadioboxMarked,
  mdiText,
} from '@mdi/js';
import type { FieldType } from '@waypost/domain';

export const FIELD_TYPE_ICONS: Record<FieldType, string> = {
  text: mdiText,
  number: mdiNumeric,
  choice: mdiRadioboxMarked,
  date: mdiCalendarOutline,
  photo: mdiCameraOutline,
};
