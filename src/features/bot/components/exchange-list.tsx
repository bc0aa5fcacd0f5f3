import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import type { Exchange } from '../chat-history';
import { ExchangeView } from './exchange-view';

interface ExchangeListProps {
  exchanges: Exchange[];
  /** The unanswered question, shown after the last exchange. */
  footer: ReactElement | undefined;
}

export function ExchangeList({ exchanges, footer }: ExchangeListProps): ReactElement {
  const listRef = useRef<FlashListRef<Exchange>>(null);
  const lastIndex = exchanges.length - 1;
  const lastId = exchanges[lastIndex]?.id;
  const hasFooter = footer !== undefined;

  // A reply can be taller than the screen, so the list scrolls to its start.
  useEffect(() => {
    if (!hasFooter) void listRef.current?.scrollToIndex({ index: lastIndex, animated: true });
  }, [hasFooter, lastId, lastIndex]);

  return (
    <FlashList
      ref={listRef}
      data={exchanges}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ExchangeView exchange={item} />}
      ListFooterComponent={footer}
      initialScrollIndex={lastIndex > 0 ? lastIndex : undefined}
      onContentSizeChange={() => hasFooter && listRef.current?.scrollToEnd({ animated: true })}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
    />
  );
}
