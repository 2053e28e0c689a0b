import {
  Anchor,
  Button,
  Group,
  SegmentedControl,
  Stack,
  Text,
} from '@mantine/core';
import { mdiFormSelect, mdiPlus } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { api } from '../../api/client';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { SearchInput } from '../../components/SearchInput';
import { useFormatters } from '../../hooks/useFormatters';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { TemplateMenu } from './TemplateMenu';

export function TemplatesPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatNumber, formatRelativeTime } = useFormatters();
  const { filters, setFilters, paging } = useUrlFilters(['search', 'archived']);
  const { page, pageSize } = paging;
  const query = api.useQuery(
    'get',
    '/admin/templates',
    { params: { query: { ...filters, page, pageSize } } },
    { placeholderData: keepPreviousData },
  );
  const createButton = (
    <Button
      component={Link}
      to="/templates/new"
      leftSection={<Icon path={mdiPlus} />}
    >
      {t('templates.new')}
    </Button>
  );

  return (
    <>
      <PageHeader
        title={t('templates.title')}
        description={t('templates.description')}
      >
        {createButton}
      </PageHeader>
      <Stack gap="lg">
        <Group gap="sm">
          <SearchInput
            label={t('templates.search')}
            value={filters.search}
            onChange={search => setFilters({ search })}
          />
          <SegmentedControl
            aria-label={t('common.statusLabel')}
            data={[
              { value: 'active', label: t('templates.active') },
              { value: 'archived', label: t('templates.archived') },
            ]}
            value={filters.archived ? 'archived' : 'active'}
            onChange={value =>
              setFilters({ archived: value === 'archived' ? 'true' : null })
            }
          />
        </Group>
        <PagedTable
          label={t('templates.title')}
          query={query}
          paging={paging}
          onRowClick={({ id }) => navigate(`/templates/${id}`)}
          renderActions={template => <TemplateMenu template={template} />}
          columns={[
            {
              accessor: 'name',
              title: t('templates.name'),
              render: ({ id, name }) => (
                <Anchor
                  component={Link}
                  to={`/templates/${id}`}
                  c="inherit"
                  fw={600}
                  onClick={event => event.stopPropagation()}
                >
                  <bdi>{name}</bdi>
                </Anchor>
              ),
            },
            {
              accessor: 'fields',
              title: t('templates.columns.fields'),
              render: ({ fields }) => formatNumber(fields.length),
            },
            {
              accessor: 'version',
              title: t('templates.columns.version'),
              render: ({ version }) => formatNumber(version),
            },
            {
              accessor: 'activityCount',
              title: t('templates.columns.usedBy'),
              render: ({ activityCount }) =>
                t('templates.activityCount', { count: activityCount }),
            },
            {
              accessor: 'updatedAt',
              title: t('templates.columns.changed'),
              render: ({ updatedAt }) => (
                <Text c="dimmed">{formatRelativeTime(updatedAt)}</Text>
              ),
            },
          ]}
          emptyState={
            <EmptyState
              icon={mdiFormSelect}
              title={t('templates.empty.title')}
              description={t('templates.empty.description')}
            >
              {createButton}
            </EmptyState>
          }
        />
      </Stack>
    </>
  );
}
