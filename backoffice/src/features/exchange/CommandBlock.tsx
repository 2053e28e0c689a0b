import { Button, Code, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';

export function CommandBlock({
  label,
  command,
}: {
  label: string;
  command: string;
}) {
  const { t } = useTranslation();
  const { copy, copied, error } = useClipboard();
  const labelId = useId();
  const idleLabel = t(error ? 'teams.copyFailed' : 'exchange.examples.copy');
  return (
    <Stack gap="xs" role="group" aria-labelledby={labelId}>
      <Group justify="space-between" gap="sm" wrap="nowrap">
        <Text fw={600} id={labelId}>
          {label}
        </Text>
        <Button
          variant="subtle"
          size="xs"
          aria-live="polite"
          leftSection={
            <Icon path={copied ? mdiCheck : mdiContentCopy} size="xs" />
          }
          onClick={() => copy(command)}
        >
          {copied ? t('teams.copied') : idleLabel}
        </Button>
      </Group>
      <Code
        block
        dir="ltr"
        p="md"
        c="var(--tone-neutral-text)"
        bg="var(--tone-neutral-background)"
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {command}
      </Code>
    </Stack>
  );
}
