import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseNumber } from '@/utils/parse-number';

import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Undefined when the input is empty, NaN when its text is not a number. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
  integer?: boolean;
  /** Uses a keyboard that has a minus sign. */
  signed?: boolean;
}

export function NumberField({
  value,
  onChange,
  integer = false,
  signed = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // The typed text is kept while it parses to `value`, so partial input such as "1." survives.
  const text = Object.is(parseNumber(typedText), value) ? typedText : String(value ?? '');
  const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  const unsignedKeyboard = integer ? 'number-pad' : 'decimal-pad';

  return (
    <TextField
      keyboardType={signed ? signedKeyboard : unsignedKeyboard}
      returnKeyType="done"
      selectTextOnFocus
      value={text}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(parseNumber(nextText));
      }}
      {...fieldProps}
    />
  );
}
