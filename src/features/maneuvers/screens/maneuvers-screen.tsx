import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { SegmentedControl } from '@/components/segmented-control';
import { ErrorView, LoadingView } from '@/components/state-views';
import { TileGrid } from '@/components/tile-grid';
import { useProAccess } from '@/features/pro';
import { useProfile } from '@/features/profile';
import type { ScreenProps } from '@/utils/navigation-types';

import { ManeuverTile } from '../components/maneuver-tile';
import { COLUMN_COUNT, listManeuverRows, type ManeuverCategory } from '../maneuver-rows';
import { useManeuverSummaries } from '../queries';

const CATEGORY_OPTIONS: { value: ManeuverCategory; label: string }[] = [
  { value: 'airplane', label: 'Airplane' },
  { value: 'helicopter', label: 'Helicopter' },
];

const INITIAL_ROW_COUNT = 4;

export function ManeuversScreen({ navigation }: ScreenProps<'Maneuvers'>): ReactElement {
  const profile = useProfile();
  const { isUnlocked } = useProAccess('allManeuvers');
  const { data: maneuvers, isPending, isError, refetch } = useManeuverSummaries();
  const [category, setCategory] = useState<ManeuverCategory>(
    profile.category === 'helicopter' ? 'helicopter' : 'airplane',
  );

  return (
    <Screen title="Maneuvers" scroll={false} padded={false}>
      <View className="px-4 pb-2">
        <SegmentedControl
          label="Aircraft"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      </View>
      {isPending && <LoadingView />}
      {isError && (
        <ErrorView message="The maneuvers did not load." onRetry={() => void refetch()} />
      )}
      {maneuvers && (
        <FlatList
          key={category}
          data={listManeuverRows(maneuvers, category)}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={3}
          extraData={isUnlocked}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
          renderItem={({ item }) => (
            <View className="gap-2 pb-3">
              {item.heading ? <SectionLabel title={item.heading} /> : null}
              <TileGrid columnCount={COLUMN_COUNT}>
                {item.maneuvers.map((maneuver, columnIndex) => (
                  <ManeuverTile
                    key={columnIndex}
                    maneuver={maneuver}
                    isLocked={!maneuver.isFree && !isUnlocked}
                  />
                ))}
              </TileGrid>
            </View>
          )}
          ListFooterComponent={
            category === 'airplane' ? (
              <ListRow
                title="Spin awareness"
                subtitle="How a spin starts, and how to stop it"
                icon="cyclone"
                tone="violet"
                onPress={() => navigation.navigate('SpinAwareness')}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}
