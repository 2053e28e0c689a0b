import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useElapsedSeconds, useStopTimer } from '../../hooks/useTimer';
import type { Timer } from '../../repositories/timerRepository';
import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface TimerPanelProps {
  timer: Timer;
}

export function TimerPanel({ timer }: TimerPanelProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const stopTimer = useStopTimer();
  const seconds = useElapsedSeconds(timer);
  const formatPart = (value: number) =>
    formatNumber(Math.floor(value) % 60).padStart(2, formatNumber(0));
  const title = timer.activityTitle ?? t('activities.unknownActivity');
  return (
    <View style={styles.panel}>
      <Icon
        name={timer.stoppedAt ? 'timer-pause-outline' : 'timer-outline'}
        size="lg"
        color="info"
      />
      <View accessible role="timer" style={styles.texts}>
        <Text size="lg" weight="bold" style={styles.digits}>
          {`${formatNumber(Math.floor(seconds / 3600))}:${formatPart(seconds / 60)}:${formatPart(seconds)}`}
        </Text>
        <Text size="sm" color="textSecondary" numberOfLines={1}>
          {timer.stoppedAt ? t('activities.timer.notLogged', { title }) : title}
        </Text>
      </View>
      <Button
        label={t(
          timer.stoppedAt ? 'activities.timer.log' : 'activities.timer.stop',
        )}
        icon={timer.stoppedAt ? undefined : 'stop'}
        onPress={stopTimer}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radii }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  button: { maxWidth: '50%' },
}));
