import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { IdleContent } from '@/components/idle-content';
import { SearchField } from '@/components/search-field';
import { EmptyView, ErrorView, LoadingView } from '@/components/state-views';
import { useAirportIndex } from '@/content/airports';
import { useNavdataIndex } from '@/content/navdata';

import { listAirports } from '../airport-list';
import { AirportPreloader } from '../preloaders';
import { useHomeAirport } from '../queries';
import { AirportRow } from './airport-row';
import { DataSourceNote } from './data-source-note';
import { HomeSection } from './home-section';

const MAX_QUERY_LENGTH = 60;
const INITIAL_MATCH_COUNT = 8;
/** The rows that fit below the home section. */
const INITIAL_NEARBY_COUNT = 2;
/** Each airport can keep up to 1 MB of JSON shards in memory. */
const PRELOADED_NEARBY_COUNT = 3;

function AirportList({ query }: { query: string }): ReactElement {
  const indexQuery = useAirportIndex();
  const navdataQuery = useNavdataIndex();
  const home = useHomeAirport();
  const { data: index } = indexQuery;
  const { data: navdata } = navdataQuery;
  const results = useMemo(
    () => index && listAirports({ index, navdata, home, query }),
    [index, navdata, home, query],
  );
  const isSearching = query.trim() !== '';

  const failedQuery = [indexQuery, navdataQuery].find(({ isError }) => isError);
  if (failedQuery) {
    return (
      <ErrorView
        message="The airport list could not be read."
        onRetry={() => void failedQuery.refetch()}
      />
    );
  }
  if (!results || navdataQuery.isLoading) return <LoadingView />;
  if (isSearching && results.length === 0) {
    return (
      // The keyboard leaves less height than this needs on a small phone.
      <ScrollView keyboardDismissMode="on-drag">
        <EmptyView
          pose="thinking"
          title="No airport found"
          message="Try its identifier, such as KSFO, or its city."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        // A new query starts at the top, rather than following the rows that were visible.
        key={query}
        data={results}
        initialNumToRender={isSearching ? INITIAL_MATCH_COUNT : INITIAL_NEARBY_COUNT}
        windowSize={3}
        keyExtractor={({ airport }) => airport.ident}
        renderItem={({ item }) => (
          <View className="pb-2">
            <AirportRow {...item} />
          </View>
        )}
        ListHeaderComponent={isSearching ? null : <HomeSection home={home} />}
        ListFooterComponent={DataSourceNote}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {!isSearching && home && (
        <IdleContent>
          <AirportPreloader ident={home.ident} />
          {results.slice(0, PRELOADED_NEARBY_COUNT).map(({ airport }) => (
            <AirportPreloader key={airport.ident} ident={airport.ident} />
          ))}
        </IdleContent>
      )}
    </>
  );
}

/** Fills its parent, which supplies the header and the training banner but no gutter. */
export function ApproachesView(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <SearchField
          label="Airport identifier, name or city"
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
        />
      </View>
      <AirportList query={deferredQuery} />
    </View>
  );
}
