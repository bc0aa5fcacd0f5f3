import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useMapSize } from '@/components/local-map/use-map-size';
import type { MapSize } from '@/components/local-map/viewport';

const MIN_HEIGHT = 140;
/** The usual height of the rest of a trainer, which sizes the map until it has been measured. */
const RESERVED_HEIGHT = 540;

interface MapAreaLayout {
  mapSize: MapSize;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the `MapArea` that receives `onLayout`. */
export function useMapAreaLayout(): MapAreaLayout {
  const { width, height: estimatedHeight } = useMapSize(RESERVED_HEIGHT);
  const [measuredHeight, setMeasuredHeight] = useState<number>();
  const height = measuredHeight ?? estimatedHeight;
  return {
    mapSize: useMemo(() => ({ width, height }), [width, height]),
    onLayout({ nativeEvent: { layout } }) {
      // A screen under another one can report a height of zero.
      if (layout.height > 0) setMeasuredHeight(layout.height);
    },
  };
}

/** Takes the height that the text and the controls leave, so that the instrument stays in view. */
export function MapArea({
  onLayout,
  children,
}: Pick<MapAreaLayout, 'onLayout'> & { children: ReactNode }): ReactElement {
  return (
    <View className="grow overflow-hidden" style={{ minHeight: MIN_HEIGHT }} onLayout={onLayout}>
      <View className="absolute left-0 top-0">{children}</View>
    </View>
  );
}
