import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { Backdrop, CANVAS_CENTER } from './diagram-parts';
import type { FigureProps } from './figure-props';

const SEGMENT_LENGTH = 56;
const TRIANGLE_UP = 'M-16 0L0-27 16 0z';
const TRIANGLE_DOWN = 'M-16 0L0 27 16 0z';
const SEMICIRCLE_UP = 'M-16 0a16 16 0 0 1 32 0z';

const coldSegment = { path: TRIANGLE_UP, color: paint.blue };
const warmSegment = { path: SEMICIRCLE_UP, color: paint.red };

/** The two segments that alternate along each kind of front. */
const frontSegments = {
  cold: [coldSegment, coldSegment],
  warm: [warmSegment, warmSegment],
  stationary: [warmSegment, { path: TRIANGLE_DOWN, color: paint.blue }],
  occluded: [
    { path: TRIANGLE_UP, color: paint.violet },
    { path: SEMICIRCLE_UP, color: paint.violet },
  ],
} as const;

export function WeatherFront({ kind }: FigureProps<'front'>): ReactElement {
  const [evenSegment, oddSegment] = frontSegments[kind];
  return (
    <G>
      <Backdrop color={paint.cloud} />
      <Path
        d="M0 60Q80 70 130 0M0 110Q130 100 200 0M90 220Q180 140 320 130M180 220Q240 180 320 180"
        stroke={paint.cloudShade}
        strokeWidth={1.5}
        fill="none"
      />
      <G transform={`${CANVAS_CENTER} rotate(-18)`}>
        {[-2, -1, 0, 1, 2].map((segmentIndex) => {
          const { path, color } = segmentIndex % 2 === 0 ? evenSegment : oddSegment;
          return (
            <G key={segmentIndex} transform={`translate(${segmentIndex * SEGMENT_LENGTH} 6)`}>
              <Path
                d={`M${-SEGMENT_LENGTH / 2} 0h${SEGMENT_LENGTH}`}
                stroke={color}
                strokeWidth={5}
              />
              <Path d={path} fill={color} />
            </G>
          );
        })}
      </G>
    </G>
  );
}
