import {
  Button,
  Group,
  Paper,
  Progress,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import { UserAvatar } from '../../../components/UserAvatar';
import { useDurationFormatter } from '../useDurationFormatter';
import { EnterTimeDialog } from './EnterTimeDialog';
import { Timeline } from './Timeline';

export function TimeTab({ activity }: { activity: Schemas['ActivityReview'] }) {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const [isEnteringTime, dialog] = useDisclosure();
  return (
    <Stack gap="lg">
      <Group justify="space-between">
        <Title order={3}>{t('monitor.review.timePerPerson')}</Title>
        {activity.status !== 'completed' && (
          <Button
            size="xs"
            variant="default"
            leftSection={<Icon path={mdiPlus} size="sm" />}
            onClick={dialog.open}
          >
            {t('monitor.enterTime.action')}
          </Button>
        )}
      </Group>
      <Paper withBorder p="md">
        <Stack gap="sm" role="list">
          {activity.people.map(({ userId, displayName, loggedMinutes }) => (
            <Group key={userId} gap="sm" wrap="nowrap" role="listitem">
              <UserAvatar name={displayName} size="sm" />
              <Text flex={1} truncate>
                <bdi>{displayName}</bdi>
              </Text>
              <Progress
                w="25%"
                value={(100 * loggedMinutes) / (activity.loggedMinutes || 1)}
                aria-label={displayName}
              />
              <Text fw={600} miw="11ch" ta="end">
                {formatDuration(loggedMinutes)}
              </Text>
            </Group>
          ))}
        </Stack>
      </Paper>
      <Timeline activity={activity} type="time_entry" />
      {isEnteringTime && (
        <EnterTimeDialog activity={activity} onClose={dialog.close} />
      )}
    </Stack>
  );
}
