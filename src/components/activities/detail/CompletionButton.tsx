import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../hooks/useToast';
import { useUserAction } from '../../../hooks/useUserAction';
import { requestCompletion } from '../../../usecases/requestCompletion';
import { Button, type ButtonProps } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { NoteField } from '../NoteField';

interface CompletionButtonProps extends Pick<ButtonProps, 'style'> {
  activityId: string;
}

/** The note lives outside the sheet, so that dismissing the sheet keeps it. */
export function CompletionButton({ activityId, style }: CompletionButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const { runAction, isPending, isError } = useUserAction(
    requestCompletion,
    isStored => {
      setIsOpen(false);
      showToast(
        isStored ? 'common.savedOnPhone' : 'activities.completion.notAllowed',
      );
    },
  );
  return (
    <>
      <Button
        label={t('activities.completion.request')}
        variant="outlined"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('activities.completion.title')}
          message={t('activities.completion.message')}
          confirmLabel={t('activities.completion.send')}
          isLoading={isPending}
          hasSaveFailed={isError}
          onConfirm={() => runAction({ activityId, note })}
          onDismiss={() => setIsOpen(false)}
        >
          <NoteField note={note} onChange={setNote} />
        </ConfirmSheet>
      )}
    </>
  );
}
