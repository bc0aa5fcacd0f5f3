import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { Text } from '@/components/text';

interface AnswerButtonsProps<Value> {
  options: { value: Value; label: string }[];
  onAnswer: (value: Value) => void;
}

/** Short answers side by side, so that the map and instrument stay in view. */
export function AnswerButtons<Value>({
  options,
  onAnswer,
}: AnswerButtonsProps<Value>): ReactElement {
  return (
    <View className="flex-row gap-2">
      {options.map(({ value, label }) => (
        <PressableCard
          key={label}
          label={label}
          tone="primary"
          filled
          padding="compact"
          className="grow"
          contentClassName="items-center"
          onPress={() => onAnswer(value)}
        >
          <Text variant="strong" weight="black" onFill="primary">
            {label}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}
