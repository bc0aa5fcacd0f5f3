import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsAfterFirstRender } from '@/components/deferred-content';
import { illustrationColors as colors } from '@/theme/illustration-colors';

const MAX_TAP_DURATION_MS = 2000;

interface CockpitButtonProps {
  label: string;
  /** Guided mode's marker for what comes next. */
  isHighlighted?: boolean;
  disabled?: boolean;
  style?: ViewStyle;
  onPress: () => void;
  children: ReactNode;
}

/**
 * A tap gesture rather than a Pressable, because an active pan on the flight control cancels a
 * Pressable's touches and the pilot must be able to use both hands.
 */
function GestureButton({
  label,
  isHighlighted,
  disabled = false,
  style,
  onPress,
  children,
}: CockpitButtonProps): ReactElement {
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.6 : 1 }));
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(() => isPressed.set(true))
    .onEnd((_, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onPress);
    })
    .onFinalize(() => isPressed.set(false));

  return (
    <GestureDetector gesture={tap}>
      <Animated.View
        accessible
        role="button"
        aria-label={isHighlighted ? `${label}, next` : label}
        aria-disabled={disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={disabled ? undefined : onPress}
        style={[
          styles.button,
          isHighlighted && { borderColor: colors.highlight },
          style,
          pressedStyle,
        ]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

/** Attaches its gesture after the first frame, since a cockpit mounts a dozen of these at once. */
export function CockpitButton(props: CockpitButtonProps): ReactElement {
  if (useIsAfterFirstRender()) return <GestureButton {...props} />;
  return <View style={[styles.button, props.style]}>{props.children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
