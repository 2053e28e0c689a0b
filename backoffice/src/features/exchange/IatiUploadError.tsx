import { Alert, Text } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../api/client';
import { ErrorAlert } from '../../components/ErrorAlert';
import { Icon } from '../../components/Icon';

/** The server's message names the version as "IATI version 1.05". */
const VERSION_PATTERN = /IATI version (\S+)/;

export function IatiUploadError({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (
    !isApiError(error) ||
    !['invalid_file', 'payload_too_large'].includes(error.code)
  ) {
    return <ErrorAlert error={error} />;
  }
  const version = VERSION_PATTERN.exec(error.message)?.[1];
  const isUnreadable = error.code === 'invalid_file' && !version;
  const message = version
    ? t('exchange.upload.unsupportedVersion', { version })
    : t(
        isUnreadable
          ? 'exchange.upload.unreadable'
          : 'exchange.upload.tooLarge',
      );
  return (
    <Alert color="error" p="md" icon={<Icon path={mdiAlertCircleOutline} />}>
      {message}
      {isUnreadable && (
        <Text size="xs" lang="en" mt="xs" style={{ overflowWrap: 'anywhere' }}>
          <bdi>{error.message}</bdi>
        </Text>
      )}
    </Alert>
  );
}
