import { Alert, Box, Group, Menu, Stack, Text } from '@mantine/core';
import { getLocalDate, type Locale } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { RowMenu } from '../../../components/RowMenu';
import { UserAvatar } from '../../../components/UserAvatar';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDurationFormatter } from '../useDurationFormatter';
import { ResultAnswers } from './ResultAnswers';
import { UpdateDetails } from './UpdateDetails';
import { UserText } from './UserText';

type TimelineItem = Schemas['TimelineItem'];

export type FieldRecord = Exclude<TimelineItem, { type: 'status_change' }>;

interface TimelineEntryProps {
  item: TimelineItem;
  organisationLocale: Locale;
  onVoid: (record: FieldRecord) => void;
}

export function TimelineEntry({
  item,
  organisationLocale,
  onVoid,
}: TimelineEntryProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormatters();
  const formatDuration = useDurationFormatter();
  const record = item.type === 'status_change' ? null : item;
  const userName = item.userName ?? t('monitor.timeline.otherSystem');

  function getTitle() {
    switch (item.type) {
      case 'status_change':
        return t(`monitor.timeline.actions.${item.action}`);
      case 'time_entry':
        return t('monitor.timeline.timeLogged', {
          duration: formatDuration(item.minutes),
          date: formatDate(item.date),
        });
      case 'update':
        return t('monitor.recordTypes.update');
      case 'result':
        return t('monitor.timeline.result', { name: item.templateName });
    }
  }

  const title = getTitle();
  return (
    <Group
      component="article"
      aria-label={title}
      gap="md"
      align="start"
      wrap="nowrap"
    >
      <UserAvatar name={userName} />
      <Stack gap="xs" flex={1} miw={0}>
        <Group gap="xs" align="start" wrap="nowrap">
          <Box flex={1} miw={0}>
            <UserText
              text={title}
              fw={600}
              td={record?.voidedAt ? 'line-through' : undefined}
            />
            <Text size="xs" c="dimmed">
              <bdi>{userName}</bdi>
              {' · '}
              <time
                dateTime={item.createdAt}
                title={
                  record
                    ? t('monitor.timeline.received', {
                        time: formatDateTime(record.receivedAt),
                      })
                    : undefined
                }
              >
                {formatDate(getLocalDate(new Date(item.createdAt)))}{' '}
                {formatTime(item.createdAt)}
              </time>
              {item.type === 'result' &&
                ` · ${t('monitor.timeline.version', { version: item.templateVersion })}`}
            </Text>
          </Box>
          {record && !record.voidedAt && (
            <RowMenu name={title}>
              <Menu.Item color="error" onClick={() => onVoid(record)}>
                {t('monitor.void.action')}
              </Menu.Item>
            </RowMenu>
          )}
        </Group>
        {'note' in item && <UserText text={item.note} />}
        {item.type === 'time_entry' && item.enteredByName && (
          <UserText
            c="dimmed"
            text={t('monitor.timeline.enteredBy', {
              name: item.enteredByName,
              reason: item.entryReason,
            })}
          />
        )}
        {item.type === 'update' && <UpdateDetails update={item} />}
        {item.type === 'result' && (
          <ResultAnswers
            result={item}
            organisationLocale={organisationLocale}
          />
        )}
        {record?.voidedAt && (
          <Alert color="neutral" role="note" px="md" py="sm">
            <UserText
              text={t('monitor.timeline.voidedBy', {
                name: record.voidedByName,
                reason: record.voidReason,
              })}
            />
          </Alert>
        )}
      </Stack>
    </Group>
  );
}
