import { cx } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/text';

export const CODE_LENGTH = 6;

// iOS offers neither paste nor autofill to a view whose opacity is under 0.02.
const HIDDEN_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Six boxes under one invisible field, so that autofill and paste fill them all. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const restingBorder = hasError ? 'border-danger' : 'border-border border-b-edge';
  return (
    <View className="w-full max-w-96 flex-row gap-2 self-center">
      {Array.from({ length: CODE_LENGTH }, (_, digitIndex) => (
        <View
          key={digitIndex}
          aria-hidden
          className={cx(
            'min-h-16 flex-1 items-center justify-center rounded-button border-2 border-b-4 bg-card',
            digitIndex === code.length ? 'border-primary' : restingBorder,
          )}
        >
          <Text variant="title" tabular>
            {code[digitIndex]}
          </Text>
        </View>
      ))}
      <TextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
