import { Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Pager } from '../../../components/Pager';
import { QueryContent } from '../../../components/QueryContent';

interface PagedContentProps<Item> {
  query: UseQueryResult<{ items: Item[]; totalCount: number }, unknown>;
  page: number;
  pageSize: number;
  onPageChange: (page: number) => void;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedContent<Item>({
  query,
  emptyState,
  children,
  ...pagerProps
}: PagedContentProps<Item>) {
  return (
    <QueryContent query={query}>
      {({ items, totalCount }) =>
        totalCount === 0 ? (
          emptyState
        ) : (
          <Stack gap="lg">
            {children(items)}
            {totalCount > pagerProps.pageSize && (
              <Pager {...pagerProps} totalCount={totalCount} />
            )}
          </Stack>
        )
      }
    </QueryContent>
  );
}
