import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { IssuedApiKeyDialog, NewApiKeyDialog } from './ApiKeyDialogs';
import { ApiKeyTable } from './ApiKeyTable';
import { CommandBlock } from './CommandBlock';
import { createCurlCommands } from './curlCommands';

const EXAMPLES = ['read', 'write', 'iati'] as const;

export function ApiKeysTab() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const [issuedKey, setIssuedKey] = useState<string>();
  const [keyToRevoke, setKeyToRevoke] = useState<Schemas['ApiKey']>();
  const revocation = api.useMutation('delete', '/admin/api-keys/{id}');
  const commands = createCurlCommands();
  return (
    <Stack gap="lg">
      <Group justify="space-between" gap="md">
        <Text c="dimmed" flex={1}>
          {t('exchange.keys.description')}
        </Text>
        <Button
          leftSection={<Icon path={mdiPlus} size="sm" />}
          onClick={() => setIsCreating(true)}
        >
          {t('exchange.keys.new')}
        </Button>
      </Group>
      <ApiKeyTable onRevoke={setKeyToRevoke} />
      <SectionCard title={t('exchange.examples.title')}>
        <Stack gap="md">
          <Text c="dimmed">{t('exchange.examples.description')}</Text>
          {EXAMPLES.map(name => (
            <CommandBlock
              key={name}
              label={t(`exchange.examples.${name}`)}
              command={commands[name]}
            />
          ))}
        </Stack>
      </SectionCard>
      {isCreating && (
        <NewApiKeyDialog
          onCreated={setIssuedKey}
          onClose={() => setIsCreating(false)}
        />
      )}
      {issuedKey && !isCreating && (
        <IssuedApiKeyDialog
          apiKey={issuedKey}
          onClose={() => setIssuedKey(undefined)}
        />
      )}
      {keyToRevoke && (
        <ConfirmDialog
          title={t('exchange.keys.revokeNamed', { name: keyToRevoke.name })}
          confirmLabel={t('exchange.keys.revoke')}
          isDestructive
          onConfirm={() =>
            revocation.mutateAsync({ params: { path: { id: keyToRevoke.id } } })
          }
          onClose={() => setKeyToRevoke(undefined)}
        >
          <Text>{t('exchange.keys.revokeWarning')}</Text>
        </ConfirmDialog>
      )}
    </Stack>
  );
}
