import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import { createLinePath, createRange } from '../svg-geometry';
import { PointMarker } from './diagram-parts';
import type { FigureProps } from './figure-props';
import { GraphAxes } from './graph-axes';
import { computeTicks, createProjection } from './graph-scale';

export function LoadingEnvelope({
  envelope,
  point,
}: FigureProps<'loading-envelope'>): ReactElement {
  const colors = useThemeColors();
  const plottedPoints = point ? [...envelope, point] : envelope;
  const xTicks = computeTicks(plottedPoints.map(([armIn]) => armIn));
  const yTicks = computeTicks(plottedPoints.map(([, weightLb]) => weightLb));
  const projectPoint = createProjection(xTicks, yTicks);
  return (
    <G>
      <GraphAxes
        xTitle="Center of gravity (in)"
        yTitle="Weight (lb)"
        xTicks={xTicks}
        yTicks={yTicks}
      />
      <Path
        d={`${createLinePath(envelope.map((corner) => projectPoint(...corner)))}z`}
        fill={colors.primary.fill}
        fillOpacity={0.18}
        stroke={colors.primary.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {point && <PointMarker {...projectPoint(...point)} />}
    </G>
  );
}

/** Load factor in a level, coordinated turn. */
function computeLoadFactor(bankDeg: number): number {
  return 1 / Math.cos((bankDeg * Math.PI) / 180);
}

export function LoadFactorGraph({ bankDeg }: FigureProps<'load-factor-graph'>): ReactElement {
  const colors = useThemeColors();
  const xTicks = createRange(0, 80, 10);
  const yTicks = createRange(0, 6, 1);
  const projectPoint = createProjection(xTicks, yTicks);
  const curve = createRange(0, 80, 1).map((angleDeg) =>
    projectPoint(angleDeg, computeLoadFactor(angleDeg)),
  );
  return (
    <G>
      <GraphAxes
        xTitle="Bank angle (degrees)"
        yTitle="Load factor (G)"
        xTicks={xTicks}
        yTicks={yTicks}
      />
      <Path d={createLinePath(curve)} stroke={colors.primary.text} strokeWidth={3} fill="none" />
      {bankDeg !== undefined && (
        <PointMarker {...projectPoint(bankDeg, computeLoadFactor(bankDeg))} />
      )}
    </G>
  );
}

// `speed` is relative to the minimum-drag speed, where induced and parasite drag are equal.
const dragFunctions = {
  induced: (speed: number) => 1 / speed ** 2,
  parasite: (speed: number) => speed ** 2,
  total: (speed: number) => 1 / speed ** 2 + speed ** 2,
};

export function DragCurve({ marked }: FigureProps<'drag-curve'>): ReactElement {
  const colors = useThemeColors();
  const projectPoint = createProjection([0.35, 2.05], [0, 4.5]);
  return (
    <G>
      <GraphAxes xTitle="Airspeed" yTitle="Drag" />
      {Object.entries(dragFunctions).map(([name, computeDrag]) => (
        <Path
          key={name}
          d={createLinePath(
            createRange(0.5, 2, 0.025).map((speed) => projectPoint(speed, computeDrag(speed))),
          )}
          stroke={name === marked ? colors.streak.fill : colors.muted}
          strokeWidth={name === marked ? 5 : 2}
          strokeLinecap="round"
          fill="none"
        />
      ))}
      {marked === 'minimum' && <PointMarker {...projectPoint(1, dragFunctions.total(1))} />}
    </G>
  );
}

const heightVelocityMarkers = {
  'high-hover': { x: 76, y: 104 },
  'low-and-fast': { x: 258, y: 167 },
  'takeoff-profile': { x: 170, y: 146 },
  cruise: { x: 248, y: 48 },
};

/** The two shaded regions are those to avoid; the dashed line is the takeoff profile. */
export function HeightVelocityDiagram({ marked }: FigureProps<'height-velocity'>): ReactElement {
  const colors = useThemeColors();
  return (
    <G>
      <Path
        d="M58 32C84 62 152 104 152 132S96 166 58 167zM176 178q24-22 122-24v24z"
        fill={colors.danger.fill}
        fillOpacity={0.25}
        stroke={colors.danger.text}
        strokeWidth={2}
      />
      <Path
        d="M60 173C130 173 156 168 170 146S194 70 198 16"
        stroke={colors.primary.text}
        strokeWidth={2.5}
        strokeDasharray="7 5"
        fill="none"
      />
      <GraphAxes xTitle="Airspeed" yTitle="Height above ground" />
      <PointMarker {...heightVelocityMarkers[marked]} />
    </G>
  );
}
