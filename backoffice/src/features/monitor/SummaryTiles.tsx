import { Paper, SimpleGrid, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { Tone } from '@waypost/design-tokens';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { QueryContent } from '../../components/QueryContent';
import { CardsSkeleton } from '../../components/Skeletons';
import { useFormatters } from '../../hooks/useFormatters';
import classes from './monitor.module.css';
import { type MonitorScope } from './useMonitorFilters';

const TILE_COLUMNS = { base: 2, md: 4 };

interface TileProps {
  tone: Tone;
  label: string;
  value: string;
  detail: string;
}

function Tile({ tone, label, value, detail }: TileProps) {
  return (
    <Paper
      withBorder
      px="lg"
      py="md"
      role="group"
      aria-label={label}
      className={classes.tile}
      style={{ '--accent': `var(--tone-${tone}-accent)` }}
    >
      <Text c="dimmed" fz="var(--font-size-compact)" fw={500}>
        {label}
      </Text>
      <Text size="xl" fw={700} lh="xs">
        {value}
      </Text>
      <Text c="dimmed" fz="var(--font-size-compact)">
        {detail}
      </Text>
    </Paper>
  );
}

export function SummaryTiles({ scope }: { scope: MonitorScope }) {
  const { t } = useTranslation();
  const { formatHours, formatNumber } = useFormatters();
  const query = api.useQuery(
    'get',
    '/admin/monitor/summary',
    { params: { query: scope } },
    { placeholderData: keepPreviousData },
  );

  function describePlan(plannedHours: number, unplannedMinutes: number) {
    if (plannedHours === 0) {
      return t('monitor.summary.nothingPlanned');
    }
    const planned = formatHours(plannedHours);
    return unplannedMinutes === 0
      ? t('monitor.summary.ofPlanned', { planned })
      : t('monitor.summary.withUnplanned', {
          planned,
          unplanned: formatHours(unplannedMinutes / 60),
        });
  }

  return (
    <QueryContent
      query={query}
      skeleton={<CardsSkeleton cardCount={4} cols={TILE_COLUMNS} />}
    >
      {summary => (
        <SimpleGrid cols={TILE_COLUMNS} spacing="lg">
          <Tile
            tone="info"
            label={t('monitor.summary.hoursLogged')}
            value={formatHours(summary.loggedMinutes / 60)}
            detail={describePlan(
              summary.plannedHours,
              summary.unplannedMinutes,
            )}
          />
          <Tile
            tone="warning"
            label={t('common.status.in_progress')}
            value={formatNumber(summary.inProgressCount)}
            detail={t('monitor.summary.overrun', {
              overrunCount: summary.overrunCount,
            })}
          />
          <Tile
            tone="review"
            label={t('monitor.summary.waiting')}
            value={formatNumber(summary.completionRequestCount)}
            detail={t('monitor.summary.requests', {
              count: summary.completionRequestCount,
            })}
          />
          <Tile
            tone="success"
            label={t('monitor.summary.completed')}
            value={formatNumber(summary.completedCount)}
            detail={t('monitor.summary.ofReleased', {
              activityCount: summary.activityCount,
            })}
          />
        </SimpleGrid>
      )}
    </QueryContent>
  );
}
