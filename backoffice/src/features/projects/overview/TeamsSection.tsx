import { Anchor, Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { api } from '../../../api/client';
import { QueryContent } from '../../../components/QueryContent';
import { SectionCard } from '../../../components/SectionCard';
import { RowsSkeleton } from '../../../components/Skeletons';
import { UserAvatar } from '../../../components/UserAvatar';
import classes from './overview.module.css';

const SHOWN_TEAM_COUNT = 6;

export function TeamsSection({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const query = api.useQuery('get', '/admin/teams', {
    params: { query: { projectId, pageSize: SHOWN_TEAM_COUNT } },
  });
  const totalCount = query.data?.totalCount ?? 0;
  const link = (
    <Anchor component={Link} to={`/teams?projectId=${projectId}`}>
      {totalCount > SHOWN_TEAM_COUNT
        ? t('projects.seeAll', { totalCount })
        : t('projects.manageTeams')}
    </Anchor>
  );
  return (
    <SectionCard title={t('projects.teams')} action={link}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Text c="dimmed">{t('projects.noTeams')}</Text>
          ) : (
            items.map(({ id, name, leaderName, members }) => (
              <div key={id} className={classes.row}>
                <UserAvatar name={leaderName} />
                <Box flex={1} miw={0}>
                  <Text fw={600} truncate>
                    <bdi>{name}</bdi>
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {t('projects.ledBy', { name: leaderName })}
                  </Text>
                </Box>
                <Text c="dimmed">
                  {t('projects.memberCount', { count: members.length })}
                </Text>
              </div>
            ))
          )
        }
      </QueryContent>
    </SectionCard>
  );
}
