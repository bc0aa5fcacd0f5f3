import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { computePolarPoint } from '../svg-geometry';
import { SvgLabel } from '../svg-label';
import { Backdrop, CANVAS_CENTER, NorthArrow } from './diagram-parts';
import type { FigureProps } from './figure-props';

const CIRCLE_RADIUS = 48;
const SEGMENT_LENGTH = (2 * Math.PI * CIRCLE_RADIUS) / 12;

/** AIM 4-3-4. Each L shows the base leg joining the final approach at that end. */
export function SegmentedCircle({
  runway,
  pattern,
  windFromDeg,
}: FigureProps<'segmented-circle'>): ReactElement {
  const reciprocalRunway = ((runway + 17) % 36) + 1;
  const baseLegX = pattern === 'left' ? -28 : 28;
  return (
    <G>
      <Backdrop color={paint.grassDark} />
      <NorthArrow color={paint.white} />
      <G transform={CANVAS_CENTER}>
        <Circle
          r={CIRCLE_RADIUS}
          stroke={paint.white}
          strokeWidth={6}
          strokeDasharray={[SEGMENT_LENGTH - 8, 8]}
          fill="none"
        />
        <Path
          d={`M0 57V84H${baseLegX}M0-57V-84H${baseLegX}`}
          transform={`rotate(${runway * 10})`}
          stroke={paint.white}
          strokeWidth={8}
          fill="none"
        />
        {/* A runway's number is at its approach end, opposite its heading. */}
        {[runway, reciprocalRunway].map((runwayNumber) => (
          <SvgLabel
            key={runwayNumber}
            {...computePolarPoint(runwayNumber * 10 + 180, 100)}
            size={15}
          >
            {runwayNumber}
          </SvgLabel>
        ))}
        {/* The wide end of the cone faces the wind. */}
        <G transform={`rotate(${windFromDeg}) translate(0 -18)`}>
          <Path
            d="M-11 0h22L3 46h-6z"
            fill={paint.orange}
            stroke={paint.ink}
            strokeLinejoin="round"
          />
          <Path d="M-8.8 10H8.8L7.2 19H-7.2zM-5.6 28H5.6L4 37H-4z" fill={paint.white} />
          <Path d="M-11 0L0-9 11 0" stroke={paint.ink} strokeWidth={1.5} fill="none" />
          <Circle cy={-9} r={3} fill={paint.ink} />
        </G>
      </G>
    </G>
  );
}
