import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import { SvgLabel } from '../svg-label';
import { createProjection, PLOT } from './graph-scale';

interface GraphAxesProps {
  xTitle: string;
  yTitle: string;
  xTicks?: number[];
  yTicks?: number[];
}

export function GraphAxes({
  xTitle,
  yTitle,
  xTicks = [],
  yTicks = [],
}: GraphAxesProps): ReactElement {
  const colors = useThemeColors();
  const projectPoint = createProjection(xTicks, yTicks);
  const { left, right, top, bottom } = PLOT;
  return (
    <G>
      {xTicks.map((tick) => (
        <G key={tick} transform={`translate(${projectPoint(tick, 0).x} 0)`}>
          <Path d={`M0 ${top}V${bottom}`} stroke={colors.muted} strokeOpacity={0.3} />
          <SvgLabel y={bottom + 12} size={12} color={colors.muted}>
            {tick}
          </SvgLabel>
        </G>
      ))}
      {yTicks.map((tick) => (
        <G key={tick} transform={`translate(0 ${projectPoint(0, tick).y})`}>
          <Path d={`M${left} 0H${right}`} stroke={colors.muted} strokeOpacity={0.3} />
          <SvgLabel x={left - 6} size={12} anchor="end" color={colors.muted}>
            {tick}
          </SvgLabel>
        </G>
      ))}
      <Path
        d={`M${left} ${top}V${bottom}H${right}`}
        stroke={colors.foreground}
        strokeWidth={1.5}
        fill="none"
      />
      <SvgLabel
        x={(left + right) / 2}
        y={bottom + (xTicks.length > 0 ? 30 : 18)}
        color={colors.foreground}
      >
        {xTitle}
      </SvgLabel>
      <G transform={`translate(${yTicks.length > 0 ? 9 : 40} ${(top + bottom) / 2}) rotate(-90)`}>
        <SvgLabel color={colors.foreground}>{yTitle}</SvgLabel>
      </G>
    </G>
  );
}
