import {
  mdiAccountCheckOutline,
  mdiCheckCircleOutline,
  mdiFlagOutline,
  mdiPencilOutline,
  mdiProgressClock,
} from '@mdi/js';
import { statusTones } from '@waypost/design-tokens';
import type { ActivityStatus } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { ToneChip } from './ToneChip';

export const STATUS_ICONS: Record<ActivityStatus, string> = {
  draft: mdiPencilOutline,
  released: mdiFlagOutline,
  in_progress: mdiProgressClock,
  completion_requested: mdiAccountCheckOutline,
  completed: mdiCheckCircleOutline,
};

export function StatusChip({ status }: { status: ActivityStatus }) {
  const { t } = useTranslation();
  return (
    <ToneChip tone={statusTones[status]} icon={STATUS_ICONS[status]}>
      {t(`common.status.${status}`)}
    </ToneChip>
  );
}
