import { Button, Stack, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { useFormatters } from '../../hooks/useFormatters';
import { CopyTextButton } from './CopyTextButton';
import type { UserActionProps } from './userActionDialogs';

export function PasswordLinkDialog({ user, onClose }: UserActionProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const {
    mutate,
    data: link,
    error,
    isPending,
  } = api.useMutation('post', '/admin/users/{id}/password-links');
  return (
    <Dialog
      title={t('teams.passwordLink.title', { name: user.displayName })}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Text>{t('teams.passwordLink.description')}</Text>
        {link && (
          <TextInput
            label={t('teams.passwordLink.action')}
            description={t('teams.validUntil', {
              time: formatDateTime(link.expiresAt),
            })}
            value={link.url}
            readOnly
            autoFocus
            dir="ltr"
            onFocus={({ currentTarget }) => currentTarget.select()}
          />
        )}
      </Stack>
      <DialogFooter error={error}>
        <Button variant="default" onClick={onClose}>
          {t(link ? 'teams.done' : 'common.cancel')}
        </Button>
        {link ? (
          <CopyTextButton
            label={t('teams.passwordLink.copy')}
            text={link.url}
          />
        ) : (
          <Button
            data-autofocus
            loading={isPending}
            onClick={() => mutate({ params: { path: { id: user.id } } })}
          >
            {t('teams.passwordLink.create')}
          </Button>
        )}
      </DialogFooter>
    </Dialog>
  );
}
