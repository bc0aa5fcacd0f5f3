import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { convertToDegrees } from '@/aviation';
import { createLinePath, type Point } from '@/components/svg-geometry';

import type { Diagram } from '../tool';

export const CANVAS = { width: 320, height: 190 };

export type DiagramProps<Kind extends Diagram['kind']> = Extract<Diagram, { kind: Kind }>;

const HEAD_LENGTH = 10;

export function Arrow({
  from,
  to,
  color,
}: {
  from: Point;
  to: Point;
  color: string;
}): ReactElement | null {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  if (length < HEAD_LENGTH / 2) return null;
  const angleDeg = convertToDegrees(Math.atan2(to.y - from.y, to.x - from.x));
  return (
    <G transform={`translate(${to.x} ${to.y}) rotate(${angleDeg})`}>
      <Path
        d={`M${-length} 0H${-HEAD_LENGTH / 2}`}
        stroke={color}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Path
        d={`M0 0l${-HEAD_LENGTH} -6v12z`}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}

export function DashedLine({ points, color }: { points: Point[]; color: string }): ReactElement {
  return (
    <Path
      d={createLinePath(points)}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeDasharray="5 5"
      strokeLinecap="round"
    />
  );
}

/** An airplane seen from the side, nose to the right, 44 units long. */
export function AirplaneProfile({
  transform,
  color,
}: {
  transform: string;
  color: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-22-11h4l7 8 13-1 3-4h7l4 4q6 1 6 5t-9 4H0L-20 1z" fill={color} />
      <Path
        d="M-1-9h14M23-6V8M7 5v4M17 5v4"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}
