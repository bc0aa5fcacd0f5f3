import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/option-card';
import { SearchField } from '@/components/search-field';
import { EmptyView } from '@/components/state-views';

export interface Option {
  key: string;
  title: string;
  subtitle: string;
  leading?: ReactElement;
  selected: boolean;
  onPress: () => void;
}

/** A searchable multiple choice that fills its parent. */
export function OptionList({ options }: { options: Option[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ title, subtitle }) =>
    `${title} ${subtitle}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <View className="flex-1">
      <FlashList
        data={matches}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
        }
        ListEmptyComponent={<EmptyView pose="thinking" title="Nothing matches" />}
        renderItem={({ item: { title, subtitle, leading, selected, onPress } }) => (
          <View className="pt-2">
            <OptionCard
              role="checkbox"
              title={title}
              subtitle={subtitle}
              leading={leading}
              selected={selected}
              onPress={onPress}
            />
          </View>
        )}
      />
    </View>
  );
}
