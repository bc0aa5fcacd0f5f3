import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Sheet } from '@/components/sheet';
import { EmptyView } from '@/components/state-views';
import { Text } from '@/components/text';
import { TrainingBanner } from '@/components/training-banner';
import { AirportPicker, useProfile } from '@/features/profile';
import type { ScreenProps } from '@/utils/navigation-types';

import { ChartGrid } from '../components/chart-grid';
import { SampleNotice } from '../components/sample-notice';
import { StationReports } from '../components/station-reports';
import { WeatherFallback } from '../components/weather-fallback';
import { useAirportWeather } from '../use-airport-weather';

const SECTIONS = [
  { value: 'reports', label: 'Reports' },
  { value: 'charts', label: 'Charts' },
];

export function WeatherScreen({ route, navigation }: ScreenProps<'Weather'>): ReactElement {
  const { homeAirport } = useProfile();
  const airportIdent = route.params?.airport ?? homeAirport;
  const { airport, isUnknownAirport, query } = useAirportWeather(airportIdent);
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);
  const [section, setSection] = useState('reports');
  const [stationIdent, setStationIdent] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshReports(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function renderReports(): ReactElement {
    if (isUnknownAirport)
      return (
        <EmptyView
          pose="thinking"
          title={`${airportIdent} was not found`}
          message="Search for it by name or city."
          action={{ label: 'Choose an airport', onPress: () => setIsPickerOpen(true) }}
        />
      );
    if (!isOnline || !query.data) return <WeatherFallback query={query} />;
    return (
      <>
        <Text variant="subheading">{`${airportIdent} · ${airport?.name}`}</Text>
        {query.data.isSample && <SampleNotice />}
        <StationReports
          airportIdent={airportIdent}
          stations={query.data.stations}
          selectedIdent={stationIdent}
          onSelect={(ident) => {
            setStationIdent(ident);
            scrollRef.current?.scrollTo({ y: 0 });
          }}
        />
      </>
    );
  }

  return (
    <Screen
      title="Weather"
      headerRight={
        <IconButton icon={Search} label="Find an airport" onPress={() => setIsPickerOpen(true)} />
      }
      scrollRef={scrollRef}
      refreshing={isRefreshing && isOnline}
      onRefresh={airport && refreshReports}
    >
      <TrainingBanner />
      <SegmentedControl label="Weather" options={SECTIONS} value={section} onChange={setSection} />
      {section === 'reports' ? renderReports() : <ChartGrid />}
      <Sheet visible={isPickerOpen} title="Weather at" onClose={() => setIsPickerOpen(false)}>
        <AirportPicker
          selectedIdent={airportIdent}
          onSelect={({ ident }) => {
            navigation.setParams({ airport: ident });
            setStationIdent(undefined);
            setSection('reports');
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}
