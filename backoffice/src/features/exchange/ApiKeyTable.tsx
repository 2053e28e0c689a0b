import { Button, Text } from '@mantine/core';
import { mdiCancel, mdiCheck, mdiKeyOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import { api, type Schemas } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { ToneChip } from '../../components/ToneChip';
import { useFormatters } from '../../hooks/useFormatters';
import { useUrlFilters } from '../../hooks/useUrlFilters';

type ApiKey = Schemas['ApiKey'];

const PAGE_SIZE = 10;

function useApiKeyColumns(): DataTableColumn<ApiKey>[] {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return [
    {
      accessor: 'name',
      title: t('exchange.keys.name'),
      render: ({ name }) => (
        <Text fw={600} maw="44ch" style={{ overflowWrap: 'anywhere' }}>
          <bdi>{name}</bdi>
        </Text>
      ),
    },
    {
      accessor: 'scope',
      title: t('exchange.keys.scope'),
      render: ({ scope }) => t(`exchange.keys.scopes.${scope}`),
    },
    {
      accessor: 'createdAt',
      title: t('exchange.keys.created'),
      render: ({ createdAt }) => formatRelativeTime(createdAt),
    },
    {
      accessor: 'lastUsedAt',
      title: t('exchange.keys.lastUsed'),
      render: ({ lastUsedAt }) =>
        lastUsedAt
          ? formatRelativeTime(lastUsedAt)
          : t('exchange.keys.neverUsed'),
    },
    {
      accessor: 'revokedAt',
      title: t('common.statusLabel'),
      render: ({ revokedAt }) => (
        <ToneChip
          tone={revokedAt ? 'neutral' : 'success'}
          icon={revokedAt ? mdiCancel : mdiCheck}
        >
          {t(revokedAt ? 'exchange.keys.revoked' : 'exchange.keys.active')}
        </ToneChip>
      ),
    },
  ];
}

export function ApiKeyTable({
  onRevoke,
}: {
  onRevoke: (apiKey: ApiKey) => void;
}) {
  const { t } = useTranslation();
  const { paging } = useUrlFilters([], PAGE_SIZE);
  const query = api.useQuery(
    'get',
    '/admin/api-keys',
    { params: { query: { page: paging.page, pageSize: paging.pageSize } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <PagedTable
      label={t('exchange.tabs.keys')}
      query={query}
      columns={useApiKeyColumns()}
      paging={paging}
      emptyState={
        <EmptyState
          icon={mdiKeyOutline}
          title={t('exchange.keys.emptyTitle')}
          description={t('exchange.keys.emptyDescription')}
        />
      }
      renderActions={apiKey =>
        !apiKey.revokedAt && (
          <Button
            variant="default"
            size="xs"
            aria-label={t('exchange.keys.revokeNamed', { name: apiKey.name })}
            onClick={() => onRevoke(apiKey)}
          >
            {t('exchange.keys.revoke')}
          </Button>
        )
      }
    />
  );
}
