import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ColorIcon } from '@/components/color-icon';
import { Mascot } from '@/components/mascot';

export function CrownedMascot({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden className="items-center" style={{ paddingTop: size * 0.18 }}>
      <Mascot pose="celebrate" size={size} />
      <View className="absolute top-0">
        <ColorIcon name="crown" size={size * 0.36} />
      </View>
    </View>
  );
}
