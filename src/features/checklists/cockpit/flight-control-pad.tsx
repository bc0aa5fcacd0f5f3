import { useMemo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { DeferredContent } from '@/components/deferred-content';
import type { Handbook } from '@/content/aircraft-schema';
import { slideSpring } from '@/theme/motion';

import { CollectiveArtwork, StickArtwork, YokeArtwork } from './flight-control-artwork';
import type { Flight } from './use-flight';

/** The drag, in points, from the centre to either stop. */
const FULL_TRAVEL = 80;
const ACCESSIBILITY_STEP = 0.15;

const CONTROL_TYPES = {
  yoke: { label: 'Yoke', Artwork: YokeArtwork },
  stick: { label: 'Stick', Artwork: StickArtwork },
  collective: { label: 'Collective', Artwork: CollectiveArtwork },
};

interface FlightControlPadProps {
  type: Handbook['flightControl'];
  flight: Flight;
  isHighlighted: boolean;
}

/** A yoke or stick is pulled by dragging down and springs back; a collective stays where it is left. */
export function FlightControlPad({
  type,
  flight: { state, control },
  isHighlighted,
}: FlightControlPadProps): ReactElement {
  const { position, roll, isHeld } = control;
  const { label, Artwork } = CONTROL_TYPES[type];
  const isCollective = type === 'collective';

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onBegin(() => isHeld.set(true))
        .onChange(({ changeX, changeY }) => {
          // Lowering the collective before the failure would do the first step in advance.
          if (isCollective && state.get().elapsedSec === 0) return;
          position.set(
            clamp(position.get() + (isCollective ? -changeY : changeY) / FULL_TRAVEL, -1, 1),
          );
          if (!isCollective) roll.set(clamp(roll.get() + changeX / FULL_TRAVEL, -1, 1));
        })
        .onFinalize(() => {
          isHeld.set(false);
          if (isCollective) return;
          position.set(withSpring(0, slideSpring));
          roll.set(withSpring(0, slideSpring));
        }),
    [isCollective, isHeld, position, roll, state],
  );

  const artworkStyle = useAnimatedStyle(() => {
    const offset = position.get();
    if (isCollective)
      return {
        transform: [{ translateY: offset * -18 }, { rotate: `${offset * 13}deg` }, { scale: 1 }],
      };
    return {
      transform: [
        { translateY: offset * 16 },
        { rotate: `${roll.get() * 28}deg` },
        { scale: 1 + offset * 0.14 },
      ],
    };
  });

  // A screen reader cannot keep a finger down, so its adjustments count as a hand on the control.
  const adjustPosition = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const change =
      nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    isHeld.set(true);
    position.set(clamp(position.get() + change, -1, 1));
  };

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustPosition}
        style={{ flex: 1, alignSelf: 'stretch' }}
      >
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, artworkStyle]}>
          <DeferredContent>
            <Artwork isHighlighted={isHighlighted} />
          </DeferredContent>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
