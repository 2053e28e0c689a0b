import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { getFilterProps, OptionSelect } from '../../components/OptionSelect';
import { SearchInput } from '../../components/SearchInput';
import { MONITORED_STATUSES, type MonitorFilters } from './useMonitorFilters';

export function TableFilters({ monitor }: { monitor: MonitorFilters }) {
  const { t } = useTranslation();
  const { listQuery, setFilters } = monitor;
  return (
    <Group gap="sm">
      <SearchInput
        label={t('monitor.search')}
        value={listQuery.search}
        onChange={search => setFilters({ search })}
      />
      <OptionSelect
        {...getFilterProps(t('common.statusLabel'), t('common.anyStatus'))}
        w="25ch"
        data={MONITORED_STATUSES.map(status => ({
          value: status,
          label: t(`common.status.${status}`),
        }))}
        value={listQuery.status ?? null}
        onChange={status => setFilters({ status })}
      />
    </Group>
  );
}
