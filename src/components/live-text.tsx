import type { ReactElement } from 'react';
import { TextInput, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

import { illustrationColors } from '@/theme/illustration-colors';
import { fontFamilies } from '@/theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  label: string;
  text: DerivedValue<string>;
  style: TextStyle;
}

/** Text that changes on the UI thread. Only a TextInput exposes its text as an animatable prop. */
export function LiveText({ label, text, style }: LiveTextProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      aria-label={label}
      readOnly
      pointerEvents="none"
      maxFontSizeMultiplier={1.15}
      animatedProps={animatedProps}
      style={[
        {
          padding: 0,
          color: illustrationColors.white,
          fontFamily: fontFamilies.extrabold,
          fontVariant: ['tabular-nums'],
        },
        style,
      ]}
    />
  );
}
