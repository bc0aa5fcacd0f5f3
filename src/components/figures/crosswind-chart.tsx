import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import { computePolarPoint, createArcPath, createRange, createTickPath } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { PointMarker } from './diagram-parts';
import type { FigureProps } from './figure-props';

const UNITS_PER_KT = 4.1;
const MAX_SPEED_KT = 40;
const RADIUS = MAX_SPEED_KT * UNITS_PER_KT;

export function CrosswindChart({
  windAngleDeg,
  windSpeedKt,
}: FigureProps<'crosswind-chart'>): ReactElement {
  const colors = useThemeColors();
  const speedsKt = createRange(10, MAX_SPEED_KT, 10);
  const gridPath = createRange(0, RADIUS, 5 * UNITS_PER_KT)
    .map((offset) => `M${offset} 0V${-RADIUS}M0 ${-offset}H${RADIUS}`)
    .join('');
  return (
    <G transform="translate(92 184)">
      <Path d={gridPath} stroke={colors.border} />
      <Path
        d={createTickPath(createRange(10, 80, 10), 0, RADIUS)}
        stroke={colors.muted}
        strokeWidth={0.6}
      />
      <Path
        d={speedsKt.map((speedKt) => createArcPath(0, 90, speedKt * UNITS_PER_KT)).join('')}
        stroke={colors.primary.text}
        strokeWidth={1.3}
        fill="none"
      />
      <Path
        d={`M0 ${-RADIUS}V0H${RADIUS}`}
        stroke={colors.foreground}
        strokeWidth={1.5}
        fill="none"
      />
      {speedsKt.map((speedKt) => (
        <G key={speedKt}>
          <SvgLabel x={speedKt * UNITS_PER_KT} y={11} size={12} color={colors.muted}>
            {speedKt}
          </SvgLabel>
          <SvgLabel x={-6} y={-speedKt * UNITS_PER_KT} size={12} anchor="end" color={colors.muted}>
            {speedKt}
          </SvgLabel>
        </G>
      ))}
      {createRange(10, 80, 10).map((angleDeg) => (
        <SvgLabel
          key={angleDeg}
          {...computePolarPoint(angleDeg, RADIUS + 13)}
          size={12}
          color={colors.foreground}
        >{`${angleDeg}°`}</SvgLabel>
      ))}
      <SvgLabel x={RADIUS / 2} y={27} size={12} color={colors.foreground}>
        Crosswind (kt)
      </SvgLabel>
      <G transform={`translate(-36 ${-RADIUS / 2}) rotate(-90)`}>
        <SvgLabel size={12} color={colors.foreground}>
          Headwind (kt)
        </SvgLabel>
      </G>
      <Path
        d={createTickPath([windAngleDeg], 0, windSpeedKt * UNITS_PER_KT)}
        stroke={colors.streak.fill}
        strokeWidth={2.5}
      />
      <PointMarker {...computePolarPoint(windAngleDeg, windSpeedKt * UNITS_PER_KT)} />
    </G>
  );
}
