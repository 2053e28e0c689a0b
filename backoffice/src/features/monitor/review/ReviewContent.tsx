import { Drawer, Group, Stack, Tabs, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../api/client';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';
import { RefusalNotice } from '../RefusalNotice';
import { useDurationFormatter } from '../useDurationFormatter';
import { MediaTab } from './MediaTab';
import classes from './review.module.css';
import { ReviewFooter } from './ReviewFooter';
import { Timeline } from './Timeline';
import { TimeTab } from './TimeTab';

export function ReviewContent({
  activity,
}: {
  activity: Schemas['ActivityReview'];
}) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const duration = useDurationFormatter()(activity.loggedMinutes);
  const panels = [
    ['timeline', <Timeline activity={activity} />],
    ['time', <TimeTab activity={activity} />],
    ['results', <Timeline activity={activity} type="result" />],
    ['media', <MediaTab activityId={activity.id} />],
  ] as const;

  return (
    <>
      <Stack gap="sm" px="xl" pb="md">
        <Drawer.Title fz="lg" fw={700} lh="xs" className={classes.userText}>
          <bdi>{activity.title}</bdi>
        </Drawer.Title>
        <Group gap="sm" role="status">
          <StatusChip status={activity.status} />
          <Text c="dimmed" fz="var(--font-size-compact)">
            {activity.plannedHours === null
              ? t('monitor.review.logged', { duration })
              : t('monitor.review.loggedOfPlanned', {
                  duration,
                  planned: formatHours(activity.plannedHours),
                })}
          </Text>
        </Group>
        <RefusalNotice activityId={activity.id} />
      </Stack>
      <Tabs
        defaultValue="timeline"
        keepMounted={false}
        classNames={{ root: classes.tabs, panel: classes.panel }}
      >
        <Tabs.List mx="xl">
          {panels.map(([name]) => (
            <Tabs.Tab key={name} value={name}>
              {t(`monitor.review.tabs.${name}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {panels.map(([name, panel]) => (
          <Tabs.Panel key={name} value={name} tabIndex={0}>
            {panel}
          </Tabs.Panel>
        ))}
      </Tabs>
      <ReviewFooter activity={activity} />
    </>
  );
}
