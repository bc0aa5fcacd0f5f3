import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';

import { Text, type TextProps } from '@/components/text';
import { illustrationColors as colors } from '@/theme/illustration-colors';

interface CockpitButtonProps {
  label: string;
  /** Guided mode's marker for what comes next. */
  isHighlighted?: boolean;
  disabled?: boolean;
  style?: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}

/** Gesture Handler's Pressable: on Android an active pan cancels the touches of React Native's. */
export function CockpitButton({
  label,
  isHighlighted,
  disabled,
  style,
  onPress,
  children,
}: CockpitButtonProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={isHighlighted ? `${label}, next` : label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        {
          minHeight: 44,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: 12,
          borderWidth: 2,
          opacity: pressed ? 0.6 : 1,
        },
        { borderColor: isHighlighted ? colors.highlight : 'transparent' },
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

/** One line of lettering on the panel, whose slots cannot grow with the system text size. */
export function Placard({
  color = colors.panelLabel,
  ...textProps
}: TextProps & { color?: string }): ReactElement {
  return (
    <Text
      variant="small"
      weight="extrabold"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={{ color, lineHeight: 14 }}
      {...textProps}
    />
  );
}
