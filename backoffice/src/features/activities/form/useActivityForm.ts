import { useForm } from '@mantine/form';
import {
  getLocalDate,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLANNED_HOURS,
  MIN_PLANNED_HOURS,
  parseNumber,
} from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { useValidators } from '../../../hooks/useValidators';
import { formatCoordinates, parseCoordinates } from './coordinates';

export type ActivityForm = ReturnType<typeof useActivityForm>['form'];

export function useActivityForm(activity: Partial<Schemas['Activity']>) {
  const { t, i18n } = useTranslation();
  const { requireValue, requireText, limitText, requireDate, limitNumber } =
    useValidators();
  const isReleased = (activity.status ?? 'draft') !== 'draft';

  const form = useForm({
    initialValues: {
      title: activity.title ?? '',
      description: activity.description ?? '',
      projectId: activity.projectId ?? '',
      teamId: activity.teamId ?? null,
      templateId: activity.templateId ?? null,
      startDate: activity.startDate ?? getLocalDate(new Date()),
      plannedHours:
        activity.plannedHours?.toLocaleString(i18n.language, {
          useGrouping: false,
        }) ?? '',
      locationName: activity.locationName ?? '',
      coordinates: formatCoordinates({
        lat: activity.lat ?? null,
        lng: activity.lng ?? null,
      }),
      expectedVersion: activity.version,
    },
    validate: {
      title: requireText(MAX_NAME_LENGTH),
      description: limitText(MAX_DESCRIPTION_LENGTH),
      projectId: requireValue,
      teamId: teamId => (isReleased ? requireValue(teamId) : null),
      startDate: requireDate,
      plannedHours: limitNumber({
        min: MIN_PLANNED_HOURS,
        max: MAX_PLANNED_HOURS,
      }),
      locationName: limitText(MAX_NAME_LENGTH),
      coordinates: text =>
        text.trim() && !parseCoordinates(text)
          ? t('activities.coordinatesError')
          : null,
    },
  });

  function getRequestBody() {
    const { coordinates, plannedHours, ...values } = form.getValues();
    return {
      ...values,
      ...(parseCoordinates(coordinates) ?? { lat: null, lng: null }),
      plannedHours: parseNumber(plannedHours, i18n.language),
    };
  }

  return { form, isReleased, getRequestBody };
}
