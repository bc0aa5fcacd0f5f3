import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { formatNumber } from '@/aviation';
import { computeTicks, createProjection, PLOT } from '@/components/figures/graph-scale';
import { createLinePath } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { useThemeColors } from '@/theme/theme-provider';

import type { DiagramProps } from './diagram-parts';

const BAR_WIDTH = 288;
const BAR_HEIGHT = 26;

export function BarsDiagram({ bars }: DiagramProps<'bars'>): ReactElement {
  const colors = useThemeColors();
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <>
      {bars.map(({ label, value, text }, index) => (
        <G key={label} transform={`translate(16 ${52 + index * 76})`}>
          <SvgLabel y={-16} size={14} anchor="start" color={colors.muted}>
            {label}
          </SvgLabel>
          <SvgLabel x={BAR_WIDTH} y={-16} size={16} anchor="end" color={colors.foreground}>
            {text}
          </SvgLabel>
          <Rect width={BAR_WIDTH} height={BAR_HEIGHT} rx={8} fill={colors.track} />
          <Rect
            width={(BAR_WIDTH * value) / maxValue}
            height={BAR_HEIGHT}
            rx={8}
            fill={index === 0 ? colors.teal.fill : colors.primary.fill}
          />
        </G>
      ))}
    </>
  );
}

export function EnvelopeDiagram({
  envelope,
  point,
  isWithin,
}: DiagramProps<'envelope'>): ReactElement {
  const colors = useThemeColors();
  const points = point ? [point] : [];
  const armTicks = computeTicks([
    ...envelope.flatMap(({ forwardIn, aftIn }) => [forwardIn, aftIn]),
    ...points.map(({ armIn }) => armIn),
  ]);
  const weightTicks = computeTicks([...envelope, ...points].map(({ weightLb }) => weightLb));
  const project = createProjection(armTicks, weightTicks);
  // The lightest limits continue downwards, as in checkEnvelope.
  const limits = [
    ...envelope
      .slice(0, 1)
      .map((lightest) => ({ ...lightest, weightLb: Math.min(...weightTicks) })),
    ...envelope,
  ];
  const outline = [
    ...limits.map(({ forwardIn, weightLb }) => project(forwardIn, weightLb)),
    ...limits.map(({ aftIn, weightLb }) => project(aftIn, weightLb)).reverse(),
  ];
  const marker = point && project(point.armIn, point.weightLb);
  return (
    <G transform="translate(0 -6)">
      {weightTicks.map((weightLb) => (
        <G key={weightLb} transform={`translate(0 ${project(0, weightLb).y})`}>
          <Path d={`M${PLOT.left} 0H${PLOT.right}`} stroke={colors.border} />
          <SvgLabel x={PLOT.left - 12} size={12} anchor="end" color={colors.muted}>
            {formatNumber(weightLb)}
          </SvgLabel>
        </G>
      ))}
      {armTicks.map((armIn) => (
        <SvgLabel
          key={armIn}
          x={project(armIn, 0).x}
          y={PLOT.bottom + 11}
          size={12}
          color={colors.muted}
        >
          {formatNumber(armIn)}
        </SvgLabel>
      ))}
      <Path
        d={createLinePath(outline)}
        fill={colors.success.fill}
        fillOpacity={0.15}
        stroke={colors.success.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {marker && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={7}
          fill={isWithin ? colors.primary.fill : colors.danger.fill}
          stroke={colors.card}
          strokeWidth={2.5}
        />
      )}
    </G>
  );
}
