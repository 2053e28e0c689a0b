import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeForm } from '../../components/activities/logTime/TimeForm';
import { MissingActivity } from '../../components/activities/MissingActivity';
import { Screen } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { useActivity } from '../../hooks/useActivity';
import { useInitialData } from '../../hooks/useInitialData';
import {
  openTimeDraft,
  type TimeFormTarget,
} from '../../usecases/openTimeDraft';
import type { TimerSegment } from '../../usecases/timerSegment';
import type { StackScreenProps } from '../routeTypes';

interface TimeFormLoaderProps {
  target: TimeFormTarget;
  onNextSegment: (segment: TimerSegment) => void;
}

function TimeFormLoader(props: TimeFormLoaderProps) {
  const { t } = useTranslation();
  const activityQuery = useActivity(props.target.activityId);
  const draftQuery = useInitialData(context =>
    openTimeDraft(context, props.target),
  );
  return activityQuery.data && draftQuery.data ? (
    <TimeForm
      {...props}
      activity={activityQuery.data}
      draft={draftQuery.data}
    />
  ) : (
    <Screen
      header={<TopBar variant="form" title={t('activities.actions.LogTime')} />}
    >
      <MissingActivity
        query={activityQuery.data ? draftQuery : activityQuery}
      />
    </Screen>
  );
}

export function LogTimeScreen({ route }: StackScreenProps<'LogTime'>) {
  const [nextSegment, setNextSegment] = useState<TimerSegment>();
  return (
    <TimeFormLoader
      key={nextSegment?.date}
      target={{ ...route.params, ...nextSegment }}
      onNextSegment={setNextSegment}
    />
  );
}
