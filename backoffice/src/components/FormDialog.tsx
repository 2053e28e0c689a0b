import { Button, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { Dialog, DialogFooter, type DialogProps } from './Dialog';

interface FormDialogProps<Values> extends DialogProps {
  form: UseFormReturnType<Values>;
  submitLabel?: string;
  /** The dialog closes when the promise resolves. When it rejects, the values stay. */
  onSubmit: (values: Values) => Promise<unknown>;
}

export function FormDialog<Values>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Values>) {
  const { t } = useTranslation();
  const [isDiscardRequested, setIsDiscardRequested] = useState(false);
  const submission = useFormSubmit(form, values =>
    onSubmit(values).then(onClose),
  );

  // The dialog covers the page's links, so only Back and Forward can navigate away from it.
  const blocker = useBlocker(
    ({ historyAction }) => historyAction === 'POP' && form.isDirty(),
  );

  useWindowEvent('beforeunload', event => {
    if (form.isDirty()) {
      event.preventDefault();
    }
  });

  function requestClose() {
    if (form.isDirty()) {
      setIsDiscardRequested(true);
    } else {
      onClose();
    }
  }

  function keepEditing() {
    setIsDiscardRequested(false);
    blocker.reset?.();
  }

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <form onSubmit={submission.handleSubmit}>
        <Stack gap="lg">{children}</Stack>
        {isDiscardRequested || blocker.state === 'blocked' ? (
          <DialogFooter key="discard">
            <Text fw={600} flex={1} role="alert">
              {t('common.discardQuestion')}
            </Text>
            <Button variant="default" autoFocus onClick={keepEditing}>
              {t('common.keepEditing')}
            </Button>
            <Button color="error" onClick={blocker.proceed ?? onClose}>
              {t('common.discard')}
            </Button>
          </DialogFooter>
        ) : (
          <DialogFooter error={submission.error}>
            <Button variant="default" onClick={requestClose}>
              {t('common.cancel')}
            </Button>
            <Button type="submit" loading={submission.isPending}>
              {submitLabel ?? t('common.save')}
            </Button>
          </DialogFooter>
        )}
      </form>
    </Dialog>
  );
}
