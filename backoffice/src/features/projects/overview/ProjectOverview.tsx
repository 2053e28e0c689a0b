import { Alert, Button, Grid, Stack, Text } from '@mantine/core';
import { mdiArchiveOutline, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { getActivitiesPath } from '../../activities/activityPaths';
import { NextStepBanner } from '../../onboarding/NextStepBanner';
import { HoursProgress } from '../HoursProgress';
import { ProjectMenu } from '../ProjectMenu';
import { ProjectPeriod } from '../ProjectPeriod';
import { StatusCountChips } from '../StatusCountChips';
import { useProjectActions } from '../useProjectActions';
import { TeamsSection } from './TeamsSection';
import { UpdatesSection } from './UpdatesSection';
import { WeeksSection } from './WeeksSection';

export function ProjectOverview({
  project,
  weeks,
  latestUpdates,
}: Schemas['ProjectOverview']) {
  const { t } = useTranslation();
  const { startAction, actionDialog } = useProjectActions();
  return (
    <>
      <PageHeader
        title={project.name}
        description={<ProjectPeriod project={project} />}
      >
        <ProjectMenu project={project} onAction={startAction} />
        <Button variant="default" onClick={() => startAction('edit', project)}>
          {t('projects.edit')}
        </Button>
        {project.archivedAt ? (
          <Button onClick={() => startAction('restore', project)}>
            {t('projects.restore.action')}
          </Button>
        ) : (
          <Button
            component={Link}
            to={getActivitiesPath({ projectId: project.id, activity: 'new' })}
            leftSection={<Icon path={mdiPlus} />}
          >
            {t('activities.new')}
          </Button>
        )}
      </PageHeader>
      {project.archivedAt ? (
        <Alert
          color="neutral"
          role="status"
          mb="lg"
          icon={<Icon path={mdiArchiveOutline} />}
        >
          {t('projects.archivedNotice')}
        </Alert>
      ) : (
        <NextStepBanner />
      )}
      <Grid gap="lg">
        <Grid.Col span={{ base: 12, lg: 8 }} miw={0}>
          <Stack gap="lg">
            <SectionCard title={t('projects.progress')}>
              <Stack gap="md">
                {project.description && (
                  <Text
                    c="neutral"
                    style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
                  >
                    <bdi>{project.description}</bdi>
                  </Text>
                )}
                <HoursProgress progress={project.progress} />
                {weeks.length > 0 && (
                  <StatusCountChips
                    statusCounts={project.progress.statusCounts}
                  />
                )}
              </Stack>
            </SectionCard>
            <WeeksSection projectId={project.id} weeks={weeks} />
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }} miw={0}>
          <Stack gap="lg">
            <TeamsSection projectId={project.id} />
            <UpdatesSection updates={latestUpdates} />
          </Stack>
        </Grid.Col>
      </Grid>
      {actionDialog}
    </>
  );
}
