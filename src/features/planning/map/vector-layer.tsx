import { geoIdentity, geoPath } from 'd3-geo';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SvgLabel } from '@/components/svg-label';
import { convertRowToAirport, type Airport, type AirportIndex } from '@/content/airport-schema';
import { isPublicLandAirport } from '@/content/airport-search';
import { hasOverlap, projectToWorld, unprojectFromWorld } from '@/content/chart-projection';
import type { ChartShape, WorldPoint } from '@/content/chart-schema';
import { illustrationColors as paint } from '@/theme/illustration-colors';

import { computeVisibleBounds, projectToScreen, type Camera, type Size } from './camera';

const MAX_AIRPORT_COUNT = 60;
const MIN_AIRPORT_SPACING = 52;
const CLIP_MARGIN = 4;

interface VectorLayerProps {
  camera: Camera;
  size: Size;
  shapes: readonly ChartShape[];
  airports: AirportIndex | undefined;
  /** Airports keep clear of these, which have labels of their own. */
  routePoints: readonly WorldPoint[];
}

function createShapePath(
  { camera, size, shapes }: VectorLayerProps,
  kind: ChartShape['kind'],
): string {
  const visibleBounds = computeVisibleBounds(camera, size);
  const origin = projectToScreen(camera, size, { x: 0, y: 0 });
  const projection = geoIdentity()
    .scale(camera.scale)
    .translate([origin.x, origin.y])
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [size.width + CLIP_MARGIN, size.height + CLIP_MARGIN],
    ]);
  const coordinates = shapes
    .filter((shape) => shape.kind === kind && hasOverlap(shape.bounds, visibleBounds))
    .map(({ rings }) => rings);
  return geoPath(projection).digits(1)({ type: 'MultiPolygon', coordinates }) ?? '';
}

/** The index is in order of prominence, so a crowded view keeps the larger airports. */
function listVisibleAirports({
  camera,
  size,
  airports,
  routePoints,
}: VectorLayerProps): (Airport & WorldPoint)[] {
  const { left, top, right, bottom } = computeVisibleBounds(camera, size);
  const northWest = unprojectFromWorld({ x: Math.max(0, left), y: top });
  const southEast = unprojectFromWorld({ x: Math.min(1, right), y: bottom });
  const occupiedPoints = routePoints.map((point) => projectToScreen(camera, size, point));
  const visibleAirports: (Airport & WorldPoint)[] = [];
  for (const row of airports?.rows ?? []) {
    const airport = convertRowToAirport(row);
    if (!isPublicLandAirport(airport) || visibleAirports.length === MAX_AIRPORT_COUNT) break;
    const { lat, lon } = airport;
    if (lat > northWest.lat || lat < southEast.lat || lon < northWest.lon || lon > southEast.lon)
      continue;
    const point = projectToScreen(camera, size, projectToWorld(airport));
    if (
      occupiedPoints.some(({ x, y }) => Math.hypot(x - point.x, y - point.y) < MIN_AIRPORT_SPACING)
    )
      continue;
    occupiedPoints.push(point);
    visibleAirports.push({ ...airport, ...point });
  }
  return visibleAirports;
}

/** Coasts, states and airports. As on a sectional, an airport with a tower is blue and any other magenta. */
export const VectorLayer = memo(function VectorLayer(props: VectorLayerProps): ReactElement {
  return (
    <Svg {...props.size} style={StyleSheet.absoluteFill}>
      <Path
        d={createShapePath(props, 'land')}
        fill={paint.chartLand}
        stroke={paint.chartGray}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path d={createShapePath(props, 'lake')} fill={paint.chartWater} />
      {listVisibleAirports(props).map(({ ident, faaId, hasTower, x, y }) => {
        const color = hasTower ? paint.chartBlue : paint.chartMagenta;
        return (
          <G key={ident} transform={`translate(${x} ${y})`}>
            <Circle r={7} fill={color} />
            <Path d="M-2.5 3.5L2.5-3.5" stroke={paint.white} strokeWidth={2} />
            <SvgLabel y={18} size={12} color={color}>
              {faaId}
            </SvgLabel>
          </G>
        );
      })}
    </Svg>
  );
});
