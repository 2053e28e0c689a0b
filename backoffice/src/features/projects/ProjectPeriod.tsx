import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { useFormatters } from '../../hooks/useFormatters';

export function ProjectPeriod({
  project: { startDate, endDate },
}: {
  project: Schemas['Project'];
}) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const date = formatFullDate(startDate);
  return endDate
    ? `${date} – ${formatFullDate(endDate)}`
    : t('activities.dates.fromDate', { date });
}
