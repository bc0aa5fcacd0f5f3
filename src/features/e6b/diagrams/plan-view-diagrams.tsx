import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { computeWindComponents, formatDecimal, formatHeading, formatWind } from '@/aviation';
import { AircraftSymbol } from '@/components/aircraft-symbol';
import { computePolarPoint, createRange, createTickPath } from '@/components/svg-geometry';
import { SvgLabel } from '@/components/svg-label';
import { illustrationColors as paint } from '@/theme/illustration-colors';
import { useThemeColors } from '@/theme/theme-provider';

import { Arrow, DashedLine, type DiagramProps } from './diagram-parts';

const ROSE_TRANSFORM = 'translate(102 95)';
const ROSE_RADIUS = 88;

function CompassRose({ fill }: { fill: string }): ReactElement {
  return (
    <>
      <Circle r={ROSE_RADIUS} fill={paint.panel} />
      <Circle r={ROSE_RADIUS - 18} fill={fill} />
      <Path
        d={createTickPath(
          createRange(0, 350, 10).filter((angleDeg) => angleDeg % 90 !== 0),
          ROSE_RADIUS - 12,
          ROSE_RADIUS - 6,
        )}
        stroke={paint.panelLabel}
        strokeWidth={1.5}
      />
      {['N', 'E', 'S', 'W'].map((letter, index) => (
        <SvgLabel key={letter} size={12} {...computePolarPoint(index * 90, ROSE_RADIUS - 9)}>
          {letter}
        </SvgLabel>
      ))}
    </>
  );
}

function Legend({
  entries,
}: {
  entries: { label: string; value: string; color: string }[];
}): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      {entries.map(({ label, value, color }, index) => (
        <G key={label} transform={`translate(204 ${38 + index * 50})`}>
          <Rect y={-7} width={5} height={32} rx={2.5} fill={color} />
          <SvgLabel x={12} size={12} anchor="start" color={colors.muted}>
            {label}
          </SvgLabel>
          <SvgLabel x={12} y={17} size={14} anchor="start" color={colors.foreground}>
            {value}
          </SvgLabel>
        </G>
      ))}
    </>
  );
}

export function WindTriangleDiagram({
  headingDeg,
  airspeedKt,
  wind,
}: DiagramProps<'windTriangle'>): ReactElement {
  const colors = useThemeColors();
  const air = computePolarPoint(headingDeg, airspeedKt);
  const drift = computePolarPoint(wind.windDirectionDeg + 180, wind.windSpeedKt);
  const ground = { x: air.x + drift.x, y: air.y + drift.y };
  const corners = [{ x: 0, y: 0 }, air, ground];
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const center = {
    x: (Math.min(...xs) + Math.max(...xs)) / 2,
    y: (Math.min(...ys) + Math.max(...ys)) / 2,
  };
  const scale =
    (ROSE_RADIUS - 28) /
    Math.max(...corners.map(({ x, y }) => Math.hypot(x - center.x, y - center.y)));
  const project = ({ x, y }: typeof air): typeof air => ({
    x: (x - center.x) * scale,
    y: (y - center.y) * scale,
  });
  const start = project({ x: 0, y: 0 });
  return (
    <>
      <G transform={ROSE_TRANSFORM}>
        <CompassRose fill={colors.card} />
        <Arrow from={start} to={project(air)} color={colors.primary.text} />
        <Arrow from={start} to={project(ground)} color={colors.magenta.text} />
        <Arrow from={project(air)} to={project(ground)} color={colors.teal.text} />
        <AircraftSymbol {...start} headingDeg={headingDeg} scale={0.75} />
      </G>
      <Legend
        entries={[
          {
            label: 'Through the air',
            value: `${formatHeading(headingDeg)}° at ${formatDecimal(airspeedKt)} kt`,
            color: colors.primary.text,
          },
          {
            label: 'Wind',
            value: formatWind(wind),
            color: colors.teal.text,
          },
          {
            label: 'Over the ground',
            value: `${formatDecimal(Math.hypot(ground.x, ground.y))} kt`,
            color: colors.magenta.text,
          },
        ]}
      />
    </>
  );
}

export function RunwayDiagram({ runwayHeadingDeg, wind }: DiagramProps<'runway'>): ReactElement {
  const { headwindKt, crosswindKt } = computeWindComponents({
    ...wind,
    courseDeg: runwayHeadingDeg,
  });
  const source = computePolarPoint(
    wind.windDirectionDeg - runwayHeadingDeg,
    wind.windSpeedKt > 0 ? 64 : 0,
  );
  const origin = { x: 0, y: 0 };
  return (
    <>
      <G transform={ROSE_TRANSFORM}>
        <CompassRose fill={paint.grassLight} />
        <G transform={`rotate(${runwayHeadingDeg})`}>
          <Rect x={-14} y={-66} width={28} height={132} rx={3} fill={paint.asphalt} />
          <DashedLine
            points={[
              { x: 0, y: 38 },
              { x: 0, y: -62 },
            ]}
            color={paint.white}
          />
          <SvgLabel y={53} size={14}>
            {formatHeading(runwayHeadingDeg).slice(0, 2)}
          </SvgLabel>
          <Arrow from={source} to={{ x: 0, y: source.y }} color={paint.magenta} />
          <Arrow from={{ x: 0, y: source.y }} to={origin} color={paint.yellow} />
          <Arrow from={source} to={origin} color={paint.blue} />
        </G>
      </G>
      <Legend
        entries={[
          {
            label: 'Wind',
            value: formatWind(wind),
            color: paint.blue,
          },
          {
            label: 'Along the runway',
            value: `${formatDecimal(Math.abs(headwindKt), 1)} kt`,
            color: paint.yellow,
          },
          {
            label: 'Across it',
            value: `${formatDecimal(Math.abs(crosswindKt), 1)} kt`,
            color: paint.magenta,
          },
        ]}
      />
    </>
  );
}

export function OffCourseDiagram({
  offCourseNm,
  flownNm,
  remainingNm,
}: DiagramProps<'offCourse'>): ReactElement {
  const colors = useThemeColors();
  const start = { x: 24, y: 140 };
  const end = { x: 296, y: 140 };
  const fraction = Math.min(0.75, Math.max(0.25, flownNm / (flownNm + remainingNm)));
  const position = { x: start.x + (end.x - start.x) * fraction, y: 56 };
  return (
    <>
      <DashedLine points={[start, end]} color={colors.muted} />
      <DashedLine points={[position, { x: position.x, y: start.y }]} color={colors.danger.text} />
      <Arrow from={start} to={position} color={colors.primary.text} />
      <Arrow from={position} to={end} color={colors.magenta.text} />
      <Circle
        cx={start.x}
        cy={start.y}
        r={6}
        fill={colors.card}
        stroke={colors.primary.text}
        strokeWidth={3}
      />
      <AircraftSymbol {...position} headingDeg={110} />
      <SvgLabel
        x={position.x + 6}
        y={120}
        anchor="start"
        color={colors.danger.text}
      >{`${offCourseNm} NM`}</SvgLabel>
      <SvgLabel
        x={start.x}
        y={162}
        anchor="start"
        color={colors.primary.text}
      >{`${flownNm} NM flown`}</SvgLabel>
      <SvgLabel
        x={end.x}
        y={162}
        anchor="end"
        color={colors.magenta.text}
      >{`${remainingNm} NM to go`}</SvgLabel>
    </>
  );
}
