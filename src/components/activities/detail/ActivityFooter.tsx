import { View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import type { Activity } from '../../../repositories/activityRepository';
import type { Timer } from '../../../repositories/timerRepository';
import { createStyleHook } from '../../../theme/createStyleHook';
import { isCompletionRequestAllowed } from '../../../usecases/requestCompletion';
import { TimerPanel } from '../TimerPanel';
import { CompletionButton } from './CompletionButton';
import { StartButton } from './StartButton';

interface ActivityFooterProps {
  activity: Activity;
  /** This activity's timer. Its time is logged before completion can be requested. */
  timer: Timer | null;
}

export function ActivityFooter({ activity, timer }: ActivityFooterProps) {
  const styles = useStyles();
  const today = useToday();
  if (timer) {
    return <TimerPanel timer={timer} />;
  }
  return (
    <View style={styles.row}>
      {isCompletionRequestAllowed(activity) && (
        <CompletionButton activityId={activity.id} style={styles.button} />
      )}
      <StartButton
        activityId={activity.id}
        isDisabled={activity.startDate > today}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
}));
