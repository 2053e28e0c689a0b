import { Anchor, Text, type MantineTheme } from '@mantine/core';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';

type Activity = Schemas['Activity'];

/** Narrow windows drop some columns, so that the status stays in view. */
function createMinWidthQuery(breakpoint: 'md' | 'lg' | 'xl') {
  return ({ breakpoints }: MantineTheme) =>
    `(min-width: ${breakpoints[breakpoint]})`;
}

function renderName(name: string | null) {
  return name ? (
    <Text truncate maw="16ch" pe="sm" title={name}>
      <bdi>{name}</bdi>
    </Text>
  ) : (
    <Text c="dimmed">–</Text>
  );
}

export function useActivityColumns(
  onOpen: (activity: Activity) => void,
): DataTableColumn<Activity>[] {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const columns: DataTableColumn<Activity>[] = [
    {
      accessor: 'title',
      title: t('activities.fields.title'),
      render: activity => (
        <Anchor
          component="button"
          c="inherit"
          fw={600}
          ta="start"
          miw="16ch"
          maw="36ch"
          lineClamp={2}
          title={activity.title}
          onClick={() => onOpen(activity)}
        >
          <bdi>{activity.title}</bdi>
        </Anchor>
      ),
    },
    {
      accessor: 'projectName',
      visibleMediaQuery: createMinWidthQuery('md'),
      title: t('common.project'),
      render: ({ projectName }) => renderName(projectName),
    },
    {
      accessor: 'teamName',
      title: t('common.team'),
      render: ({ teamName }) =>
        teamName ? (
          renderName(teamName)
        ) : (
          <Text c="warning" truncate>
            {t('activities.noTeam')}
          </Text>
        ),
    },
    {
      accessor: 'templateName',
      visibleMediaQuery: createMinWidthQuery('lg'),
      title: t('common.template'),
      render: ({ templateName }) => renderName(templateName),
    },
    {
      accessor: 'locationName',
      visibleMediaQuery: createMinWidthQuery('xl'),
      title: t('activities.fields.location'),
      render: ({ locationName }) => renderName(locationName),
    },
    {
      accessor: 'startDate',
      title: t('activities.fields.startDate'),
      noWrap: true,
      render: ({ startDate }) => formatDate(startDate),
    },
    {
      accessor: 'plannedHours',
      visibleMediaQuery: createMinWidthQuery('xl'),
      title: t('activities.plannedColumn'),
      render: ({ plannedHours }) => (
        <Text ta="end" pe="lg" c={plannedHours ? undefined : 'dimmed'}>
          {plannedHours ? formatNumber(plannedHours) : '–'}
        </Text>
      ),
    },
    {
      accessor: 'status',
      title: t('common.statusLabel'),
      render: ({ status }) => <StatusChip status={status} />,
    },
  ];
  return columns.map(column => ({ ...column, sortable: true }));
}
