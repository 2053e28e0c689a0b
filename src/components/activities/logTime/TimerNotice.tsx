import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimer } from '../../../hooks/useTimer';
import { useUserAction } from '../../../hooks/useUserAction';
import { discardTimer } from '../../../usecases/discardTimer';
import { getFirstSegment } from '../../../usecases/timerSegment';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';

interface TimerNoticeProps {
  onDiscarded: () => void;
}

/** Says which part of the stopped timer the form holds. Only its Discard drops timed minutes. */
export function TimerNotice({ onDiscarded }: TimerNoticeProps) {
  const { t } = useTranslation();
  const { formatTime, formatTimestamp } = useFormatters();
  const timer = useTimer();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, isPending, isError } = useUserAction(
    discardTimer,
    onDiscarded,
  );
  if (!timer?.stoppedAt) {
    return null;
  }
  const { nextStartedAt } = getFirstSegment(timer.startedAt, timer.stoppedAt);
  const formatEnd = nextStartedAt ? formatTimestamp : formatTime;
  const period = `${formatTimestamp(timer.startedAt)} – ${formatEnd(timer.stoppedAt)}`;
  return (
    <>
      <Notice
        tone="info"
        icon="timer-outline"
        title={period}
        message={t(
          nextStartedAt
            ? 'activities.timer.pastMidnight'
            : 'activities.timer.filledIn',
        )}
        action={{
          label: t('activities.timer.discard.action'),
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('activities.timer.discard.title')}
          message={t('activities.timer.discard.message', { period })}
          confirmLabel={t('activities.logTime.discard.confirm')}
          isLoading={isPending}
          hasSaveFailed={isError}
          onConfirm={runAction}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
