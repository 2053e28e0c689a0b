import { Menu } from '@mantine/core';
import {
  mdiChartBoxOutline,
  mdiContentCopy,
  mdiPencilOutline,
  mdiSendOutline,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Schemas } from '../../api/client';
import { Icon } from '../../components/Icon';
import { RowMenu } from '../../components/RowMenu';
import { getReviewPath } from './activityPaths';
import type { BulkAction } from './bulk/bulkDialogs';

interface ActivityRowMenuProps {
  activity: Schemas['Activity'];
  onEdit: () => void;
  onAction: (action: BulkAction) => void;
}

export function ActivityRowMenu({
  activity,
  onEdit,
  onAction,
}: ActivityRowMenuProps) {
  const { t } = useTranslation();
  const isDraft = activity.status === 'draft';
  return (
    <RowMenu name={activity.title}>
      <Menu.Item
        leftSection={<Icon path={mdiPencilOutline} size="sm" />}
        onClick={onEdit}
      >
        {t('common.edit')}
      </Menu.Item>
      {isDraft ? (
        <Menu.Item
          leftSection={<Icon path={mdiSendOutline} size="sm" isDirectional />}
          onClick={() => onAction('release')}
        >
          {t('activities.release.action')}
        </Menu.Item>
      ) : (
        <Menu.Item
          leftSection={<Icon path={mdiChartBoxOutline} size="sm" />}
          component={Link}
          to={getReviewPath(activity.id)}
        >
          {t('activities.openInMonitor')}
        </Menu.Item>
      )}
      <Menu.Item
        leftSection={<Icon path={mdiContentCopy} size="sm" />}
        onClick={() => onAction('duplicate')}
      >
        {t('activities.duplicate.action')}
      </Menu.Item>
      {isDraft && (
        <Menu.Item
          color="error"
          leftSection={<Icon path={mdiTrashCanOutline} size="sm" />}
          onClick={() => onAction('deleteDrafts')}
        >
          {t('common.delete')}
        </Menu.Item>
      )}
    </RowMenu>
  );
}
