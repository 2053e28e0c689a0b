import { Button, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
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

  return (
    <Dialog {...dialogProps} onClose={requestClose}>
      <form onSubmit={submission.handleSubmit}>
        <Stack gap="lg">{children}</Stack>
        {isDiscardRequested ? (
          <DialogFooter key="discard">
            <Text fw={600} flex={1} role="alert">
              {t('common.discardQuestion')}
            </Text>
            <Button
              variant="default"
              autoFocus
              onClick={() => setIsDiscardRequested(false)}
            >
              {t('common.keepEditing')}
            </Button>
            <Button color="error" onClick={onClose}>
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
