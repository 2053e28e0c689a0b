import { Paper, VisuallyHidden } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import {
  DataTable,
  type DataTableColumn,
  type DataTableSortStatus,
} from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageClamp } from '../hooks/usePageClamp';
import type { Selection } from '../hooks/useSelection';
import type { Paging } from '../hooks/useUrlFilters';
import { NoMatches } from './NoMatches';
import classes from './PagedTable.module.css';
import { Pager } from './Pager';
import { QueryContent } from './QueryContent';

interface PagedTableProps<Row> {
  /** The table's accessible name. */
  label: string;
  query: UseQueryResult<{ items: Row[]; totalCount: number }, unknown>;
  columns: DataTableColumn<Row>[];
  paging: Paging;
  /** Shown when there are no rows and no filter is set. */
  emptyState: ReactNode;
  /** Shown above the column headers, typically a `SelectionBar`. */
  toolbar?: ReactNode;
  sort?: {
    status: DataTableSortStatus<Row>;
    onChange: (status: DataTableSortStatus<Row>) => void;
  };
  selection?: Selection & { getRowName: (row: Row) => string };
  /** For the pointer only: keyboard users need a link or button in the row. */
  onRowClick?: (row: Row) => void;
  /** Fills the last column, which stays in view while the table scrolls. */
  renderActions?: (row: Row) => ReactNode;
}

export function PagedTable<Row extends { id: string | number }>({
  label,
  query,
  columns,
  paging,
  emptyState,
  toolbar,
  sort,
  selection,
  onRowClick,
  renderActions,
}: PagedTableProps<Row>) {
  const { t } = useTranslation();
  usePageClamp(paging, query.data?.totalCount);

  const actionsColumn: DataTableColumn<Row> = {
    accessor: 'actions',
    title: <VisuallyHidden>{t('common.actions')}</VisuallyHidden>,
    width: '0%',
    render: row => (
      <div
        className={classes.actions}
        onClick={event => event.stopPropagation()}
      >
        {renderActions?.(row)}
      </div>
    ),
  };

  function getSelectionProps(rows: Row[]) {
    const getId = (row: Row) => String(row.id);
    return selection
      ? {
          selectedRecords: rows.filter(row => selection.ids.has(getId(row))),
          onSelectedRecordsChange: (selectedRows: Row[]) =>
            selection.replacePage(rows.map(getId), selectedRows.map(getId)),
          allRecordsSelectionCheckboxProps: {
            'aria-label': t('common.selectPage'),
          },
          getRecordSelectionCheckboxProps: (row: Row) => ({
            'aria-label': t('common.selectRow', {
              name: selection.getRowName(row),
            }),
          }),
        }
      : {};
  }

  const sortProps = sort
    ? {
        sortStatus: sort.status,
        onSortStatusChange: sort.onChange,
        sortLabels: {
          ascending: t('common.sortedAscending'),
          descending: t('common.sortedDescending'),
          unsorted: t('common.notSorted'),
        },
      }
    : {};

  return (
    <Paper withBorder className={classes.frame}>
      <QueryContent query={query}>
        {({ items, totalCount }) => {
          if (totalCount === 0) {
            return paging.isFiltered ? (
              <NoMatches onClearFilters={paging.clearFilters} />
            ) : (
              emptyState
            );
          }
          return (
            <>
              {toolbar}
              <DataTable<Row>
                aria-label={label}
                aria-busy={query.isPlaceholderData}
                className={classes.table}
                records={items}
                columns={renderActions ? [...columns, actionsColumn] : columns}
                pinLastColumn={Boolean(renderActions)}
                horizontalSpacing="sm"
                verticalSpacing="md"
                highlightOnHover
                noRecordsText=""
                scrollAreaProps={{
                  type: 'auto',
                  viewportProps: { tabIndex: 0 },
                }}
                onRowClick={onRowClick && (({ record }) => onRowClick(record))}
                {...sortProps}
                {...getSelectionProps(items)}
              />
              <Pager
                page={paging.page}
                pageSize={paging.pageSize}
                totalCount={totalCount}
                onPageChange={paging.setPage}
              />
            </>
          );
        }}
      </QueryContent>
    </Paper>
  );
}
