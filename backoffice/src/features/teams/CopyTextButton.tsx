import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';

interface CopyTextButtonProps {
  label: string;
  text: string;
}

export function CopyTextButton({ label, text }: CopyTextButtonProps) {
  const { t } = useTranslation();
  const { copy, copied, error } = useClipboard();
  const idleLabel = error ? t('teams.copyFailed') : label;
  return (
    <Button
      data-autofocus
      aria-live="polite"
      leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} size="sm" />}
      onClick={() => copy(text)}
    >
      {copied ? t('teams.copied') : idleLabel}
    </Button>
  );
}
