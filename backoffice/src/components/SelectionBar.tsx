import { Anchor, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Selection } from '../hooks/useSelection';

interface SelectionBarProps {
  selection: Selection;
  /** Offers to select every row of the filter, on all pages. */
  selectAll?: { totalCount: number; onSelect: () => void };
  /** Bulk actions, as `size="xs"` buttons. */
  children: ReactNode;
}

export function SelectionBar({
  selection,
  selectAll,
  children,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const count = selection.ids.size;
  if (count === 0) {
    return null;
  }
  return (
    <Group
      role="group"
      aria-label={t('common.selection')}
      justify="space-between"
      gap="sm"
      px="md"
      py="sm"
      bg="var(--color-primaryContainer)"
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
