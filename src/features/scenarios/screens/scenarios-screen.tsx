import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { IdleContent } from '@/components/idle-content';
import { Screen } from '@/components/screen';
import { ErrorView, LoadingView } from '@/components/state-views';
import type { Scenario } from '@/content/scenario-schema';
import { useProfile } from '@/features/profile';

import { ScenarioCard } from '../components/scenario-card';
import { ScenariosPreloader } from '../components/scenarios-preloader';
import { useReachedEndingIds, useScenarios } from '../queries';

const VISIBLE_CARD_COUNT = 3;

const TRACKS: { track: Scenario['track']; label: string }[] = [
  { track: 'airplane', label: 'Airplane' },
  { track: 'helicopter', label: 'Helicopter' },
  { track: 'instrument', label: 'IFR' },
  { track: 'drone', label: 'Drone' },
];

export function ScenariosScreen(): ReactElement {
  const { certificate, category } = useProfile();
  const { data: scenarios, isPending, isError, refetch } = useScenarios();
  const reachedEndingIds = useReachedEndingIds();
  const [selectedTrack, setSelectedTrack] = useState<Scenario['track']>(
    certificate === 'instrument' ? 'instrument' : category,
  );

  return (
    <Screen title="Decision scenarios" scroll={false} padded={false}>
      <View className="px-4 pb-3">
        <ChipRow>
          {TRACKS.map(({ track, label }) => (
            <Chip
              key={track}
              label={label}
              selected={track === selectedTrack}
              onPress={() => setSelectedTrack(track)}
            />
          ))}
        </ChipRow>
      </View>
      {isPending && <LoadingView />}
      {isError && (
        <ErrorView message="The scenarios did not load." onRetry={() => void refetch()} />
      )}
      {scenarios && (
        <FlatList
          key={selectedTrack}
          data={scenarios.filter(({ track }) => track === selectedTrack)}
          extraData={reachedEndingIds}
          initialNumToRender={VISIBLE_CARD_COUNT}
          windowSize={5}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
          renderItem={({ item }) => (
            <ScenarioCard scenario={item} reachedEndingIds={reachedEndingIds?.[item.id] ?? []} />
          )}
        />
      )}
      <IdleContent>
        <ScenariosPreloader />
      </IdleContent>
    </Screen>
  );
}
