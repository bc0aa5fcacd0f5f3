import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Text } from '@/components/text';
import { formatCitationLabel, getChapterTitle } from '@/content/citations';
import { findDocument } from '@/content/documents';

import type { SearchResult } from '../search/search-pages';
import { DocumentCover, getDocumentTone } from './document-cover';
import { HighlightedText } from './highlighted-text';

export function SearchResultCard({
  result,
  keyTerms,
}: {
  result: SearchResult;
  keyTerms: string[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { doc, locator, snippet } = result;
  const libraryDocument = findDocument(doc);
  if (!libraryDocument) return null;
  const label = formatCitationLabel(libraryDocument, locator);
  const heading =
    result.heading ?? getChapterTitle(libraryDocument, locator) ?? libraryDocument.title;
  return (
    <PressableCard
      label={`${label}, ${heading}`}
      padding="compact"
      className="mb-3"
      contentClassName="gap-2"
      onPress={() =>
        navigation.dispatch(StackActions.push('LibraryReader', { doc, locator, keyTerms }))
      }
    >
      <View className="flex-row items-center gap-3">
        <DocumentCover libraryDocument={libraryDocument} width={32} />
        <View className="flex-1">
          <Text variant="small" weight="extrabold" tone={getDocumentTone(libraryDocument)}>
            {label}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {heading}
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="muted">
        <HighlightedText text={snippet} keyTerms={keyTerms} />
      </Text>
    </PressableCard>
  );
}
