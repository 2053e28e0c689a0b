import { Button, Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Dialog, DialogFooter, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when the promise resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const action = useAsyncAction();
  return (
    <Dialog {...dialogProps}>
      <Stack gap="md">{children}</Stack>
      <DialogFooter error={action.error}>
        <Button variant="default" data-autofocus onClick={dialogProps.onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          color={isDestructive ? 'error' : undefined}
          loading={action.isPending}
          onClick={() =>
            action.runAction(() => onConfirm().then(dialogProps.onClose))
          }
        >
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
