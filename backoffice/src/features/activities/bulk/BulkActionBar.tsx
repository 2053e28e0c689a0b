import { Button } from '@mantine/core';
import { mdiSend } from '@mdi/js';
import { MAX_BULK_ACTIVITY_COUNT } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { SelectionBar } from '../../../components/SelectionBar';
import type { ActivityList } from '../useActivityList';
import type { BulkAction } from './bulkDialogs';

const SECONDARY_ACTIONS = [
  'changeTeam',
  'changeTemplate',
  'moveDates',
  'duplicate',
  'deleteDrafts',
] as const;

interface BulkActionBarProps {
  list: ActivityList;
  onAction: (action: BulkAction) => void;
}

export function BulkActionBar({ list, onAction }: BulkActionBarProps) {
  const { t } = useTranslation();
  const totalCount = Math.min(
    list.query.data?.totalCount ?? 0,
    MAX_BULK_ACTIVITY_COUNT,
  );
  return (
    <SelectionBar
      selection={list.selection}
      hint={t('activities.selectionHint')}
      selectAll={{ totalCount, onSelect: list.selectAll }}
    >
      {SECONDARY_ACTIONS.map(action => (
        <Button
          key={action}
          variant="default"
          size="xs"
          onClick={() => onAction(action)}
        >
          {t(`activities.${action}.action`)}
        </Button>
      ))}
      <Button
        size="xs"
        leftSection={<Icon path={mdiSend} size="sm" isDirectional />}
        onClick={() => onAction('release')}
      >
        {t('activities.release.action')}
      </Button>
    </SelectionBar>
  );
}
