import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { illustrationColors } from '@/theme/illustration-colors';

import type { Size } from './camera';

/** Fills its parent with water, and renders the map once its size is known. */
export function MapFrame({ renderMap }: { renderMap: (size: Size) => ReactElement }): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: illustrationColors.chartWater }}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen under another one can report a size of zero.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && renderMap(size)}
    </View>
  );
}
