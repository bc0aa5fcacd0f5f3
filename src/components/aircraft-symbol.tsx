import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

const OUTLINE_PATH =
  'M0-14c2 0 3 3 3 7l13 1.5v5L2.6 1 1.6 9 7 10v3.5H-7V10L-1.6 9-2.6 1-16-.5v-5L-3-7c0-4 1-7 3-7z';

interface AircraftSymbolProps {
  x?: number;
  y?: number;
  headingDeg?: number;
  scale?: number;
  color?: string;
}

/** An airplane seen from above, 32 units in span, for use inside an Svg. */
export function AircraftSymbol({
  x = 0,
  y = 0,
  headingDeg = 0,
  scale = 1,
  color = paint.orange,
}: AircraftSymbolProps): ReactElement {
  return (
    <Path
      d={OUTLINE_PATH}
      transform={`translate(${x} ${y}) rotate(${headingDeg}) scale(${scale})`}
      fill={color}
      stroke={paint.ink}
      strokeWidth={1}
      strokeLinejoin="round"
    />
  );
}
