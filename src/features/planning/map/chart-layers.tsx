import { useMemo, type ReactElement } from 'react';

import { useAirportIndex } from '@/content/airports';
import { useBundledData } from '@/content/bundled-data';
import { projectToWorld } from '@/content/chart-projection';
import type { ChartData } from '@/content/chart-schema';

import type { Waypoint } from '../plan';
import type { Camera, Size } from './camera';
import { RouteLayer } from './route-layer';
import { SectionalLayer } from './sectional-layer';
import { VectorLayer } from './vector-layer';

interface ViewProps {
  camera: Camera;
  size: Size;
}

export function ChartLayers({
  waypoints,
  ...view
}: ViewProps & { waypoints: readonly Waypoint[] }): ReactElement {
  const chart = useBundledData<ChartData>('chart').data;
  const airports = useAirportIndex().data;
  const routePoints = useMemo(() => waypoints.map(projectToWorld), [waypoints]);
  return (
    <>
      {chart && (
        <VectorLayer
          {...view}
          shapes={chart.shapes}
          airports={airports}
          routePoints={routePoints}
        />
      )}
      <SectionalLayer {...view} />
      <RouteLayer {...view} waypoints={waypoints} />
    </>
  );
}
