import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { DRAWING_COLORS } from './drawing-colors';

interface WheelProps {
  x: number;
  /** The point of the airframe that the leg is attached to. */
  mount: [number, number];
  fairingColor?: string;
}

export function Wheel({ x, mount, fairingColor }: WheelProps): ReactElement {
  return (
    <G>
      <Path d={`M${mount[0]} ${mount[1]} L${x} 77`} strokeWidth={2.6} />
      <Circle cx={x} cy={78} r={5.5} fill={DRAWING_COLORS.tire} />
      <Circle cx={x} cy={78} r={2} fill={DRAWING_COLORS.shade} stroke="none" />
      {fairingColor && (
        <Path
          d={`M${x - 15} 75 Q${x - 2} 69 ${x + 5} 71 Q${x + 11} 74 ${x + 8} 79 H${x - 8} Z`}
          fill={fairingColor}
        />
      )}
    </G>
  );
}

export function Propeller({ x, y, color }: { x: number; y: number; color: string }): ReactElement {
  return (
    <G>
      <Ellipse
        cx={x + 2}
        cy={y}
        rx={2.2}
        ry={21}
        fill={DRAWING_COLORS.metal}
        opacity={0.6}
        stroke="none"
      />
      <Path
        d={`M${x} ${y - 4.5} Q${x + 8} ${y - 3} ${x + 10} ${y} Q${x + 8} ${y + 3} ${x} ${y + 4.5} Z`}
        fill={color}
      />
    </G>
  );
}
