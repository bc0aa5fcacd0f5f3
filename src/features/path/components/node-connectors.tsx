import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useThemeColors } from '@/theme/theme-provider';

import type { NodeRow } from '../path-rows';

const DASH_LENGTH = 3;
const GAP_LENGTH = 11;

/** The two halves of the dotted route that lie in one row. They meet the next rows' at its edges. */
export function NodeConnectors({ row }: { row: NodeRow }): ReactElement {
  const colors = useThemeColors();
  const neighbors = [
    { xPercent: row.previousXPercent, edgeY: '0%' },
    { xPercent: row.nextXPercent, edgeY: '100%' },
  ];

  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        {neighbors.map(
          ({ xPercent, edgeY }) =>
            xPercent !== undefined && (
              <Line
                key={edgeY}
                x1={`${(xPercent + row.xPercent) / 2}%`}
                y1={edgeY}
                x2={`${row.xPercent}%`}
                y2="50%"
                stroke={colors.muted}
                strokeOpacity={0.3}
                strokeWidth={5}
                strokeLinecap="round"
                strokeDasharray={[DASH_LENGTH, GAP_LENGTH]}
                strokeDashoffset={DASH_LENGTH + GAP_LENGTH / 2}
              />
            ),
        )}
      </Svg>
    </View>
  );
}
