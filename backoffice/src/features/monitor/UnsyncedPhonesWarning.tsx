import { Alert, List, ScrollArea, Text } from '@mantine/core';
import { mdiCellphoneOff } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import { useFormatters } from '../../hooks/useFormatters';

type UnsyncedPhonesWarningProps = (
  { activityIds: string[] } | { userId: string }
) & {
  /** Says what the pending action does to work that is still on those phones. */
  consequence: string;
};

/** Names the people whose phones may hold unsent work. Renders nothing when there are none. */
export function UnsyncedPhonesWarning({
  consequence,
  ...body
}: UnsyncedPhonesWarningProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const query = api.useQuery('post', '/admin/monitor/unsynced-phones', {
    body,
  });
  const people = query.data?.people ?? [];
  if (people.length === 0 && !query.isError) {
    return null;
  }
  return (
    <Alert color="warning" p="md" icon={<Icon path={mdiCellphoneOff} />}>
      <Text>
        <b>
          {people.length > 0
            ? t('monitor.unsynced.title', { count: people.length })
            : t('monitor.unsynced.checkFailed')}
        </b>{' '}
        {consequence}
      </Text>
      <ScrollArea.Autosize
        mah="5lh"
        type="auto"
        viewportProps={{ tabIndex: people.length > 2 ? 0 : undefined }}
      >
        <List size="sm" mt="xs">
          {people.map(({ userId, displayName, lastSyncAt, unsentCount }) => (
            <List.Item key={userId}>
              <bdi>{displayName}</bdi>
              {' · '}
              {t('monitor.unsynced.lastSync', {
                time: formatRelativeTime(lastSyncAt),
              })}
              {unsentCount > 0 &&
                ` · ${t('monitor.unsynced.unsent', { count: unsentCount })}`}
            </List.Item>
          ))}
        </List>
      </ScrollArea.Autosize>
    </Alert>
  );
}
