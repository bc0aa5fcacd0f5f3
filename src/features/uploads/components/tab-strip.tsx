import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/text';
import { fillClasses, tintClasses } from '@/theme/tone-classes';

import { countUncertainItems, type Tab, TONE_BY_CATEGORY } from '../rules/own-checklist';

interface TabStripProps {
  tabs: readonly Tab[];
  selectedTabId: string;
  showsUncertainCounts: boolean;
  onSelect: (tabId: string) => void;
}

export function TabStrip({
  tabs,
  selectedTabId,
  showsUncertainCounts,
  onSelect,
}: TabStripProps): ReactElement {
  return (
    <View role="tablist" className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1, gap: 6, paddingHorizontal: 16 }}
      >
        {tabs.map((tab) => {
          const tone = TONE_BY_CATEGORY[tab.category];
          const isSelected = tab.id === selectedTabId;
          const textProps = {
            variant: 'caption',
            weight: 'black',
            tone,
            onFill: isSelected ? tone : undefined,
          } as const;
          return (
            <Pressable
              key={tab.id}
              role="tab"
              aria-selected={isSelected}
              className={cx(
                'min-h-11 grow flex-row items-center gap-1 justify-center rounded-button px-3 active:opacity-60',
                isSelected ? fillClasses[tone] : tintClasses[tone],
              )}
              onPress={() => onSelect(tab.id)}
            >
              <Text {...textProps} numberOfLines={1} className="max-w-56">
                {tab.name}
              </Text>
              {showsUncertainCounts && (
                <Text {...textProps}>{`(${countUncertainItems([tab])})`}</Text>
              )}
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
