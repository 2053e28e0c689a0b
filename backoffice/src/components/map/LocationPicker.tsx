import { Paper, Skeleton } from '@mantine/core';
import { lazy, Suspense } from 'react';
import type { LocationMapProps } from './LocationMap';

const MAP_HEIGHT_PX = 240;

const LocationMap = lazy(async () => ({
  default: (await import('./LocationMap')).LocationMap,
}));

/** A map on which a click, a drag of the pin or the Enter key sets the position. */
export function LocationPicker(props: LocationMapProps) {
  return (
    <Paper withBorder h={MAP_HEIGHT_PX}>
      <Suspense fallback={<Skeleton h="100%" radius="lg" />}>
        <LocationMap {...props} />
      </Suspense>
    </Paper>
  );
}
