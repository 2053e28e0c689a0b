import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function SelectionCount({ activityIds }: { activityIds: string[] }) {
  const { t } = useTranslation();
  return (
    <Text fw={600}>
      {t('activities.selectedActivities', { count: activityIds.length })}
    </Text>
  );
}
