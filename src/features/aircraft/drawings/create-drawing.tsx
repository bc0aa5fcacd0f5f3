import type { ComponentType, ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { DRAWING_COLORS } from './drawing-colors';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 90;
export const DRAWING_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

export type AircraftDrawing = ComponentType<{ width: number }>;

/** Wraps an airframe, drawn nose right on a 200 by 90 canvas, in a component of any width. */
export function createDrawing(airframe: ReactElement): AircraftDrawing {
  return function Drawing({ width }) {
    return (
      <Svg
        width={width}
        height={width / DRAWING_ASPECT_RATIO}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        aria-hidden
      >
        <G
          stroke={DRAWING_COLORS.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {airframe}
        </G>
      </Svg>
    );
  };
}
