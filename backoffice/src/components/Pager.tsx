import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';

export interface PagerProps {
  page: number;
  pageSize: number;
  totalCount: number;
  onPageChange: (page: number) => void;
}

export function Pager({
  page,
  pageSize,
  totalCount,
  onPageChange,
}: PagerProps) {
  const { t } = useTranslation();
  const from = (page - 1) * pageSize + 1;
  const to = Math.min(page * pageSize, totalCount);
  return (
    <Group justify="space-between" px="md" py="xs">
      <Text c="dimmed" aria-live="polite">
        {t('common.pageRange', { from, to, totalCount })}
      </Text>
      <Group gap="xs">
        <ActionIcon
          aria-label={t('common.previousPage')}
          disabled={page <= 1}
          bg="transparent"
          onClick={() => onPageChange(page - 1)}
        >
          <Icon path={mdiChevronLeft} isDirectional />
        </ActionIcon>
        <ActionIcon
          aria-label={t('common.nextPage')}
          disabled={to >= totalCount}
          bg="transparent"
          onClick={() => onPageChange(page + 1)}
        >
          <Icon path={mdiChevronRight} isDirectional />
        </ActionIcon>
      </Group>
    </Group>
  );
}
