import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SectionLabel } from '@/components/section-label';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import { findDocument } from '@/content/documents';
import type { ScreenProps } from '@/utils/navigation-types';

import { SearchResultCard } from '../components/search-result-card';
import { getHighlightTerms, parseSearchTerms } from '../search/search-pages';
import { useDebouncedValue } from '../search/use-debounced-value';
import { useLibrarySearch } from '../search/use-library-search';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 100;
const SUGGESTED_QUERIES = [
  '91.155',
  'Density altitude',
  'Flight review',
  'Wake turbulence',
  'Hypoxia',
  'Light signals',
];

export function SearchScreen({ route, navigation }: ScreenProps<'LibrarySearch'>): ReactElement {
  const scope = findDocument(route.params?.doc ?? '');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const search = useLibrarySearch(query, scope);

  function renderIntroduction(): ReactElement {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16 }}
      >
        {!scope && (
          <View className="gap-2">
            <SectionLabel title="Try" />
            <View className="flex-row flex-wrap gap-2">
              {SUGGESTED_QUERIES.map((suggestion) => (
                <Chip key={suggestion} label={suggestion} onPress={() => setText(suggestion)} />
              ))}
            </View>
          </View>
        )}
        <EmptyView
          title="What are you looking for?"
          message="Type a topic, a term or a section number."
        />
      </ScrollView>
    );
  }

  function renderResults(): ReactElement {
    if (search.isError)
      return (
        <ErrorView
          message="The search could not read the documents."
          onRetry={() => void search.refetch()}
        />
      );
    if (!search.data) return <LoadingView label="Searching" />;
    const { results, isLocalOnly, query: searchedQuery } = search.data;

    return (
      <FlashList
        key={searchedQuery}
        data={results}
        keyExtractor={({ doc, locator }) => `${doc} ${locator}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
        renderItem={({ item }) => (
          <SearchResultCard
            result={item}
            keyTerms={getHighlightTerms(searchedQuery, item.snippet)}
          />
        )}
        ListHeaderComponent={
          isLocalOnly ? (
            <Notice
              tone="warning"
              className="mb-3"
              message="Offline results, from your downloads and the pages that lessons cite."
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyView
            pose="thinking"
            title="No page has all those words"
            message="Check the spelling, or try fewer words."
            action={
              scope && {
                label: 'Search everything',
                onPress: () => navigation.setParams({ doc: undefined }),
              }
            }
          />
        }
      />
    );
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      contentClassName="pt-2"
      headerCenter={
        <SearchField
          autoFocus
          label={scope ? `Search ${scope.shortTitle}` : 'Search the Library'}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      {parseSearchTerms(query).length === 0 ? renderIntroduction() : renderResults()}
    </Screen>
  );
}
