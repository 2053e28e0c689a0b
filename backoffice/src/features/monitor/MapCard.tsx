import { Paper, Skeleton, Stack, Text } from '@mantine/core';
import { mdiMapMarkerOffOutline } from '@mdi/js';
import { keepPreviousData } from '@tanstack/react-query';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import type { MapBounds } from '../../components/map/StatusMap';
import { CardError } from './CardError';
import classes from './monitor.module.css';
import { type MonitorScope } from './useMonitorFilters';

const StatusMap = lazy(async () => ({
  default: (await import('../../components/map/StatusMap')).StatusMap,
}));

interface MapCardProps {
  scope: MonitorScope;
  onActivityOpen: (activityId: string) => void;
}

export function MapCard({ scope, onActivityOpen }: MapCardProps) {
  const { t } = useTranslation();
  const [bounds, setBounds] = useState<MapBounds>();
  const overview = api.useQuery('get', '/admin/monitor/map', {
    params: { query: scope },
  });
  // An aggregated overview is too coarse to zoom into, so the visible area is fetched again.
  const needsViewport = Boolean(overview.data?.isAggregated && bounds);
  const viewport = api.useQuery(
    'get',
    '/admin/monitor/map',
    { params: { query: { ...scope, ...bounds } } },
    {
      enabled: needsViewport,
      placeholderData: keepPreviousData,
    },
  );

  function renderMap() {
    const skeleton = <Skeleton h="100%" radius="lg" />;
    if (!overview.data) {
      return overview.isError ? (
        <CardError onRetry={overview.refetch} />
      ) : (
        skeleton
      );
    }
    const { points } = overview.data;
    return points.length === 0 ? (
      <Stack
        h="100%"
        align="center"
        justify="center"
        gap="sm"
        p="xl"
        c="dimmed"
      >
        <Icon path={mdiMapMarkerOffOutline} size="lg" />
        <Text ta="center">{t('monitor.noLocations')}</Text>
      </Stack>
    ) : (
      <Suspense fallback={skeleton}>
        <StatusMap
          initialPoints={points}
          points={(needsViewport && viewport.data?.points) || points}
          onActivityOpen={onActivityOpen}
          onBoundsChange={setBounds}
        />
      </Suspense>
    );
  }

  return (
    <Paper withBorder className={classes.overviewCard}>
      {renderMap()}
    </Paper>
  );
}
