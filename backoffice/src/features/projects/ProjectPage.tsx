import { Anchor, Group, Skeleton, Stack } from '@mantine/core';
import { mdiChevronLeft } from '@mdi/js';
import { spacing } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { CardsSkeleton } from '../../components/Skeletons';
import { ProjectOverview } from './overview/ProjectOverview';

export function ProjectPage() {
  const { t } = useTranslation();
  const { id = '' } = useParams();
  const query = api.useQuery('get', '/admin/projects/{id}/overview', {
    params: { path: { id } },
  });
  const skeleton = (
    <Stack gap="xl">
      <Skeleton h={spacing.xxl} w="30%" />
      <CardsSkeleton cardCount={4} cols={{ base: 1, lg: 2 }} />
    </Stack>
  );
  return (
    <>
      <Anchor component={Link} to="/projects" display="inline-block" mb="xs">
        <Group component="span" gap={0}>
          <Icon path={mdiChevronLeft} isDirectional />
          {t('common.allProjects')}
        </Group>
      </Anchor>
      <QueryContent query={query} skeleton={skeleton}>
        {overview => <ProjectOverview {...overview} />}
      </QueryContent>
    </>
  );
}
