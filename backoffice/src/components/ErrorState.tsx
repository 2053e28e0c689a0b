import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/client';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const code = getErrorCode(error);
  const isOffline = code === 'network';
  return (
    <div role="alert">
      <EmptyState
        icon={isOffline ? mdiCloudOffOutline : mdiAlertCircleOutline}
        tone={isOffline ? 'neutral' : 'error'}
        title={t('common.loadFailed')}
        description={t(`errors.${code}`)}
      >
        <Button variant="default" onClick={() => onRetry()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    </div>
  );
}
