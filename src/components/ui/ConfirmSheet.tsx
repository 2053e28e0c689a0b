import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FieldError } from './Field';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** On a phone the sheet is a window of its own, which covers the toast. */
  hasSaveFailed?: boolean;
  onConfirm: () => void;
  onDismiss: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  hasSaveFailed,
  onConfirm,
  onDismiss,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text size="lg" color="textSecondary">
        {message}
      </Text>
      {children}
      {hasSaveFailed && <FieldError message={t('errors.saveFailed')} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={t('common.cancel')}
        variant="outlined"
        onPress={onDismiss}
      />
    </Sheet>
  );
}
