import { Alert, Button, Radio, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiAlertOutline } from '@mdi/js';
import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { FormDialog } from '../../components/FormDialog';
import { Icon } from '../../components/Icon';
import { useValidators } from '../../hooks/useValidators';
import { CopyTextButton } from '../teams/CopyTextButton';
import { CommandBlock } from './CommandBlock';
import { createCurlCommands } from './curlCommands';

const SCOPES = ['read', 'write'] as const;

interface NewApiKeyDialogProps {
  onCreated: (apiKey: string) => void;
  onClose: () => void;
}

export function NewApiKeyDialog({ onCreated, onClose }: NewApiKeyDialogProps) {
  const { t } = useTranslation();
  const { requireText } = useValidators();
  // `gcTime` 0 drops the key from the mutation cache with the dialog.
  const { mutateAsync } = api.useMutation('post', '/admin/api-keys', {
    gcTime: 0,
  });
  const form = useForm<Pick<Schemas['ApiKey'], 'name' | 'scope'>>({
    initialValues: { name: '', scope: 'read' },
    validate: { name: requireText(MAX_NAME_LENGTH) },
  });
  return (
    <FormDialog
      title={t('exchange.keys.new')}
      submitLabel={t('exchange.keys.create')}
      form={form}
      onSubmit={async body => onCreated((await mutateAsync({ body })).apiKey)}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        label={t('exchange.keys.name')}
        description={t('exchange.keys.nameHint')}
        {...form.getInputProps('name')}
      />
      <Radio.Group
        label={t('exchange.keys.scope')}
        {...form.getInputProps('scope')}
      >
        <Stack gap="md" mt="sm">
          {SCOPES.map(scope => (
            <Radio
              key={scope}
              value={scope}
              label={t(`exchange.keys.scopes.${scope}`)}
              description={t(`exchange.keys.scopeHints.${scope}`)}
            />
          ))}
        </Stack>
      </Radio.Group>
    </FormDialog>
  );
}

export function IssuedApiKeyDialog({
  apiKey,
  onClose,
}: {
  apiKey: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('exchange.keys.issuedTitle')} size="lg" onClose={onClose}>
      <Stack gap="lg">
        <Alert color="warning" p="md" icon={<Icon path={mdiAlertOutline} />}>
          {t('exchange.keys.issuedWarning')}
        </Alert>
        <TextInput
          label={t('exchange.keys.key')}
          value={apiKey}
          readOnly
          dir="ltr"
          onFocus={({ currentTarget }) => currentTarget.select()}
        />
        <CommandBlock
          label={t('exchange.examples.read')}
          command={createCurlCommands(apiKey).read}
        />
      </Stack>
      <DialogFooter>
        <Button variant="default" onClick={onClose}>
          {t('teams.done')}
        </Button>
        <CopyTextButton label={t('exchange.keys.copy')} text={apiKey} />
      </DialogFooter>
    </Dialog>
  );
}
