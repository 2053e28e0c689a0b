import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../hooks/useSelection';
import classes from './SelectionBar.module.css';

interface SelectionBarProps {
  selection: Selection;
  /** Offers to select every row of the filter, on all pages. */
  selectAll?: { totalCount: number; onSelect: () => void };
  /** Fills the bar while nothing is selected, so that the first selection does not move the rows. */
  hint?: string;
  /** Bulk actions, as `size="xs"` buttons. */
  children: ReactNode;
}

export function SelectionBar({
  selection,
  selectAll,
  hint,
  children,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const count = selection.ids.size;
  if (count === 0) {
    return (
      hint && (
        <Text className={classes.bar} c="dimmed">
          {hint}
        </Text>
      )
    );
  }
  return (
    <Group
      role="group"
      aria-label={t('common.selection')}
      justify="space-between"
      gap="sm"
      className={classes.bar}
      data-active
    >
      <Group gap="md">
        <Text fw={600} c="info" role="status">
          {t('common.selectedCount', { selectedCount: count })}
        </Text>
        {selectAll && count < selectAll.totalCount && (
          <Anchor
            component="button"
            c="info"
            underline="always"
            onClick={selectAll.onSelect}
          >
            {t('common.selectAll', { totalCount: selectAll.totalCount })}
          </Anchor>
        )}
        <Anchor
          component="button"
          c="info"
          underline="always"
          onClick={selection.clear}
        >
          {t('common.clearSelection')}
        </Anchor>
      </Group>
      <Group gap="sm">{children}</Group>
    </Group>
  );
}
