import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/client';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { BulkDialogProps } from './bulkDialogProps';
import { SelectionCount } from './SelectionCount';
import { useBulkReport } from './useBulkReport';

export function DeleteDraftsDialog({
  activityIds,
  onDone,
  onClose,
}: BulkDialogProps) {
  const { t } = useTranslation();
  const deletion = api.useMutation('post', '/admin/activities/delete-drafts', {
    onSuccess: useBulkReport('deleted'),
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('activities.deleteDrafts.title')}
      confirmLabel={t('common.delete')}
      onConfirm={() =>
        deletion.mutateAsync({ body: { activityIds } }).then(onDone)
      }
      onClose={onClose}
    >
      <SelectionCount activityIds={activityIds} />
      <Text>{t('activities.deleteDrafts.hint')}</Text>
    </ConfirmDialog>
  );
}
