import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { GradientBanner } from '@/components/gradient-banner';
import { SectionLabel } from '@/components/section-label';
import { TileGrid } from '@/components/tile-grid';
import type { Airport } from '@/content/airport-schema';
import { useAirportDetails } from '@/content/airports';
import { useNavdataIndex } from '@/content/navdata';
import { TrainerTile } from '@/features/trainers';
import { formatCount } from '@/utils/format';

import { RunwayDiagram } from './runway-diagram';

function HomeBanner({ home }: { home: Airport }): ReactElement {
  const navigation = useNavigation();
  const { data: details } = useAirportDetails(home.ident);
  const publishedCount = useNavdataIndex().data?.approachCounts[home.faaId];
  const procedures = publishedCount
    ? formatCount(publishedCount, 'approach', 'approaches')
    : 'Practice approaches';
  return (
    <Pressable
      role="button"
      aria-label={`Home airport, ${home.ident}, ${home.name}, ${procedures}`}
      className="active:opacity-80"
      onPress={() => navigation.navigate('ApproachAirport', { airport: home.ident })}
    >
      <GradientBanner
        overline={`Home · ${home.ident}`}
        title={home.name}
        subtitle={`${procedures} to walk through`}
        className="min-h-28"
        illustration={details && <RunwayDiagram site={{ airport: home, details }} />}
      />
    </Pressable>
  );
}

/** The home airport and the trainers, shown until the user searches. */
export function HomeSection({ home }: { home: Airport | undefined }): ReactElement {
  return (
    <View className="gap-3 pb-3">
      {home && <HomeBanner home={home} />}
      <SectionLabel title="Trainers" />
      {home && (
        <TileGrid>
          <TrainerTile trainerId="gps" airport={home.ident} />
          <TrainerTile trainerId="readbacks" airport={home.ident} />
        </TileGrid>
      )}
      <TileGrid columnCount={3}>
        <TrainerTile trainerId="hold" />
        <TrainerTile trainerId="vor" />
        <TrainerTile trainerId="arc" />
      </TileGrid>
      {home && <SectionLabel title={`Near ${home.ident}`} />}
    </View>
  );
}
