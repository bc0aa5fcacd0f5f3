import { useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/button';
import { DeferredContent } from '@/components/deferred-content';
import { findOpeningBlockIndex } from '@/content/key-terms';
import type { PageBlock } from '@/content/page-blocks';

import { PageBlockView } from './page-block-view';

const VISIBLE_BLOCK_COUNT = 12;
/** The list header is not virtualized, and a section such as 14 CFR 1.1 has hundreds of blocks. */
const MAX_HEADER_BLOCK_COUNT = 30;

interface PageBlockListProps {
  blocks: PageBlock[];
  keyTerms: string[];
  fontSize: number;
  header: ReactElement;
  footer: ReactElement;
}

/**
 * A page's text, scrolled to `keyTerms` on mount. The blocks above them belong to the list header,
 * so its measured height is the exact scroll offset at any text size.
 */
export function PageBlockList({
  blocks,
  keyTerms,
  fontSize,
  header,
  footer,
}: PageBlockListProps): ReactElement {
  const listRef = useRef<FlatList<PageBlock>>(null);
  const hasScrolled = useRef(false);
  const [showsFromStart, setShowsFromStart] = useState(false);
  const openingIndex = showsFromStart ? 0 : (findOpeningBlockIndex(blocks, keyTerms) ?? 0);
  const firstIndex = Math.max(0, openingIndex - MAX_HEADER_BLOCK_COUNT);

  function scrollToOpeningBlock({ nativeEvent }: LayoutChangeEvent): void {
    if (openingIndex === 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    listRef.current?.scrollToOffset({ offset: nativeEvent.layout.height, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={blocks.slice(openingIndex)}
      initialNumToRender={VISIBLE_BLOCK_COUNT}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      renderItem={({ item }) => (
        <PageBlockView block={item} keyTerms={keyTerms} fontSize={fontSize} />
      )}
      ListHeaderComponent={
        <View onLayout={scrollToOpeningBlock}>
          {header}
          {firstIndex > 0 && (
            <Button
              label="Read from the start"
              variant="outline"
              size="small"
              className="mb-3"
              onPress={() => setShowsFromStart(true)}
            />
          )}
          {blocks.slice(firstIndex, openingIndex).map((block, index) => (
            <PageBlockView key={index} block={block} keyTerms={keyTerms} fontSize={fontSize} />
          ))}
        </View>
      }
      ListFooterComponent={blocks.length > 0 ? <DeferredContent>{footer}</DeferredContent> : footer}
    />
  );
}
