import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/theme-provider';
import { fontFamilies, MAX_FONT_SCALE } from '@/theme/typography';

import { FieldFrame, getInputBoxClasses, type FieldFrameProps } from './field-frame';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  icon?: IconSource;
  /** A unit shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  suffix,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? 'focused' : 'idle';

  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      className={className}
    >
      <View className={getInputBoxClasses({ state: error ? 'invalid' : focusState })}>
        {icon && <Icon icon={icon} size={20} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // No lineHeight: on iOS it shifts the text of a single-line input downwards.
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: inputProps.multiline ? 96 : 48,
            paddingHorizontal: 0,
            paddingVertical: 12,
            outlineWidth: 0,
            outlineStyle: 'solid',
            color: colors.foreground,
            fontFamily: fontFamilies.bold,
            fontSize: 16,
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? (
          <Text variant="caption" weight="bold" tone="muted">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}
