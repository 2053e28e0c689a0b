import { Button, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheck, mdiRestore } from '@mdi/js';
import { isActionAllowed } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { Icon } from '../../../components/Icon';
import { useNotify } from '../../../hooks/useNotify';
import { UnsyncedPhonesWarning } from '../UnsyncedPhonesWarning';
import { useComplete, useReopen } from '../useStatusActions';
import { ReasonDialog } from './ReasonDialog';
import classes from './review.module.css';

export function ReviewFooter({
  activity: { id, status },
}: {
  activity: Schemas['ActivityReview'];
}) {
  const { t } = useTranslation();
  const { notifySuccess } = useNotify();
  const [isSendingBack, sendBackDialog] = useDisclosure();
  const completion = useComplete();
  const reopening = useReopen();
  const rejection = api.useMutation(
    'post',
    '/admin/activities/{id}/reject-completion',
    {
      onSuccess: () => notifySuccess(t('monitor.sendBack.done')),
    },
  );
  const params = { path: { id } };
  const canComplete = isActionAllowed(status, 'complete');

  return (
    <Stack gap="md" px="xl" py="lg" className={classes.footer}>
      {canComplete && (
        <UnsyncedPhonesWarning
          activityIds={[id]}
          consequence={t('monitor.complete.consequence')}
        />
      )}
      <Group justify="flex-end" gap="sm">
        {isActionAllowed(status, 'reject_completion') && (
          <Button variant="default" onClick={sendBackDialog.open}>
            {t('monitor.sendBack.action')}
          </Button>
        )}
        {canComplete && (
          <Button
            leftSection={<Icon path={mdiCheck} />}
            loading={completion.isPending}
            onClick={() => completion.mutate({ params })}
          >
            {t('monitor.complete.action')}
          </Button>
        )}
        {isActionAllowed(status, 'reopen') && (
          <Button
            variant="default"
            leftSection={<Icon path={mdiRestore} />}
            loading={reopening.isPending}
            onClick={() => reopening.mutate({ params })}
          >
            {t('monitor.reopen.action')}
          </Button>
        )}
      </Group>
      {isSendingBack && (
        <ReasonDialog
          action="sendBack"
          onSubmit={body => rejection.mutateAsync({ params, body })}
          onClose={sendBackDialog.close}
        />
      )}
    </Stack>
  );
}
