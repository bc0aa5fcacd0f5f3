import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/option-card';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { US_STATE_NAMES } from '@/utils/us-states';

interface StatePickerProps {
  selectedCode: string;
  onSelect(code: string): void;
}

export function StatePicker({ selectedCode, onSelect }: StatePickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const searchText = query.trim().toUpperCase();
  const states = Object.entries(US_STATE_NAMES).filter(
    ([code, name]) => code === searchText || name.toUpperCase().includes(searchText),
  );

  return (
    <>
      <SearchField label="Search states" value={query} onChangeText={setQuery} />
      <FlashList
        data={states}
        keyExtractor={([code]) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="muted" className="p-4 text-center">
            No state matches. Try its name or two letters.
          </Text>
        }
        renderItem={({ item: [code, name] }) => (
          <View className="pb-2">
            <OptionCard
              title={name}
              selected={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          </View>
        )}
      />
    </>
  );
}
