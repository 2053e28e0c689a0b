import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeForm } from '../../components/activities/logTime/TimeForm';
import { MissingActivity } from '../../components/activities/MissingActivity';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { formatDurationFields } from '../../hooks/timeFormSchema';
import { useActivity } from '../../hooks/useActivity';
import { useToday } from '../../hooks/useToday';
import { useUserQuery } from '../../hooks/useUserQuery';
import { findTimeEntry } from '../../repositories/timeEntryRepository';
import type { TimerSegment } from '../../usecases/timerSegment';
import type { StackScreenProps } from '../routeTypes';

export function LogTimeScreen({
  route: { params },
}: StackScreenProps<'LogTime'>) {
  const { t } = useTranslation();
  const { activityId, correctedRecordId, isFromTimer } = params;
  const today = useToday();
  const [nextSegment, setNextSegment] = useState<TimerSegment | null>(null);
  const activityQuery = useActivity(activityId);
  const entryQuery = useUserQuery(
    ['correctedEntry', correctedRecordId],
    async ({ database }) =>
      correctedRecordId
        ? ((await findTimeEntry(database, correctedRecordId)) ?? null)
        : null,
  );
  if (!activityQuery.data || entryQuery.data === undefined) {
    return (
      <Screen
        header={
          <TopBar variant="form" title={t('activities.actions.LogTime')} />
        }
      >
        <MissingActivity
          query={activityQuery.data ? entryQuery : activityQuery}
        />
      </Screen>
    );
  }
  const { date = today, minutes } = nextSegment ?? entryQuery.data ?? params;
  return (
    <TimeForm
      key={nextSegment?.date}
      activity={activityQuery.data}
      target={{ activityId, correctedRecordId, isFromTimer }}
      initialValues={{
        date,
        note: entryQuery.data?.note ?? '',
        ...(minutes
          ? formatDurationFields(minutes)
          : { hours: '', minutes: '' }),
      }}
      onNextSegment={setNextSegment}
    />
  );
}
