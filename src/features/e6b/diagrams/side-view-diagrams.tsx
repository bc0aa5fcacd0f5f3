import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { computeLoadFactor, formatDecimal } from '@/aviation';
import { computePolarPoint } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import { AirplaneProfile, Arrow, CANVAS, DashedLine, type DiagramProps } from './diagram-parts';

function Sky(): ReactElement {
  return (
    <>
      <Rect {...CANVAS} rx={12} fill={paint.skyPale} />
      <Path d="M0 162H320V178a12 12 0 0 1-12 12H12a12 12 0 0 1-12-12z" fill={paint.grassLight} />
    </>
  );
}

/** The levels are evenly spaced in order of altitude, so that close ones stay legible. */
export function AltitudesDiagram({ ground, levels }: DiagramProps<'altitudes'>): ReactElement {
  const sortedLevels = [ground, ...levels].sort((a, b) => a.altitudeFt - b.altitudeFt);
  const getLevelY = (index: number): number => 130 - (index * 88) / (sortedLevels.length - 1);
  const groundY = getLevelY(sortedLevels.indexOf(ground));
  return (
    <>
      <Sky />
      <Path d={`M0 163V${groundY + 14}L22 ${groundY}H86L136 163z`} fill={paint.grassLight} />
      <Rect x={28} y={groundY - 2} width={52} height={5} rx={2} fill={paint.asphalt} />
      {sortedLevels.map(({ label, altitudeFt, symbol }, index) => (
        <G key={label} transform={`translate(0 ${getLevelY(index)})`}>
          <DashedLine
            points={[
              { x: 90, y: 0 },
              { x: 308, y: 0 },
            ]}
            color={symbol ? paint.blue : paint.storm}
          />
          <SvgLabel
            x={308}
            y={-12}
            anchor="end"
            color={paint.ink}
          >{`${label} ${formatDecimal(altitudeFt)} ft`}</SvgLabel>
          {symbol === 'aircraft' && (
            <AirplaneProfile transform="translate(56 0)" color={paint.blue} />
          )}
          {symbol === 'cloud' && (
            <Path
              d="M26 0a11 11 0 0 1 4-21a19 19 0 0 1 36-2a13 13 0 0 1 18 23z"
              fill={paint.white}
              stroke={paint.cloudShade}
              strokeWidth={2}
            />
          )}
        </G>
      ))}
    </>
  );
}

export function SlopeDiagram({
  isClimb,
  riseLabel,
  runLabel,
  slopeLabel,
}: DiagramProps<'slope'>): ReactElement {
  const high = { x: isClimb ? 280 : 40, y: 50 };
  const low = { x: isClimb ? 40 : 280, y: 156 };
  const side = isClimb ? -1 : 1;
  return (
    <>
      <Sky />
      <DashedLine points={[high, { x: high.x, y: low.y }, low]} color={paint.storm} />
      <Arrow from={isClimb ? low : high} to={isClimb ? high : low} color={paint.magenta} />
      <AirplaneProfile
        transform={`translate(${160 - side * 60} 58) rotate(${side * 22})`}
        color={paint.blue}
      />
      <SvgLabel x={high.x + side * 8} y={125} anchor={isClimb ? 'end' : 'start'} color={paint.ink}>
        {riseLabel}
      </SvgLabel>
      <SvgLabel x={160 + side * 56} y={92} color={paint.ink}>
        {slopeLabel}
      </SvgLabel>
      <SvgLabel x={160} y={176} color={paint.ink}>
        {runLabel}
      </SvgLabel>
    </>
  );
}

export function BankDiagram({ bankDeg }: DiagramProps<'bank'>): ReactElement {
  const loadFactor = computeLoadFactor(bankDeg);
  const weightLength = Math.min(62, 140 / loadFactor);
  const lift = computePolarPoint(bankDeg, weightLength * loadFactor);
  const origin = { x: 0, y: 0 };
  return (
    <>
      <Rect {...CANVAS} rx={12} fill={paint.skyPale} />
      <G transform="translate(140 105)">
        <DashedLine
          points={[
            { x: -125, y: 0 },
            { x: 165, y: 0 },
          ]}
          color={paint.cloudShade}
        />
        <DashedLine points={[origin, { x: 0, y: lift.y }, lift]} color={paint.storm} />
        <Arrow from={origin} to={lift} color={paint.magenta} />
        <Arrow from={origin} to={{ x: 0, y: weightLength }} color={paint.storm} />
        <G transform={`rotate(${bankDeg})`}>
          <Path
            d="M-72-4L0 2L72-4M-22-8H22M0 0V-24"
            fill="none"
            stroke={paint.blue}
            strokeWidth={5}
            strokeLinecap="round"
          />
          <Circle r={12} fill={paint.blue} stroke={paint.white} strokeWidth={2} />
        </G>
        <SvgLabel
          x={lift.x}
          y={lift.y - 14}
          color={paint.ink}
        >{`Lift ${formatDecimal(loadFactor, 2)} G`}</SvgLabel>
        <SvgLabel x={-12} y={weightLength} anchor="end" color={paint.ink}>
          Weight
        </SvgLabel>
      </G>
    </>
  );
}

export function WeightShiftDiagram({
  isAft,
  loadLabel,
  cgLabel,
}: DiagramProps<'weightShift'>): ReactElement {
  const colors = useThemeColors();
  const [fromX, toX] = isAft ? [70, 250] : [250, 70];
  const side = isAft ? 1 : -1;
  return (
    <>
      <Rect x={20} y={100} width={280} height={8} rx={4} fill={colors.muted} />
      <Rect
        x={fromX - 32}
        y={60}
        width={64}
        height={38}
        rx={8}
        fill="none"
        stroke={colors.muted}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <Rect x={toX - 32} y={60} width={64} height={38} rx={8} fill={colors.violet.fill} />
      <SvgLabel x={toX} y={79} color={colors.violet.onFill}>
        {loadLabel}
      </SvgLabel>
      <Arrow from={{ x: fromX, y: 40 }} to={{ x: toX, y: 40 }} color={colors.violet.text} />
      <Path d={`M${160 - side * 20} 110l-14 26h28z`} fill={colors.muted} />
      <Path d={`M${160 + side * 20} 110l-14 26h28z`} fill={colors.primary.fill} />
      <SvgLabel x={160} y={156} size={14} color={colors.primary.text}>{`CG ${cgLabel}`}</SvgLabel>
      <SvgLabel x={20} y={122} size={12} anchor="start" color={colors.muted}>
        Nose
      </SvgLabel>
      <SvgLabel x={300} y={122} size={12} anchor="end" color={colors.muted}>
        Tail
      </SvgLabel>
    </>
  );
}
