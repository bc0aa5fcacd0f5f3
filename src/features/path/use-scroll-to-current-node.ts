import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useRef, useState } from 'react';

import type { PathRow } from './path-rows';

/** Low in the viewport, so that the goal and the cards stay in view whenever they fit. */
const VIEW_POSITION = 0.9;

interface ListProps {
  ref: Ref<FlashListRef<PathRow>>;
  onLoad: () => void;
}

/**
 * Scrolls when the current node changes, or when a card that loads late changes `headerHeight`.
 * Spread the result on the FlashList of `rows`.
 */
export function useScrollToCurrentNode(rows: readonly PathRow[], headerHeight: number): ListProps {
  const ref = useRef<FlashListRef<PathRow>>(null);
  const scrolledKey = useRef<string>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const index = rows.findIndex((row) => row.type === 'node' && row.isCurrent);
  const key = rows[index] && `${rows[index].key}:${headerHeight}`;

  useFocusEffect(
    useCallback(() => {
      if (!isLoaded || key === undefined || key === scrolledKey.current) return;
      scrolledKey.current = key;
      void ref.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION });
    }, [index, isLoaded, key]),
  );

  return { ref, onLoad: () => setIsLoaded(true) };
}
