import { Group } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { UserSelect } from '../../components/EntitySelects';
import { getFilterProps, OptionSelect } from '../../components/OptionSelect';
import { PagedTable } from '../../components/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { useAuditColumns } from './auditColumns';

/** Turns `labels` into a select's options, and keeps `parameter` only when it is one of them. */
function createFilter<Value extends string>(
  labels: Record<Value, string>,
  parameter: string | undefined,
) {
  const values = Object.keys(labels) as Value[];
  return {
    options: values.map(value => ({ value, label: labels[value] })),
    value: values.find(value => value === parameter),
  };
}

export function AuditLogList() {
  const { t } = useTranslation();
  const { filters, setFilters, paging } = useUrlFilters([
    'actorId',
    'action',
    'entityType',
  ]);
  const columns = useAuditColumns();
  const action = createFilter(
    t('settings.audit.actions', { returnObjects: true }),
    filters.action,
  );
  const entityType = createFilter(
    t('settings.audit.entityTypes', { returnObjects: true }),
    filters.entityType,
  );
  const query = api.useQuery(
    'get',
    '/admin/audit-logs',
    {
      params: {
        query: {
          actorId: filters.actorId,
          action: action.value,
          entityType: entityType.value,
          page: paging.page,
          pageSize: paging.pageSize,
        },
      },
    },
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <Group gap="sm" mb="lg">
        <UserSelect
          {...getFilterProps(
            t('settings.audit.who'),
            t('settings.audit.anyone'),
          )}
          value={filters.actorId ?? null}
          onChange={actorId => setFilters({ actorId })}
        />
        <OptionSelect
          {...getFilterProps(
            t('settings.audit.action'),
            t('settings.audit.anyAction'),
          )}
          data={action.options}
          value={action.value ?? null}
          onChange={value => setFilters({ action: value })}
        />
        <OptionSelect
          {...getFilterProps(
            t('settings.audit.subject'),
            t('settings.audit.anySubject'),
          )}
          data={entityType.options}
          value={entityType.value ?? null}
          onChange={value => setFilters({ entityType: value })}
        />
      </Group>
      <PagedTable
        label={t('settings.tabs.audit')}
        query={query}
        columns={columns}
        paging={paging}
        emptyState={
          <EmptyState
            icon={mdiHistory}
            title={t('settings.audit.emptyTitle')}
            description={t('settings.audit.emptyDescription')}
          />
        }
      />
    </>
  );
}
