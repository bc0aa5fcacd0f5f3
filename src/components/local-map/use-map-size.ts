import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSize } from './viewport';

const MAX_CONTENT_WIDTH = 720;
const MIN_HEIGHT = 170;
const MAX_HEIGHT = 420;
/** The screen's gutters and the card's borders. */
const HORIZONTAL_INSET = 2 * 16 + 2 * 2;

/**
 * The size of a map that fills a card and leaves `reservedHeight` for the rest of the screen.
 * It is computed rather than measured, so the first frame already has the map.
 */
export function useMapSize(reservedHeight: number): MapSize {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width =
    Math.min(MAX_CONTENT_WIDTH, windowSize.width - insets.left - insets.right) - HORIZONTAL_INSET;
  const freeHeight = windowSize.height - insets.top - insets.bottom - reservedHeight;
  const height = Math.round(Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, freeHeight)));
  return useMemo(() => ({ width, height }), [width, height]);
}
