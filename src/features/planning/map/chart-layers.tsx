import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useAirportIndex } from '@/content/airports';
import { useBundledData } from '@/content/bundled-data';
import { hasOverlap, projectToWorld } from '@/content/chart-projection';
import { EDITION_DAY_COUNT, type ChartData } from '@/content/chart-schema';
import { useToday } from '@/utils/use-today';

import type { Waypoint } from '../plan';
import { computeVisibleBounds, isSectionalScale, type Camera, type Size } from './camera';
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

function describeEdition(editionDate: Date, today: Date): string {
  const isExpired = differenceInCalendarDays(today, editionDate) >= EDITION_DAY_COUNT;
  return `Sectional of ${format(editionDate, 'MMM d, yyyy')}${isExpired ? ', expired' : ''}`;
}

/** Names the edition of the oldest sectional in view. */
export function ChartCaption({ camera, size }: ViewProps): ReactElement {
  const today = useToday();
  const sheets = useBundledData<ChartData>('chart').data?.sheets ?? [];
  const [sheet] = sheets
    .filter(
      ({ bounds }) =>
        isSectionalScale(camera) && hasOverlap(bounds, computeVisibleBounds(camera, size)),
    )
    .sort((a, b) => a.editionDate.localeCompare(b.editionDate));
  return (
    <View
      pointerEvents="none"
      className="absolute bottom-0 right-0 rounded-tl-lg bg-card px-2 py-0.5"
    >
      <Text variant="small" weight="bold" tone="muted">
        {sheet
          ? describeEdition(parseISO(sheet.editionDate), parseISO(today))
          : 'Vector chart, no airspace'}
      </Text>
    </View>
  );
}
