import { Group, Modal, Stack, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './Dialog.module.css';
import { ErrorAlert } from './ErrorAlert';

export interface DialogProps {
  title: string;
  size?: ModalProps['size'];
  onClose: () => void;
  children: ReactNode;
}

/** A menu closes with its click, so its button stands for its items. */
function findOpener() {
  const menuButtonId = document.activeElement
    ?.closest('[role="menu"]')
    ?.getAttribute('aria-labelledby');
  return menuButtonId
    ? document.getElementById(menuButtonId)
    : document.activeElement;
}

/** Open while it is mounted, so each opening starts with fresh state. */
export function Dialog({ title, size = 'md', onClose, children }: DialogProps) {
  const { t } = useTranslation();
  // Mantine returns focus only when `opened` turns false, not on unmount.
  const [opener] = useState(findOpener);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) {
        opener.focus();
      }
    },
    [opener],
  );
  return (
    <Modal
      opened
      centered
      radius="lg"
      padding="xl"
      title={title}
      size={size}
      onClose={onClose}
      classNames={{ header: classes.header, content: classes.content }}
      closeButtonProps={{ 'aria-label': t('common.close') }}
    >
      {children}
    </Modal>
  );
}

interface DialogFooterProps {
  error?: unknown;
  children: ReactNode;
}

export function DialogFooter({ error, children }: DialogFooterProps) {
  return (
    <Stack className={classes.footer} gap="md">
      <ErrorAlert error={error} />
      <Group justify="flex-end" gap="sm">
        {children}
      </Group>
    </Stack>
  );
}
