import { Button, Stack, Text } from '@mantine/core';
import { mdiTimerOffOutline, mdiTimerOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';
import { AccessCodeDetails } from './AccessCodeDetails';
import { CopyTextButton } from './CopyTextButton';
import { useCodeCountdown } from './useCodeCountdown';

interface AccessCodeDialogProps {
  accessCode: Schemas['AccessCode'];
  requestedAt: number;
  isRenewing: boolean;
  onRenew: () => void;
  onClose: () => void;
}

export function AccessCodeDialog({
  accessCode,
  requestedAt,
  isRenewing,
  onRenew,
  onClose,
}: AccessCodeDialogProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { isExpired, remainingTime } = useCodeCountdown(requestedAt);
  const { displayName: name, serverUrl, email, code, expiresAt } = accessCode;
  return (
    <Dialog
      title={t('teams.code.title', { name })}
      size="62ch"
      onClose={onClose}
    >
      {isExpired ? (
        <EmptyState
          icon={mdiTimerOffOutline}
          tone="warning"
          title={t('teams.code.expired')}
        />
      ) : (
        <Stack gap="lg">
          <Text c="dimmed">{t('teams.code.instructions')}</Text>
          <AccessCodeDetails accessCode={accessCode} />
          <div role="timer">
            <ToneChip tone="info" icon={mdiTimerOutline}>
              {t('teams.code.countdown', { remainingTime })}
            </ToneChip>
          </div>
        </Stack>
      )}
      <DialogFooter>
        <Button
          variant={isExpired ? 'filled' : 'default'}
          loading={isRenewing}
          onClick={onRenew}
        >
          {t('teams.code.renew')}
        </Button>
        {!isExpired && (
          <CopyTextButton
            label={t('teams.code.copy')}
            text={t('teams.code.message', {
              name,
              serverUrl,
              email,
              code,
              time: formatTime(expiresAt),
            })}
          />
        )}
      </DialogFooter>
    </Dialog>
  );
}
