import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import { AircraftSymbol } from '../aircraft-symbol';
import { computePolarPoint, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { Backdrop, CANVAS_CENTER, NorthArrow } from './diagram-parts';
import type { FigureProps } from './figure-props';

function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(bearingDeg) || 360).padStart(3, '0')}°`;
}

/** The fix is at the centre, and the inbound leg ends there (AIM 5-3-8). */
export function HoldDiagram({
  inboundCourseDeg,
  turnDirection,
  headingDeg,
}: FigureProps<'hold'>): ReactElement {
  const colors = useThemeColors();
  return (
    <G>
      <Backdrop color={colors.neutral.tint} />
      <NorthArrow color={colors.muted} />
      <SvgLabel
        x={10}
        y={206}
        anchor="start"
        color={colors.primary.text}
      >{`Inbound ${formatBearing(inboundCourseDeg)}`}</SvgLabel>
      {headingDeg !== undefined && (
        <SvgLabel
          x={310}
          y={16}
          anchor="end"
          color={colors.streak.text}
        >{`Heading ${formatBearing(headingDeg)}`}</SvgLabel>
      )}
      <G transform={CANVAS_CENTER}>
        <G transform={`rotate(${inboundCourseDeg}) scale(${turnDirection === 'right' ? 1 : -1} 1)`}>
          <Path
            d="M0 66V0a24 24 0 0 1 48 0V66a24 24 0 0 1 -48 0z"
            stroke={colors.primary.text}
            strokeWidth={3.5}
            fill="none"
          />
          <Path d="M0 26l8 16H-8zM48 42l8-16H40z" fill={colors.primary.text} />
        </G>
        {headingDeg !== undefined && (
          <G>
            <Path
              d={createTickPath([headingDeg + 180], 8, 76)}
              stroke={colors.streak.fill}
              strokeWidth={2.5}
              strokeDasharray="6 5"
            />
            <AircraftSymbol
              {...computePolarPoint(headingDeg + 180, 86)}
              headingDeg={headingDeg}
              scale={0.9}
            />
          </G>
        )}
        <Circle r={10} fill={colors.neutral.tint} />
        <Path d="M0-9l8 14H-8z" fill={colors.foreground} />
      </G>
    </G>
  );
}
