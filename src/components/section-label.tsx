import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';

interface SectionLabelProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View className="mt-2 flex-row items-center gap-3">
      <Text role="heading" variant="label" tone="muted" className="flex-1">
        {title}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={action.onPress}
          className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="caption" weight="extrabold" tone="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
