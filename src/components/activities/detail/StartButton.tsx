import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopTimer, useTimer } from '../../../hooks/useTimer';
import { useUserAction } from '../../../hooks/useUserAction';
import { startActivity } from '../../../usecases/startActivity';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface StartButtonProps extends Pick<ButtonProps, 'style' | 'isDisabled'> {
  activityId: string;
}

/** While another activity has the timer, this offers to log that time first. */
export function StartButton({ activityId, ...buttonProps }: StartButtonProps) {
  const { t } = useTranslation();
  const otherTimer = useTimer();
  const stopTimer = useStopTimer();
  const { runAction } = useUserAction(startActivity);
  const [isConflictShown, setIsConflictShown] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label={t('activities.timer.start')}
        icon="play"
        onPress={() =>
          otherTimer ? setIsConflictShown(true) : runAction({ activityId })
        }
      />
      {isConflictShown && otherTimer && (
        <ConfirmSheet
          title={t('activities.timer.conflict.title')}
          message={t('activities.timer.conflict.message', {
            title: otherTimer.activityTitle ?? t('activities.unknownActivity'),
          })}
          confirmLabel={t('activities.timer.conflict.confirm')}
          onConfirm={() => {
            setIsConflictShown(false);
            stopTimer();
          }}
          onDismiss={() => setIsConflictShown(false)}
        />
      )}
    </>
  );
}
