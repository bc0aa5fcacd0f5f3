import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { formatHeading, LOCAL_ORIGIN, movePoint } from '@/aviation';
import { MapTrack } from '@/components/local-map/map-canvas';
import { MapSymbol, MapTag } from '@/components/local-map/map-symbols';
import { convertToPixels, type Viewport } from '@/components/local-map/viewport';
import { createRange, createTickPath } from '@/components/svg-geometry';
import { useThemeColors } from '@/theme/theme-provider';

const ROSE_RADIUS = 34;
const ROSE_TICKS = createTickPath(createRange(0, 330, 30), ROSE_RADIUS - 7, ROSE_RADIUS);
const RADIAL_LENGTH_NM = 40;

/** A VOR at the origin, with its compass rose. North on these maps is magnetic. */
export function StationDrawing({ viewport }: { viewport: Viewport }): ReactElement {
  const colors = useThemeColors();
  const { x, y } = convertToPixels(viewport, LOCAL_ORIGIN);
  return (
    <>
      <G
        transform={`translate(${x} ${y})`}
        stroke={colors.primary.text}
        strokeWidth={1.5}
        fill="none"
      >
        <Circle r={ROSE_RADIUS} />
        <Path d={ROSE_TICKS} />
      </G>
      <MapSymbol x={x} y={y} kind="station" />
    </>
  );
}

interface RadialDrawingProps {
  viewport: Viewport;
  radialDeg: number;
  labelDistanceNm: number;
  isActive?: boolean;
}

export function RadialDrawing({
  viewport,
  radialDeg,
  labelDistanceNm,
  isActive,
}: RadialDrawingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <MapTrack
        viewport={viewport}
        points={[LOCAL_ORIGIN, movePoint(LOCAL_ORIGIN, radialDeg, RADIAL_LENGTH_NM)]}
        color={isActive ? colors.magenta.fill : colors.muted}
        width={isActive ? 3 : 1.5}
      />
      <MapTag
        {...convertToPixels(viewport, movePoint(LOCAL_ORIGIN, radialDeg, labelDistanceNm))}
        text={`R-${formatHeading(radialDeg)}`}
        isActive={isActive}
      />
    </>
  );
}
