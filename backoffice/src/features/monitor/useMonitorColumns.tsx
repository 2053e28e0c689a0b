import { Anchor, Box, Progress, Text } from '@mantine/core';
import { calculateProgressPercent } from '@waypost/domain';
import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';
import classes from './monitor.module.css';

type Activity = Schemas['MonitoredActivity'];

function TimeCell({ loggedMinutes, plannedHours }: Activity) {
  const { t } = useTranslation();
  const { formatHours, formatNumber } = useFormatters();
  const percent = calculateProgressPercent(loggedMinutes, plannedHours);
  return (
    <div className={classes.timeCell}>
      {percent === null ? (
        <span />
      ) : (
        <Progress value={percent} aria-label={t('monitor.columns.time')} />
      )}
      {plannedHours === null
        ? formatHours(loggedMinutes / 60)
        : `${formatNumber(Math.round(loggedMinutes / 6) / 10)} / ${formatHours(plannedHours)}`}
    </div>
  );
}

export function useMonitorColumns(
  onActivityOpen: (activityId: string) => void,
): DataTableColumn<Activity>[] {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return [
    {
      accessor: 'title',
      title: t('monitor.columns.activity'),
      render: ({ id, title, projectName, teamName }) => (
        <>
          <Anchor
            component="button"
            c="inherit"
            fw={600}
            ta="start"
            lineClamp={2}
            miw="16ch"
            onClick={() => onActivityOpen(id)}
          >
            <bdi>{title}</bdi>
          </Anchor>
          <Text size="xs" c="dimmed" lineClamp={1}>
            <bdi>{projectName}</bdi>
            <Box component="span" hiddenFrom="xl">
              {' · '}
              <bdi>{teamName}</bdi>
            </Box>
          </Text>
        </>
      ),
    },
    {
      accessor: 'teamName',
      title: t('common.team'),
      visibleMediaQuery: theme => `(min-width: ${theme.breakpoints.xl})`,
      render: ({ teamName }) => <bdi>{teamName}</bdi>,
    },
    {
      accessor: 'status',
      title: t('common.statusLabel'),
      render: ({ status }) => <StatusChip status={status} />,
    },
    {
      accessor: 'loggedMinutes',
      title: t('monitor.columns.time'),
      width: '20%',
      render: activity => <TimeCell {...activity} />,
    },
    {
      accessor: 'lastReportAt',
      title: t('monitor.columns.lastReport'),
      noWrap: true,
      visibleMediaQuery: theme => `(min-width: ${theme.breakpoints.lg})`,
      render: ({ lastReportAt }) => (
        <Text c="dimmed">
          {lastReportAt
            ? formatRelativeTime(lastReportAt)
            : t('monitor.noReport')}
        </Text>
      ),
    },
  ];
}
