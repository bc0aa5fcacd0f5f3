import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as paint } from '@/theme/illustration-colors';

import { Text } from './text';

const BLADE_ANGLES_DEG = [20, 140, 260];

/** A propeller mark beside the name. */
export function Logo({ size = 40 }: { size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Runup" className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="-20 -20 40 40">
        <Rect x={-20} y={-20} width={40} height={40} rx={12} fill={paint.blue} />
        {BLADE_ANGLES_DEG.map((angleDeg) => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Path d="M0 0C-5-6-5-15 0-15S5-6 0 0z" fill={paint.white} />
          </G>
        ))}
        <Circle r={4} fill={paint.yellow} />
      </Svg>
      <Text
        weight="black"
        tone="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.8, lineHeight: size * 1.1 }}
      >
        Runup
      </Text>
    </View>
  );
}
