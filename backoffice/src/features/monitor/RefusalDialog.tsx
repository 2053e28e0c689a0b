import { Anchor, Box, Button, Group, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { Dialog, DialogFooter } from '../../components/Dialog';
import { Pager, type PagerProps } from '../../components/Pager';
import { UserAvatar } from '../../components/UserAvatar';
import { useFormatters } from '../../hooks/useFormatters';
import { useMonitorFilters } from './useMonitorFilters';

const NAMED_RECORD_TYPES = [
  'time_entry',
  'update',
  'result',
  'attachment',
  'activity_start',
  'completion_request',
] as const;

interface RefusalDialogProps {
  refusals: Schemas['Refusal'][];
  pager: PagerProps;
  onClose: () => void;
}

export function RefusalDialog({
  refusals,
  pager,
  onClose,
}: RefusalDialogProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { setOpenActivityId } = useMonitorFilters();
  const dismissal = api.useMutation('post', '/admin/monitor/refusals/dismiss');

  function dismissRefusals(dismissed: Schemas['Refusal'][]) {
    dismissal.mutate({
      body: {
        refusals: dismissed.map(({ userId, recordId }) => ({
          userId,
          recordId,
        })),
      },
    });
  }

  function getTypeLabel(recordType: string) {
    const type = NAMED_RECORD_TYPES.find(name => name === recordType);
    return t(`monitor.recordTypes.${type ?? 'unknown'}`);
  }

  return (
    <Dialog title={t('monitor.refusals.title')} size="lg" onClose={onClose}>
      <Stack gap="lg">
        <Text c="dimmed">{t('monitor.refusals.explanation')}</Text>
        {refusals.map(refusal => (
          <Group
            key={refusal.userId + refusal.recordId}
            gap="md"
            wrap="nowrap"
            align="start"
          >
            <UserAvatar name={refusal.userName} />
            <Box flex={1} miw={0}>
              <Text fw={600}>{t(`errors.${refusal.code}`)}</Text>
              <Text c="dimmed">
                {getTypeLabel(refusal.recordType)} ·{' '}
                <bdi>{refusal.userName}</bdi> ·{' '}
                {formatRelativeTime(refusal.refusedAt)}
              </Text>
              {refusal.activityTitle && (
                <Anchor
                  component="button"
                  ta="start"
                  onClick={() => {
                    onClose();
                    setOpenActivityId(refusal.activityId);
                  }}
                >
                  <bdi>{refusal.activityTitle}</bdi>
                </Anchor>
              )}
            </Box>
            <Button
              size="xs"
              variant="default"
              onClick={() => dismissRefusals([refusal])}
            >
              {t('common.dismiss')}
            </Button>
          </Group>
        ))}
        {pager.totalCount > pager.pageSize && <Pager {...pager} />}
      </Stack>
      <DialogFooter error={dismissal.error}>
        <Button
          variant="default"
          loading={dismissal.isPending}
          onClick={() => dismissRefusals(refusals)}
        >
          {t('monitor.refusals.dismissShown')}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
