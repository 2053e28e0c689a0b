import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api/client';
import { QueryContent } from '../../../components/QueryContent';
import { RowsSkeleton } from '../../../components/Skeletons';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  getActivitiesPath,
  getReviewPath,
} from '../../activities/activityPaths';
import { getWeekRange } from '../weeks';
import classes from './overview.module.css';

const SHOWN_ACTIVITY_COUNT = 8;

interface WeekActivitiesProps {
  projectId: string;
  weekStartDate: string;
}

export function WeekActivities({
  projectId,
  weekStartDate,
}: WeekActivitiesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const filters = { projectId, ...getWeekRange(weekStartDate) };
  const query = api.useQuery('get', '/admin/activities', {
    params: {
      query: { ...filters, direction: 'asc', pageSize: SHOWN_ACTIVITY_COUNT },
    },
  });
  const totalCount = query.data?.totalCount ?? 0;

  return (
    <>
      <Group justify="space-between" mt="lg" mb="sm">
        <Title order={3}>
          {t('projects.weekOf', { date: formatDate(weekStartDate) })}
        </Title>
        {totalCount > SHOWN_ACTIVITY_COUNT && (
          <Anchor component={Link} to={getActivitiesPath(filters)}>
            {t('projects.seeAll', { totalCount })}
          </Anchor>
        )}
      </Group>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={4} />}>
        {({ items }) =>
          items.map(
            ({ id, title, status, startDate, teamName, locationName }) => (
              <div key={id} className={classes.row}>
                <Text c="dimmed" miw="7ch">
                  {formatDate(startDate)}
                </Text>
                <Box flex={1} miw={0}>
                  <Anchor
                    component={Link}
                    to={
                      status === 'draft'
                        ? getActivitiesPath({ projectId, activity: id })
                        : getReviewPath(id)
                    }
                    c="inherit"
                    fw={600}
                    lineClamp={2}
                  >
                    <bdi>{title}</bdi>
                  </Anchor>
                  <Text size="xs" c="dimmed" truncate>
                    <bdi>{teamName ?? t('activities.noTeam')}</bdi>
                    {locationName && (
                      <>
                        {' '}
                        · <bdi>{locationName}</bdi>
                      </>
                    )}
                  </Text>
                </Box>
                <StatusChip status={status} />
              </div>
            ),
          )
        }
      </QueryContent>
    </>
  );
}
