import { Button, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** An error state that fits the fixed height of an overview card. */
export function CardError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Stack h="100%" align="center" justify="center" gap="sm">
      <Text c="dimmed">{t('common.loadFailed')}</Text>
      <Button variant="default" size="xs" onClick={() => onRetry()}>
        {t('common.retry')}
      </Button>
    </Stack>
  );
}
