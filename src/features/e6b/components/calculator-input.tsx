import type { ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { SegmentedControl } from '@/components/segmented-control';
import { TextField } from '@/components/text-field';

import type { InputSpec } from '../tool';

const MAX_TEXT_LENGTH = 12;

interface CalculatorInputProps {
  input: InputSpec;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** A decimal pad has neither a minus sign nor a colon. */
function getKeyboardType({ min, isDuration }: InputSpec): KeyboardTypeOptions {
  if (min >= 0 && !isDuration) return 'decimal-pad';
  if (Platform.OS === 'ios') return 'numbers-and-punctuation';
  return isDuration ? 'visible-password' : 'numeric';
}

export function CalculatorInput({
  input,
  text,
  error,
  onChange,
}: CalculatorInputProps): ReactElement {
  if (input.options) {
    const options = input.options.map((label, index) => ({ label, value: String(index) }));
    return (
      <SegmentedControl
        label={input.label}
        options={options}
        value={text}
        onChange={onChange}
        className="w-full"
      />
    );
  }
  return (
    <TextField
      label={input.label}
      suffix={input.isDuration && text.includes(':') ? 'h:min' : input.unit}
      value={text}
      error={error}
      maxLength={MAX_TEXT_LENGTH}
      keyboardType={getKeyboardType(input)}
      returnKeyType="done"
      autoCorrect={false}
      selectTextOnFocus
      className="grow basis-2/5"
      onChangeText={onChange}
    />
  );
}
