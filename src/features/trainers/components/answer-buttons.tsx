import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/card';
import { PanelText } from '@/components/panel-text';
import { useThemeColors } from '@/theme/theme-provider';

interface AnswerButtonsProps<Value> {
  options: { value: Value; label: string }[];
  onAnswer: (value: Value) => void;
}

/** Short answers side by side, so that the map and instrument stay in view. */
export function AnswerButtons<Value>({
  options,
  onAnswer,
}: AnswerButtonsProps<Value>): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row gap-2">
      {options.map(({ value, label }) => (
        <PressableCard
          key={label}
          label={label}
          tone="primary"
          filled
          padding="compact"
          className="flex-1"
          contentClassName="items-center"
          onPress={() => onAnswer(value)}
        >
          <PanelText adjustsFontSizeToFit size={16} weight="black" color={colors.primary.onFill}>
            {label}
          </PanelText>
        </PressableCard>
      ))}
    </View>
  );
}
