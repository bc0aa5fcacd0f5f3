import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DeferredContent, useDeferredItems } from '@/components/deferred-content';
import { Pill } from '@/components/pill';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyView } from '@/components/state-views';
import { Tile } from '@/components/tile';
import { TileGrid } from '@/components/tile-grid';
import { useProfile } from '@/features/profile';

import { AIRCRAFT, type AircraftCategory } from '../catalog';
import { DRAWING_ASPECT_RATIO } from '../drawings/create-drawing';
import { searchAircraft } from '../search-aircraft';
import { useChosenAircraft } from '../use-chosen-aircraft';

const CATEGORY_OPTIONS = [
  { value: 'airplane', label: 'Airplanes' },
  { value: 'helicopter', label: 'Helicopters' },
] as const;
const INITIAL_TILE_COUNT = 8;
const DRAWING_WIDTH = 124;

export function AircraftPicker({ onChosen }: { onChosen?: () => void }): ReactElement {
  const profile = useProfile();
  const { aircraft: chosenAircraft, chooseAircraft } = useChosenAircraft();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<AircraftCategory>(
    chosenAircraft?.category ?? (profile.category === 'helicopter' ? 'helicopter' : 'airplane'),
  );
  const isSearching = query.trim() !== '';
  const matches = isSearching
    ? searchAircraft(AIRCRAFT, query)
    : AIRCRAFT.filter((aircraft) => aircraft.category === category);
  const renderedMatches = useDeferredItems(matches, INITIAL_TILE_COUNT);

  return (
    <View className="gap-3">
      <SearchField label="Search aircraft" value={query} onChangeText={setQuery} />
      {!isSearching && (
        <SegmentedControl
          label="Category"
          options={CATEGORY_OPTIONS}
          value={category}
          onChange={setCategory}
        />
      )}
      {matches.length === 0 && (
        <EmptyView
          pose="thinking"
          title="No such aircraft yet"
          message="Try the maker or the model number, such as Piper or 172."
          action={{ label: 'Clear search', onPress: () => setQuery('') }}
        />
      )}
      <TileGrid>
        {renderedMatches.map(({ id, name, variant, Drawing }) => (
          <Tile
            key={id}
            title={name}
            caption={variant}
            illustration={
              <View className="items-center rounded-xl bg-primary-tint py-3">
                <View style={{ width: DRAWING_WIDTH, aspectRatio: DRAWING_ASPECT_RATIO }}>
                  <DeferredContent>
                    <Drawing width={DRAWING_WIDTH} />
                  </DeferredContent>
                </View>
              </View>
            }
            badge={id === chosenAircraft?.id && <Pill label="Yours" tone="success" filled />}
            onPress={() => {
              chooseAircraft(id);
              onChosen?.();
            }}
          />
        ))}
      </TileGrid>
    </View>
  );
}
