import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import type { Point } from '../svg-geometry';
import { SvgLabel } from '../svg-label';

export const CANVAS_CENTER = 'translate(160 110)';

export function Backdrop({ color }: { color: string }): ReactElement {
  return <Rect width={320} height={220} fill={color} />;
}

export function NorthArrow({ color }: { color: string }): ReactElement {
  return (
    <G>
      <SvgLabel x={22} y={18} size={14} color={color}>
        N
      </SvgLabel>
      <Path d="M22 28l8 24-8-6-8 6z" fill={color} />
    </G>
  );
}

/** Marks the point that a question asks about. */
export function PointMarker({ x, y }: Point): ReactElement {
  const colors = useThemeColors();
  return (
    <G>
      <Circle cx={x} cy={y} r={11} fill={colors.streak.fill} opacity={0.3} />
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={colors.streak.fill}
        stroke={colors.foreground}
        strokeWidth={1.5}
      />
    </G>
  );
}
