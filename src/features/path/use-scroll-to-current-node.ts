import { useFocusEffect } from '@react-navigation/native';
import { type Ref, useCallback, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import type { PathRow } from './path-rows';

/** Low in the viewport, so that the goal and the cards stay in view whenever they fit. */
const VIEW_POSITION = 0.9;

interface ListProps {
  ref: Ref<FlatList<PathRow>>;
  onContentSizeChange: () => void;
  onScrollToIndexFailed: (info: { index: number; averageItemLength: number }) => void;
}

/**
 * Scrolls when the current node changes, or when a card that loads late changes `headerHeight`.
 * Spread the result on the FlatList of `rows`.
 */
export function useScrollToCurrentNode(rows: readonly PathRow[], headerHeight: number): ListProps {
  const ref = useRef<FlatList<PathRow>>(null);
  const scrolledKey = useRef<string>(undefined);
  const [isLoaded, setIsLoaded] = useState(false);
  const index = rows.findIndex((row) => row.type === 'node' && row.isCurrent);
  const key = rows[index] && `${rows[index].key}:${headerHeight}`;

  useFocusEffect(
    useCallback(() => {
      if (!isLoaded || key === undefined || key === scrolledKey.current) return;
      scrolledKey.current = key;
      ref.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION });
    }, [index, isLoaded, key]),
  );

  return {
    ref,
    onContentSizeChange: () => setIsLoaded(true),
    // A row that has not been measured yet is reached by its estimated offset.
    onScrollToIndexFailed: (info) =>
      ref.current?.scrollToOffset({ offset: info.index * info.averageItemLength }),
  };
}
