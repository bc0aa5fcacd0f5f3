import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { formatFeet } from '@/aviation';
import { GradientBanner } from '@/components/gradient-banner';
import { IdleContent } from '@/components/idle-content';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { EmptyView } from '@/components/state-views';
import { TileGrid } from '@/components/tile-grid';
import { TrainingBanner } from '@/components/training-banner';
import type { Approach } from '@/content/navdata-schema';
import { ReadbacksPreloader } from '@/features/readbacks';
import { TrainerTile } from '@/features/trainers';
import { formatCount } from '@/utils/format';
import type { ScreenProps } from '@/utils/navigation-types';

import { formatAirportLocation, type AirportData } from '../airport-data';
import { AirportGate } from '../components/airport-gate';
import { ApproachThumbnail } from '../components/approach-thumbnail';
import { DataSourceNote } from '../components/data-source-note';
import { RunwayDiagram } from '../components/runway-diagram';
import { UnpublishedNotice } from '../components/unpublished-notice';
import { isPracticeApproach } from '../practice-approach';

/** The rows that fit below the header. */
const INITIAL_APPROACH_COUNT = 4;

function summarizeApproach(approach: Approach): string {
  const { transitions, serviceLevels } = approach;
  return [
    isPracticeApproach(approach) && 'Unpublished',
    serviceLevels?.join(', '),
    transitions.length > 0 ? formatCount(transitions.length, 'transition') : 'Straight in',
  ]
    .filter(Boolean)
    .join(' · ');
}

function AirportHeader({ data }: { data: AirportData }): ReactElement {
  const { airport, approaches } = data;
  return (
    <View className="gap-3 pb-3 pt-1">
      <TrainingBanner />
      <GradientBanner
        overline={formatAirportLocation(airport)}
        title={airport.name}
        subtitle={`Elevation ${formatFeet(airport.elevationFt)} · ${airport.hasTower ? 'Towered' : 'No tower'}`}
        illustration={<RunwayDiagram site={data} />}
      />
      <TileGrid>
        <TrainerTile trainerId="gps" airport={airport.ident} />
        <TrainerTile trainerId="readbacks" airport={airport.ident} />
      </TileGrid>
      <SectionLabel title="Walk through an approach" />
      {approaches.some(isPracticeApproach) && <UnpublishedNotice />}
    </View>
  );
}

function ApproachList({ data }: { data: AirportData }): ReactElement {
  const navigation = useNavigation();
  const airport = data.airport.ident;
  return (
    <Screen title={airport} scroll={false} padded={false}>
      <FlatList
        data={data.approaches}
        initialNumToRender={INITIAL_APPROACH_COUNT}
        windowSize={3}
        keyExtractor={({ id }) => id}
        renderItem={({ item: approach }) => (
          <View className="pb-2">
            <ListRow
              title={approach.name}
              subtitle={summarizeApproach(approach)}
              leading={<ApproachThumbnail data={data} approach={approach} />}
              onPress={() =>
                navigation.navigate('ApproachPlayer', { airport, approach: approach.id })
              }
            />
          </View>
        )}
        ListHeaderComponent={<AirportHeader data={data} />}
        ListEmptyComponent={
          <EmptyView
            title="No approach here"
            message="This field has no published approach and no numbered runway."
          />
        }
        ListFooterComponent={DataSourceNote}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
      />
      <IdleContent>
        <ReadbacksPreloader />
      </IdleContent>
    </Screen>
  );
}

export function AirportScreen({ route }: ScreenProps<'ApproachAirport'>): ReactElement {
  return (
    <AirportGate ident={route.params.airport} title="Approaches">
      {(data) => <ApproachList data={data} />}
    </AirportGate>
  );
}
