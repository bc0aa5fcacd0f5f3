import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Point } from '@/components/svg-geometry';
import { illustrationColors as paint } from '@/theme/illustration-colors';

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function createCirclePath({ x, y }: Point, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

/** A pine whose trunk stands at `base`. */
export function createPinePath({ x, y }: Point, height: number): string {
  const unit = height / 10;
  const edge = [
    [0.5, 0],
    [0.5, 1.2],
    [3, 1.2],
    [1.3, 4],
    [2.4, 4],
    [0.9, 6.8],
    [1.6, 6.8],
    [0, 10],
  ] as const;
  const outline = [
    ...edge.map(([right, up]) => `${x + right * unit} ${y - up * unit}`),
    ...edge.map(([right, up]) => `${x - right * unit} ${y - up * unit}`).reverse(),
  ];
  return `M${outline.join('L')}Z`;
}

interface PlacementProps extends Point {
  scale?: number;
}

interface CloudProps extends PlacementProps {
  color?: string;
  opacity?: number;
}

export function Cloud({
  x,
  y,
  scale = 1,
  color = paint.white,
  opacity = 0.9,
}: CloudProps): ReactElement {
  return (
    <Path
      d="M-26 8a9 9 0 0 1 1-18a14 14 0 0 1 25-7a11 11 0 0 1 18 7a9 9 0 0 1 4 18Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
      opacity={opacity}
    />
  );
}

/** Stands at `x`, `y`. */
export function WaterTower({ x, y, scale = 1 }: PlacementProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} stroke={paint.ink} strokeLinejoin="round">
      <Path d="M-6 0l2-14h8l2 14M-6 0l10.5-10M6 0L-4.5-10" fill="none" strokeWidth={1.2} />
      <Path d="M-8-24h16v7q0 4-8 4t-8-4Z" fill={paint.white} />
      <Path d="M-9.5-24L0-31l9.5 7Z" fill={paint.red} />
    </G>
  );
}

/** Stands at `x`, `y`. */
export function Barn({ x, y, scale = 1 }: PlacementProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M10 0v-15a3.5 3.5 0 0 1 7 0V0Z" fill={paint.metalLight} />
      <Path d="M-10 0v-9l4-6 6-3 6 3 4 6v9Z" fill={paint.signRed} />
      <Path
        d="M-3.5 0v-7h7v7M-11-8l5-7 6-3 6 3 5 7"
        stroke={paint.white}
        strokeWidth={1.2}
        fill="none"
      />
    </G>
  );
}
