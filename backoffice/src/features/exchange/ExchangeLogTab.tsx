import { Group } from '@mantine/core';
import { mdiSwapHorizontal } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { getFilterProps, OptionSelect } from '../../components/OptionSelect';
import { PagedTable } from '../../components/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useLogColumns } from './useLogColumns';

const DIRECTIONS = ['in', 'out'] as const;
const OUTCOMES = ['ok', 'failed'] as const;
/** Reads and refused calls publish no live message. */
const REFETCH_INTERVAL_MS = 10_000;

export function ExchangeLogTab() {
  const { t } = useTranslation();
  const { filters, setFilters, paging } = useUrlFilters([
    'direction',
    'outcome',
  ]);
  const direction = DIRECTIONS.find(value => value === filters.direction);
  const outcome = OUTCOMES.find(value => value === filters.outcome);
  const query = api.useQuery(
    'get',
    '/admin/exchange/logs',
    {
      params: {
        query: {
          direction,
          outcome,
          page: paging.page,
          pageSize: paging.pageSize,
        },
      },
    },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS },
  );
  return (
    <>
      <Group gap="sm" mb="lg">
        <OptionSelect
          {...getFilterProps(
            t('exchange.log.direction'),
            t('exchange.log.anyDirection'),
          )}
          data={DIRECTIONS.map(value => ({
            value,
            label: t(`exchange.log.directions.${value}`),
          }))}
          value={direction ?? null}
          onChange={value => setFilters({ direction: value })}
        />
        <OptionSelect
          {...getFilterProps(
            t('exchange.log.outcome'),
            t('exchange.log.anyOutcome'),
          )}
          data={OUTCOMES.map(value => ({
            value,
            label: t(`exchange.log.outcomes.${value}`),
          }))}
          value={outcome ?? null}
          onChange={value => setFilters({ outcome: value })}
        />
      </Group>
      <PagedTable
        label={t('exchange.tabs.log')}
        query={query}
        columns={useLogColumns()}
        paging={paging}
        emptyState={
          <EmptyState
            icon={mdiSwapHorizontal}
            title={t('exchange.log.emptyTitle')}
            description={t('exchange.log.emptyDescription')}
          />
        }
      />
    </>
  );
}
