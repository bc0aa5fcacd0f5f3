import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/text';

interface AnswerTableProps {
  kind: 'metar' | 'aircraft';
  /** Each "label: value" line becomes a row. */
  text: string;
}

export function AnswerTable({ kind, text }: AnswerTableProps): ReactElement {
  const lines = text.split('\n').filter((line) => line !== '');
  return (
    <View className="w-64 max-w-full gap-1.5">
      {lines.map((line, index) => {
        const [, label, value] = /^(.+?): (.+)$/.exec(line) ?? [];
        if (label === undefined) {
          const isClosingNote = index === lines.length - 1;
          return (
            <Text
              key={index}
              variant={isClosingNote ? 'caption' : 'strong'}
              tone={isClosingNote ? 'muted' : undefined}
            >
              {line}
            </Text>
          );
        }
        return kind === 'aircraft' ? (
          <View key={index} className="flex-row items-center gap-3 border-t border-border pt-1.5">
            <Text variant="caption" className="flex-1">
              {label}
            </Text>
            <Text variant="strong" tone="primary" tabular>
              {value}
            </Text>
          </View>
        ) : (
          <View key={index} className="border-t border-border pt-1.5">
            <Text variant="caption" weight="extrabold" tone="primary">
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
        );
      })}
    </View>
  );
}
