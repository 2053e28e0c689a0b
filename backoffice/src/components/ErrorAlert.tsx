import { Alert } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/client';
import { Icon } from './Icon';

/** Explains a failed write. Renders nothing without `error`. */
export function ErrorAlert({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Alert color="error" p="md" icon={<Icon path={mdiAlertCircleOutline} />}>
      {t(`errors.${getErrorCode(error)}`)}
    </Alert>
  );
}
