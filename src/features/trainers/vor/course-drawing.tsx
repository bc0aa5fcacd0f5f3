import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { LOCAL_ORIGIN } from '@/aviation';
import {
  convertToPixels,
  fitViewport,
  type MapSize,
  type Viewport,
} from '@/components/local-map/viewport';
import { computePolarPoint } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { useThemeColors } from '@/theme/theme-provider';

import { StationDrawing } from '../components/station-drawing';

export const AIRCRAFT_DISTANCE_NM = 7;

export function createStationViewport(size: MapSize): Viewport {
  return fitViewport([LOCAL_ORIGIN], size, { margin: 24, minSpanNm: 2 * AIRCRAFT_DISTANCE_NM });
}

/** The selected course through the station, and the halves in which the flag reads TO and FROM. */
export function CourseDrawing({
  viewport,
  courseDeg,
}: {
  viewport: Viewport;
  courseDeg: number;
}): ReactElement {
  const colors = useThemeColors();
  const { x, y } = convertToPixels(viewport, LOCAL_ORIGIN);
  const extent = viewport.width + viewport.height;
  const labelRadius = viewport.height * 0.36;
  return (
    <>
      <G transform={`translate(${x} ${y})`}>
        <G transform={`rotate(${courseDeg})`}>
          <Path
            d={`M${-extent} 0H${extent}V${extent}H${-extent}z`}
            fill={colors.success.fill}
            fillOpacity={0.14}
          />
          <Path
            d={`M0 ${extent}V${-extent}M-7-50l7-10 7 10`}
            stroke={colors.magenta.fill}
            strokeWidth={3}
            fill="none"
          />
        </G>
        <SvgLabel {...computePolarPoint(courseDeg + 40, labelRadius)} color={colors.primary.text}>
          FROM
        </SvgLabel>
        <SvgLabel {...computePolarPoint(courseDeg + 220, labelRadius)} color={colors.success.text}>
          TO
        </SvgLabel>
      </G>
      <StationDrawing viewport={viewport} />
    </>
  );
}
