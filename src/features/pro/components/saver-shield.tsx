import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ColorIcon } from '@/components/color-icon';
import { illustrationColors } from '@/theme/illustration-colors';

const SHIELD_PATH =
  'M50 5C62 13 75 16 89 16V48C89 71 72 87 50 96C28 87 11 71 11 48V16C25 16 38 13 50 5Z';
const SHADED_HALF_PATH = 'M50 5C62 13 75 16 89 16V48C89 71 72 87 50 96Z';

/** A flame on a shield: the picture of a streak-saver. */
export function SaverShield({ size }: { size: number }): ReactElement {
  const { blue, skyPale, white } = illustrationColors;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={SHIELD_PATH} fill={white} />
        <Path d={SHADED_HALF_PATH} fill={skyPale} />
        <Path d={SHIELD_PATH} fill="none" stroke={blue} strokeWidth={7} strokeLinejoin="round" />
      </Svg>
      <View className="absolute">
        <ColorIcon name="fire" size={size * 0.52} />
      </View>
    </View>
  );
}
