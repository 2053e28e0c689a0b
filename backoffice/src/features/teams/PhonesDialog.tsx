import {
  Box,
  Button,
  Group,
  Paper,
  Stack,
  Text,
  ThemeIcon,
} from '@mantine/core';
import { mdiCellphone, mdiCellphoneOff } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { RowsSkeleton } from '../../components/Skeletons';
import { useFormatters } from '../../hooks/useFormatters';
import { SyncStatus } from './SyncStatus';
import type { UserActionProps } from './userActionDialogs';

type Phone = Schemas['UserPhone'];

function PhoneSummary({ phone }: { phone: Phone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const details = [
    t('teams.phones.signedIn', { time: formatDateTime(phone.signedInAt) }),
    phone.appVersion &&
      t('teams.phones.appVersion', { version: phone.appVersion }),
  ];
  return (
    <Group gap="md" wrap="nowrap" flex={1} miw={0}>
      <ThemeIcon variant="light" size="xl">
        <Icon path={mdiCellphone} />
      </ThemeIcon>
      <Box miw={0}>
        <Text fw={600} truncate>
          <bdi>{phone.deviceName ?? t('teams.phones.phone')}</bdi>
        </Text>
        <SyncStatus
          lastSyncAt={phone.lastSyncAt}
          unsentCount={phone.unsentCount}
        />
        <Text size="xs" c="dimmed">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Box>
    </Group>
  );
}

export function PhonesDialog({ user, onClose }: UserActionProps) {
  const { t } = useTranslation();
  const [phoneToSignOut, setPhoneToSignOut] = useState<Phone>();
  const query = api.useQuery('get', '/admin/users/{id}/phones', {
    params: { path: { id: user.id } },
  });
  const signOut = api.useMutation(
    'delete',
    '/admin/users/{id}/phones/{phoneId}',
  );

  if (phoneToSignOut) {
    return (
      <ConfirmDialog
        title={t('teams.phones.signOutQuestion')}
        confirmLabel={t('shell.signOut')}
        isDestructive
        onConfirm={() =>
          signOut.mutateAsync({
            params: { path: { id: user.id, phoneId: phoneToSignOut.id } },
          })
        }
        onClose={() => setPhoneToSignOut(undefined)}
      >
        <PhoneSummary phone={phoneToSignOut} />
        <Text>
          {t('teams.phones.signOutDescription', { name: user.displayName })}
        </Text>
      </ConfirmDialog>
    );
  }
  return (
    <Dialog
      title={t('teams.phones.title', { name: user.displayName })}
      size="lg"
      onClose={onClose}
    >
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ items }) => (
          <Stack gap="md">
            {items.length === 0 && (
              <EmptyState
                icon={mdiCellphoneOff}
                tone="neutral"
                title={t('teams.phones.none')}
                description={t('teams.phones.noneDescription')}
              />
            )}
            {items.map(phone => (
              <Paper key={phone.id} withBorder p="md">
                <Group wrap="nowrap">
                  <PhoneSummary phone={phone} />
                  <Button
                    size="xs"
                    variant="default"
                    onClick={() => setPhoneToSignOut(phone)}
                  >
                    {t('shell.signOut')}
                  </Button>
                </Group>
              </Paper>
            ))}
          </Stack>
        )}
      </QueryContent>
    </Dialog>
  );
}
