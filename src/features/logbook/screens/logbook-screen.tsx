import { useNavigation, useIsFocused } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { useDeferredItems } from '@/components/deferred-content';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { formatCalendarDate } from '@/utils/calendar-date';
import { useHardwareBack } from '@/utils/use-hardware-back';

import { FlightRow } from '../components/flight-row';
import { LogbookGate } from '../components/logbook-gate';
import { LogbookSummary } from '../components/logbook-summary';
import { TransferSheet } from '../components/transfer-sheet';
import { searchFlights } from '../flights';
import type { Flight } from '../types';
import type { Logbook } from '../use-logbook';

function FlightItem({
  flight,
  previousDate,
}: {
  flight: Flight;
  previousDate?: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-3 pb-3">
      {!previousDate?.startsWith(flight.date.slice(0, 7)) && (
        <SectionLabel title={formatCalendarDate(flight.date, 'MMMM yyyy')} />
      )}
      <FlightRow
        flight={flight}
        onPress={() => navigation.navigate('LogEntry', { entryId: flight.id })}
      />
    </View>
  );
}

/** A separate component, so that a change of focus does not render the list again. */
function HardwareBackHandler({ onBack }: { onBack(): void }): null {
  useHardwareBack(useIsFocused() ? onBack : undefined);
  return null;
}

function LogbookView({ logbook }: { logbook: Logbook }): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState<string>();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const searchText = useDeferredValue(query ?? '');
  const flights = useMemo(() => searchFlights(logbook.flights, searchText), [logbook, searchText]);
  // The summary fills most of the first screen, so the flights follow it by a frame.
  const shownFlights = useDeferredItems(flights, 0);
  const isSearching = query !== undefined;
  const hasFlights = logbook.flights.length > 0;
  const closeSearch = isSearching ? () => setQuery(undefined) : undefined;

  const emptyView = isSearching ? (
    <EmptyView
      pose="thinking"
      title="No flights match"
      message="Try an airport, a registration or a word from your remarks."
    />
  ) : (
    <View className="gap-3">
      <EmptyView
        pose="reading"
        title="Your logbook starts here"
        message="Log a flight, or bring your logbook from another app."
        action={{ label: 'Import a logbook', onPress: () => navigation.navigate('LogbookImport') }}
      />
      <LogbookSummary logbook={logbook} />
    </View>
  );

  return (
    <Screen
      title="Logbook"
      onBack={closeSearch}
      scroll={false}
      padded={false}
      headerCenter={
        isSearching ? (
          <SearchField label="Search flights" value={query} onChangeText={setQuery} autoFocus />
        ) : undefined
      }
      headerRight={
        !isSearching && (
          <View className="flex-row">
            {hasFlights && <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />}
            <IconButton
              icon={ArrowDownUp}
              label="Import and export"
              onPress={() => setIsTransferOpen(true)}
            />
          </View>
        )
      }
      footer={
        !isSearching && (
          <Button
            label="Log a flight"
            icon={Plus}
            onPress={() => navigation.navigate('LogEntry')}
          />
        )
      }
    >
      <FlatList
        data={shownFlights}
        keyExtractor={(flight) => flight.id}
        renderItem={({ item, index }) => (
          <FlightItem flight={item} previousDate={shownFlights[index - 1]?.date} />
        )}
        ListHeaderComponent={
          hasFlights && !isSearching ? <LogbookSummary logbook={logbook} /> : null
        }
        ListEmptyComponent={flights.length === 0 ? emptyView : null}
        initialNumToRender={2}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4 }}
      />
      {closeSearch && <HardwareBackHandler onBack={closeSearch} />}
      <TransferSheet
        visible={isTransferOpen}
        flights={logbook.flights}
        onClose={() => setIsTransferOpen(false)}
      />
    </Screen>
  );
}

export function LogbookScreen(): ReactElement {
  return (
    <LogbookGate title="Logbook">{(logbook) => <LogbookView logbook={logbook} />}</LogbookGate>
  );
}
