import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimelineRecords } from '../../../hooks/useActivityTimeline';
import type { Activity } from '../../../repositories/activityRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { QueryView } from '../../ui/QueryView';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { SyncedList } from '../SyncedList';
import { ActionTiles } from './ActionTiles';
import { ActivityHeading } from './ActivityHeading';
import { ActivityNotice } from './ActivityNotice';
import { DraftList } from './DraftList';
import { HoursCard } from './HoursCard';
import { LocationAndTeamCard } from './LocationAndTeamCard';
import { MemberHours } from './MemberHours';
import { TimelineRow } from './TimelineRow';

interface ActivityContentProps {
  activity: Activity;
}

export function ActivityContent({ activity }: ActivityContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeline = useTimelineRecords(activity.id);
  const recordCount = timeline.data?.length ?? 0;
  const overview = (
    <View style={styles.overview}>
      <ActivityHeading activity={activity} />
      <ActivityNotice activity={activity} />
      <HoursCard activity={activity} />
      {!activity.isReadOnly && (
        <>
          <ActionTiles activity={activity} />
          <DraftList activityId={activity.id} />
        </>
      )}
      <LocationAndTeamCard activity={activity} />
      {activity.isLeader && <MemberHours activity={activity} />}
      <SectionTitle
        title={t(
          activity.isLeader
            ? 'activities.timeline.teamTitle'
            : 'activities.timeline.ownTitle',
        )}
        detail={
          recordCount > 0
            ? t('activities.timeline.entryCount', { count: recordCount })
            : undefined
        }
      />
      {recordCount === 0 && (
        <QueryView query={timeline}>
          {() => (
            <Text color="textMuted">{t('activities.timeline.empty')}</Text>
          )}
        </QueryView>
      )}
    </View>
  );
  return (
    <SyncedList
      ListHeaderComponent={overview}
      data={timeline.data}
      keyExtractor={record => record.id}
      renderItem={({ item }) => <TimelineRow record={item} />}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  overview: { gap: spacing.md },
}));
