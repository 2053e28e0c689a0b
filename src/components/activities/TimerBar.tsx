import { View } from 'react-native';
import { useTimer } from '../../hooks/useTimer';
import { createStyleHook } from '../../theme/createStyleHook';
import { TimerPanel } from './TimerPanel';

/** Sits above the tab bar while a timer exists. */
export function TimerBar() {
  const styles = useStyles();
  const timer = useTimer();
  return (
    timer && (
      <View style={styles.bar}>
        <TimerPanel timer={timer} />
      </View>
    )
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  bar: { padding: spacing.sm, backgroundColor: colors.background },
}));
