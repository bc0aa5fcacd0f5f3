import { memo, type ReactElement } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { DeferredContent } from '@/components/deferred-content';
import { illustrationColors as colors } from '@/theme/illustration-colors';

import type { RunPlan } from '../rules/run-plan';

export const LANDSCAPE_WIDTH = 900;
export const LANDSCAPE_HEIGHT = 800;

/** Depths below the horizon of the rows of fields; the spacing grows towards the viewer. */
const FIELD_ROW_DEPTHS = [0, 7, 18, 36, 64, 110, 190, 400];
const FIELD_COLUMNS = [-9, -8, -7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4, 5, 6, 7, 8];
const FIELD_COLORS = [
  colors.grassLight,
  colors.grass,
  colors.field,
  colors.grassDark,
  colors.grass,
  colors.grassLight,
  colors.grass,
];
const TREE_POSITIONS = [
  [-150, 20],
  [-138, 22],
  [-124, 19],
  [96, 38],
  [113, 36],
  [128, 40],
  [-64, 66],
  [-84, 68],
  [172, 9],
  [180, 10],
  [20, 8],
] as const;

function formatFieldPath(column: number, farDepth: number, nearDepth: number): string {
  const computeX = (index: number, depth: number): number => (index + 0.3) * (50 + depth * 1.3);
  return `M${computeX(column, farDepth)} ${farDepth} H${computeX(column + 1, farDepth)} L${computeX(column + 1, nearDepth)} ${nearDepth} H${computeX(column, nearDepth)} Z`;
}

/** One path per colour, since a phone draws a few long paths faster than many short ones. */
const FIELD_PATHS = FIELD_COLORS.map((color, colorIndex) => ({
  color,
  path: FIELD_ROW_DEPTHS.slice(1)
    .flatMap((nearDepth, row) =>
      FIELD_COLUMNS.filter(
        (column) => (column + 9 + row * 3) % FIELD_COLORS.length === colorIndex,
      ).map((column) => formatFieldPath(column, FIELD_ROW_DEPTHS[row] ?? 0, nearDepth)),
    )
    .join(' '),
}));

function Farmland(): ReactElement {
  return (
    <G>
      {FIELD_PATHS.map(({ color, path }, index) => (
        <Path key={index} d={path} fill={color} />
      ))}
      <Path
        d="M-40 0 Q-90 10 -60 20 T-150 52 T-330 130 L-270 140 Q-150 84 -112 58 T-44 22 T-36 0 Z"
        fill={colors.water}
      />
      {TREE_POSITIONS.map(([x, y]) => (
        <Ellipse key={x} cx={x} cy={y} rx={4 + y * 0.14} ry={2 + y * 0.08} fill={colors.tree} />
      ))}
    </G>
  );
}

function Runway(): ReactElement {
  return (
    <G>
      <Path d="M-12 0 H12 L450 170 V400 H-450 V170 Z" fill={colors.asphalt} />
      <Path d="M-11 0 L-430 170 M11 0 L430 170" stroke={colors.white} strokeWidth={2} />
      <Path
        d="M-0.6 5 H0.6 L1 12 H-1 Z M-1.4 20 H1.4 L2.4 36 H-2.4 Z M-3.4 52 H3.4 L6 96 H-6 Z"
        fill={colors.white}
      />
    </G>
  );
}

function Sea(): ReactElement {
  return (
    <G>
      <Rect x={-450} width={900} height={400} fill={colors.chartBlue} />
      <Path
        d="M-200 10 h30 M-60 7 h24 M90 12 h36 M-140 28 h46 M20 26 h40 M150 34 h50 M-230 56 h60 M-60 54 h66 M90 74 h80 M-160 96 h90"
        stroke={colors.water}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

/** A static drawing with the horizon through its centre; the windshield moves it as a whole. */
export const Landscape = memo(function Landscape({
  scene,
  isOverWater,
}: Pick<RunPlan, 'scene' | 'isOverWater'>): ReactElement {
  const surface = scene === 'flight' ? <Farmland /> : <Runway />;
  return (
    <Svg width="100%" height="100%" viewBox="-450 -400 900 800">
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.62" stopColor={colors.skyDeep} />
          <Stop offset="0.86" stopColor={colors.sky} />
          <Stop offset="1" stopColor={colors.skyPale} />
        </LinearGradient>
      </Defs>
      <Rect x={-450} y={-400} width={900} height={401} fill="url(#sky)" />
      <Path
        d="M-170 -34 a9 9 0 0 1 12 -9 a14 14 0 0 1 26 -1 a10 10 0 0 1 16 10 Z M104 -42 a8 8 0 0 1 11 -8 a12 12 0 0 1 23 0 a9 9 0 0 1 14 8 Z"
        fill={colors.cloud}
        opacity={0.75}
      />
      <Path
        d="M-450 1 L-370 -20 L-290 -6 L-210 -18 L-160 -7 L-100 -24 L-40 -6 L30 -30 L100 -9 L160 -21 L240 -5 L330 -22 L450 1 Z"
        fill={colors.mountain}
      />
      <Rect x={-450} width={900} height={400} fill={colors.grass} />
      <DeferredContent>{isOverWater ? <Sea /> : surface}</DeferredContent>
    </Svg>
  );
});
