import { Anchor } from '@mantine/core';
import { mdiClipboardTextOutline } from '@mdi/js';
import { getLocalDate } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../../api/client';
import { EmptyState } from '../../../components/EmptyState';
import { SectionCard } from '../../../components/SectionCard';
import { useUrlParams } from '../../../hooks/useUrlFilters';
import { getActivitiesPath } from '../../activities/activityPaths';
import { getWeekRange } from '../weeks';
import { WeekActivities } from './WeekActivities';
import { WeekChart } from './WeekChart';

interface WeeksSectionProps {
  projectId: string;
  weeks: Schemas['ProjectOverview']['weeks'];
}

export function WeeksSection({ projectId, weeks }: WeeksSectionProps) {
  const { t } = useTranslation();
  const { params, setParams } = useUrlParams();
  const requestedDate =
    params.get('week') ?? getWeekRange(getLocalDate(new Date())).startDateFrom;
  const week =
    weeks.find(({ startDate }) => startDate >= requestedDate) ?? weeks.at(-1);

  return (
    <SectionCard
      title={t('projects.activitiesByWeek')}
      action={
        week && (
          <Anchor component={Link} to={getActivitiesPath({ projectId })}>
            {t('projects.allActivities')}
          </Anchor>
        )
      }
    >
      {week ? (
        <>
          <WeekChart
            weeks={weeks}
            selectedDate={week.startDate}
            onSelect={startDate => setParams({ week: startDate })}
          />
          <WeekActivities
            projectId={projectId}
            weekStartDate={week.startDate}
          />
        </>
      ) : (
        <EmptyState
          icon={mdiClipboardTextOutline}
          title={t('activities.empty')}
          description={t('activities.emptyHint')}
        />
      )}
    </SectionCard>
  );
}
