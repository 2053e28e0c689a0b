import { Button, Group, Stack } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { mdiCheck, mdiRestore } from '@mdi/js';
import { isActionAllowed } from '@waypost/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../../api/client';
import { ErrorAlert } from '../../../components/ErrorAlert';
import { Icon } from '../../../components/Icon';
import { UnsyncedPhonesWarning } from '../UnsyncedPhonesWarning';
import { ReasonDialog } from './ReasonDialog';
import classes from './review.module.css';

export function ReviewFooter({
  activity: { id, status },
}: {
  activity: Schemas['ActivityReview'];
}) {
  const { t } = useTranslation();
  const [isSendingBack, sendBackDialog] = useDisclosure();
  const completion = api.useMutation('post', '/admin/activities/{id}/complete');
  const reopening = api.useMutation('post', '/admin/activities/{id}/reopen');
  const rejection = api.useMutation(
    'post',
    '/admin/activities/{id}/reject-completion',
  );
  const params = { path: { id } };
  const canComplete = isActionAllowed(status, 'complete');

  // A status change removes the button that had focus.
  const footerRef = useRef<HTMLDivElement>(null);
  useDidUpdate(() => {
    if (document.activeElement === document.body) {
      footerRef.current?.focus();
    }
  }, [status]);

  return (
    <Stack
      ref={footerRef}
      tabIndex={-1}
      gap="md"
      px="xl"
      py="lg"
      className={classes.footer}
    >
      {canComplete && (
        <UnsyncedPhonesWarning
          activityIds={[id]}
          consequence={t('monitor.complete.consequence')}
        />
      )}
      <ErrorAlert error={canComplete ? completion.error : reopening.error} />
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
