import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { BulkDialogProps } from './bulkDialogProps';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';

export function ReleaseDialog({
  activityIds,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const reportResult = useBulkReport('released');
  const release = api.useMutation('post', '/admin/activities/release', {
    onSuccess: ({ releasedCount, ...skipReport }) =>
      reportResult({ changedCount: releasedCount, ...skipReport }),
  });
  return (
    <ConfirmDialog
      title={t('activities.release.title')}
      confirmLabel={t('activities.release.action')}
      onConfirm={() =>
        release.mutateAsync({ body: { activityIds } }).then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <Text>{t('activities.release.hint')}</Text>
    </ConfirmDialog>
  );
}
