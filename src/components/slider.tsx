import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/theme-provider';

import { useAnimatedNumber } from './animated-number';

const THUMB_SIZE = 28;
const ACCESSIBILITY_STEP_COUNT = 20;

interface SliderProps {
  /** Accessibility label. */
  label: string;
  /** A shared value is written on the UI thread; a number is updated through `onChange`. */
  value: number | SharedValue<number>;
  min?: number;
  max?: number;
  step?: number;
  tone?: Tone;
  onChange?: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
}

export function Slider({
  label,
  value,
  min = 0,
  max = 1,
  step,
  tone = 'primary',
  onChange,
  onSlidingStart,
  onSlidingComplete,
}: SliderProps): ReactElement {
  const colors = useThemeColors();
  const currentValue = useAnimatedNumber(value);
  const travelWidth = useSharedValue(0);
  const range = max - min || 1;
  const accessibilityStep = step ?? range / ACCESSIBILITY_STEP_COUNT;

  // Screen readers need a React value; it is coarse so that playback causes few renders.
  const [announcedPercent, setAnnouncedPercent] = useState(0);
  useAnimatedReaction(
    () => Math.round(((currentValue.get() - min) / range) * ACCESSIBILITY_STEP_COUNT),
    (stepIndex, previousIndex) => {
      if (stepIndex !== previousIndex)
        scheduleOnRN(setAnnouncedPercent, (stepIndex * 100) / ACCESSIBILITY_STEP_COUNT);
    },
  );

  function updateValue(rawValue: number): number {
    'worklet';
    const snappedValue = step ? min + Math.round((rawValue - min) / step) * step : rawValue;
    const nextValue = Math.min(max, Math.max(min, Number(snappedValue.toFixed(6))));
    if (onChange && nextValue !== currentValue.get()) scheduleOnRN(onChange, nextValue);
    if (typeof value !== 'number') value.set(nextValue);
    return nextValue;
  }

  function moveThumb(touchX: number): number {
    'worklet';
    return updateValue(min + ((touchX - THUMB_SIZE / 2) / Math.max(1, travelWidth.get())) * range);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onStart(() => {
      if (onSlidingStart) scheduleOnRN(onSlidingStart);
    })
    .onUpdate((event) => moveThumb(event.x))
    .onEnd((event) => {
      const finalValue = moveThumb(event.x);
      if (onSlidingComplete) scheduleOnRN(onSlidingComplete, finalValue);
    });
  const tap = Gesture.Tap().onEnd((event) => {
    if (onSlidingStart) scheduleOnRN(onSlidingStart);
    const finalValue = moveThumb(event.x);
    if (onSlidingComplete) scheduleOnRN(onSlidingComplete, finalValue);
  });

  const offsetStyle = useAnimatedStyle(() => {
    const fraction = Math.min(1, Math.max(0, (currentValue.get() - min) / range));
    return { transform: [{ translateX: fraction * travelWidth.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        // iOS does not map role="slider" to the adjustable trait, which VoiceOver needs to change it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        aria-valuetext={typeof value === 'number' ? String(value) : undefined}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSlidingStart?.();
          const finalValue = updateValue(currentValue.get() + direction * accessibilityStep);
          onSlidingComplete?.(finalValue);
        }}
        onLayout={({ nativeEvent }) => travelWidth.set(nativeEvent.layout.width - THUMB_SIZE)}
        collapsable={false}
        style={{ height: 44, justifyContent: 'center' }}
      >
        <View className="pointer-events-none h-2.5 overflow-hidden rounded-full bg-track">
          <Animated.View
            style={[
              {
                height: '100%',
                left: '-100%',
                width: '100%',
                marginLeft: THUMB_SIZE / 2,
                backgroundColor: colors[tone].fill,
              },
              offsetStyle,
            ]}
          />
        </View>
        <Animated.View
          style={[
            {
              position: 'absolute',
              pointerEvents: 'none',
              width: THUMB_SIZE,
              height: THUMB_SIZE,
              borderRadius: THUMB_SIZE / 2,
              borderWidth: 5,
              borderColor: colors[tone].fill,
              backgroundColor: colors.primary.onFill,
            },
            offsetStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}
