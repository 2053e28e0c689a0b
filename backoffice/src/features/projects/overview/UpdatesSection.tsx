import { Anchor, Box, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../../api/client';
import { SectionCard } from '../../../components/SectionCard';
import { UserAvatar } from '../../../components/UserAvatar';
import { useFormatters } from '../../../hooks/useFormatters';
import { getReviewPath } from '../../activities/activityPaths';
import classes from './overview.module.css';

export function UpdatesSection({
  updates,
}: {
  updates: Schemas['ProjectOverview']['latestUpdates'];
}) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (
    <SectionCard title={t('projects.latestUpdates')}>
      {updates.length === 0 && (
        <Text c="dimmed">{t('projects.noUpdates')}</Text>
      )}
      {updates.map(update => (
        <div
          key={update.id}
          className={classes.row}
          style={{ alignItems: 'flex-start' }}
        >
          <UserAvatar name={update.authorName} />
          <Box flex={1} miw={0}>
            <Group justify="space-between" gap="sm" wrap="nowrap">
              <Text fw={600} truncate>
                <bdi>{update.authorName}</bdi>
              </Text>
              <Text size="xs" c="dimmed" flex="none">
                {formatRelativeTime(update.createdAt)}
              </Text>
            </Group>
            <Anchor
              component={Link}
              to={getReviewPath(update.activityId)}
              size="xs"
              lineClamp={1}
            >
              <bdi>{update.activityTitle}</bdi>
            </Anchor>
            <Text lineClamp={3} mt="xs">
              <bdi>{update.body}</bdi>
            </Text>
            {update.attachmentCount > 0 && (
              <Text size="xs" c="dimmed">
                {t('projects.attachmentCount', {
                  attachmentCount: update.attachmentCount,
                })}
              </Text>
            )}
          </Box>
        </div>
      ))}
    </SectionCard>
  );
}
