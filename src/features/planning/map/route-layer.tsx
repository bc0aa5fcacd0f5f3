import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import {
  computeDestination,
  computeDistanceNm,
  computeTrueCourseDeg,
  type Position,
} from '@/aviation';
import { createLinePath, createRange, type Point } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { projectToWorld } from '@/content/chart-projection';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import type { Waypoint } from '../plan';
import { projectToScreen, type Camera, type Size } from './camera';

/** A great circle curves on this projection, so a long leg is drawn in pieces. */
const SEGMENT_LENGTH_NM = 60;
const LABEL = { height: 22, characterWidth: 8.5, padding: 16, offsetY: -24 };

function listRoutePositions(waypoints: readonly Waypoint[]): Position[] {
  return waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    if (!to) return [from];
    const courseDeg = computeTrueCourseDeg(from, to);
    return createRange(0, computeDistanceNm(from, to), SEGMENT_LENGTH_NM).map((distanceNm) =>
      computeDestination(from, courseDeg, distanceNm),
    );
  });
}

/** Leaves out a label that would cover another. The two ends of the route come first. */
function selectLabels(
  markers: (Point & { ident: string })[],
): (Point & { ident: string; width: number })[] {
  const labels: ReturnType<typeof selectLabels> = [];
  for (const marker of [...markers.slice(0, 1), ...markers.slice(1).reverse()]) {
    const width = marker.ident.length * LABEL.characterWidth + LABEL.padding;
    const isCovered = labels.some(
      (label) =>
        Math.abs(label.x - marker.x) < (label.width + width) / 2 &&
        Math.abs(label.y - marker.y) < LABEL.height,
    );
    if (!isCovered) labels.push({ ...marker, width });
  }
  return labels;
}

export function RouteLayer({
  camera,
  size,
  waypoints,
}: {
  camera: Camera;
  size: Size;
  waypoints: readonly Waypoint[];
}): ReactElement {
  const routeColor = useThemeColors().magenta.fill;
  const project = (position: Position): Point =>
    projectToScreen(camera, size, projectToWorld(position));
  const path = createLinePath(listRoutePositions(waypoints).map(project));
  const markers = waypoints.map((waypoint) => ({ ident: waypoint.ident, ...project(waypoint) }));
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path d={path} fill="none" stroke={paint.white} strokeWidth={9} strokeLinejoin="round" />
      <Path d={path} fill="none" stroke={routeColor} strokeWidth={5} strokeLinejoin="round" />
      {markers.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={6.5}
          fill={paint.white}
          stroke={routeColor}
          strokeWidth={4}
        />
      ))}
      {selectLabels(markers).map(({ ident, x, y, width }, index) => (
        <G key={index} transform={`translate(${x} ${y + LABEL.offsetY})`}>
          <Rect
            x={-width / 2}
            y={-LABEL.height / 2}
            width={width}
            height={LABEL.height}
            rx={8}
            fill={paint.ink}
          />
          <SvgLabel size={12}>{ident}</SvgLabel>
        </G>
      ))}
    </Svg>
  );
}
