import { useFocusEffect } from '@react-navigation/native';
import { type Ref, useCallback, useRef, useState } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

import type { PathRow } from './path-rows';

/** Low in the viewport, so that the goal and the cards stay in view whenever they fit. */
const BOTTOM_MARGIN = 48;

export const VIEWPORT_KEY = 'viewport';
export const HEADER_KEY = 'header';

interface CurrentNodeScroller {
  listRef: Ref<FlatList<PathRow>>;
  /** Returns the `onLayout` handler of the viewport, the header or the row with this key. */
  trackHeight(key: string): (event: LayoutChangeEvent) => void;
}

/** Scrolls when the current node changes, or when a card that loads late moves it. */
export function useScrollToCurrentNode(
  rows: readonly PathRow[],
  isEnabled: boolean,
): CurrentNodeScroller {
  const listRef = useRef<FlatList<PathRow>>(null);
  const scrolledOffsetRef = useRef(0);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const currentIndex = rows.findIndex((row) => row.type === 'node' && row.isCurrent);
  const leadingKeys = isEnabled
    ? [HEADER_KEY, ...rows.slice(0, currentIndex + 1).map((row) => row.key)]
    : [];
  // NaN until every height is known.
  const nodeBottom = leadingKeys.reduce((total, key) => total + (heights[key] ?? NaN), 0);
  const offset = Math.max(0, nodeBottom + BOTTOM_MARGIN - (heights[VIEWPORT_KEY] ?? NaN));

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Number.isNaN(offset) || offset === scrolledOffsetRef.current) return;
      scrolledOffsetRef.current = offset;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }, [isEnabled, offset]),
  );

  function trackHeight(key: string): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => {
      // A hidden screen reports a height of 0.
      if (layout.height > 0 && layout.height !== heights[key])
        setHeights((previous) => ({ ...previous, [key]: layout.height }));
    };
  }

  return { listRef, trackHeight };
}
