import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import type { CitedText } from '@/content/maneuver-schema';

import { SourceLinks } from './source-links';

interface CitedListProps {
  items: CitedText[];
  kind: 'steps' | 'errors';
}

export function CitedList({ items, kind }: CitedListProps): ReactElement {
  return (
    <>
      <Card className="gap-3">
        {items.map(({ text }, index) => (
          <View key={text} className="flex-row gap-3">
            {kind === 'steps' ? (
              <View className="min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-primary">
                <Text variant="caption" weight="extrabold" onFill="primary">
                  {index + 1}
                </Text>
              </View>
            ) : (
              <View className="h-7 w-7 items-center justify-center rounded-full bg-danger-tint">
                <Icon icon={X} size={16} tone="danger" />
              </View>
            )}
            <Text className="flex-1 pt-0.5">{text}</Text>
          </View>
        ))}
      </Card>
      <SourceLinks citations={items.map(({ source }) => source)} />
    </>
  );
}
