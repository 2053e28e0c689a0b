import { useTranslation } from 'react-i18next';
import { UnsyncedPhonesWarning } from '../monitor/UnsyncedPhonesWarning';

export function PostponementWarning({
  activityIds,
}: {
  activityIds: string[];
}) {
  const { t } = useTranslation();
  return (
    <UnsyncedPhonesWarning
      activityIds={activityIds}
      consequence={t('activities.postponementHint')}
    />
  );
}
