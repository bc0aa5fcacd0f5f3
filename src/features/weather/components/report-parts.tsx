import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

export function RawText({ text }: { text: string }): ReactElement {
  return (
    <View className="rounded-xl bg-neutral-tint px-3 py-2">
      <Text variant="caption" weight="bold" tabular selectable>
        {text}
      </Text>
    </View>
  );
}

export function ReportRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <Text variant="caption" weight="bold" tone="muted" className="w-2/5">
        {label}
      </Text>
      <Text variant="caption" weight="extrabold" className="flex-1">
        {value}
      </Text>
    </View>
  );
}
