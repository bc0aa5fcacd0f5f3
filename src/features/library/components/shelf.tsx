import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { IdleContent } from '@/components/idle-content';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import type { LibraryDocument } from '@/content/document-schema';

import { useBundledDocument } from '../queries';
import { formatEdition, listShelfDocuments, SHELF_TITLES, type ShelfId } from '../shelves';
import { DocumentCover } from './document-cover';

const COVER_WIDTH = 96;
const VISIBLE_BOOK_COUNT = 4;

function DocumentPreloader({ documentId }: { documentId: string }): null {
  useBundledDocument(documentId);
  return null;
}

function Book({ libraryDocument }: { libraryDocument: LibraryDocument }): ReactElement {
  const navigation = useNavigation();
  const { doc, title, shortTitle, shelf } = libraryDocument;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${formatEdition(libraryDocument)}`}
      className="gap-1.5 active:opacity-60"
      style={{ width: COVER_WIDTH }}
      onPress={() => navigation.navigate('LibraryDocument', { doc })}
    >
      <DocumentCover libraryDocument={libraryDocument} width={COVER_WIDTH} />
      {/* A larger size breaks words such as "Aeronautical" at the cover's width. */}
      <Text variant="small" weight="extrabold" numberOfLines={3} maxFontSizeMultiplier={1.2}>
        {shelf === 'acs' ? shortTitle : title}
      </Text>
    </Pressable>
  );
}

/** A row of covers. The documents in `featuredDocs` come first, in that order. */
export function Shelf({
  shelf,
  featuredDocs,
}: {
  shelf: ShelfId;
  featuredDocs: string[];
}): ReactElement {
  const navigation = useNavigation();
  const getRank = ({ doc }: LibraryDocument): number =>
    featuredDocs.includes(doc) ? featuredDocs.indexOf(doc) : featuredDocs.length;
  const documents = listShelfDocuments(shelf).sort((a, b) => getRank(a) - getRank(b));
  return (
    <View className="gap-1">
      <SectionLabel
        title={SHELF_TITLES[shelf]}
        action={{
          label: `All ${documents.length}`,
          onPress: () => navigation.navigate('LibraryShelf', { shelf }),
        }}
      />
      <FlatList
        horizontal
        data={documents}
        keyExtractor={({ id }) => id}
        initialNumToRender={VISIBLE_BOOK_COUNT}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -16 }}
        contentContainerStyle={{ paddingHorizontal: 16, gap: 12 }}
        renderItem={({ item }) => <Book libraryDocument={item} />}
      />
      <IdleContent>
        {documents.slice(0, VISIBLE_BOOK_COUNT).map(({ id }) => (
          <DocumentPreloader key={id} documentId={id} />
        ))}
      </IdleContent>
    </View>
  );
}
