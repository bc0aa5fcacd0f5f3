import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsAfterFirstRender } from '@/components/deferred-content';
import type { FlightAnimation } from '@/content/flight-schema';

/** A longer flight is sped up to fit. */
const MAX_PLAYBACK_SEC = 36;
const NEXT_SPEEDS = { 0.5: 1, 1: 2, 2: 0.5 } as const;

export interface Playback {
  /** From 0 to 1. */
  progress: SharedValue<number>;
  phaseIndex: number;
  isPlaying: boolean;
  speed: keyof typeof NEXT_SPEEDS;
  togglePlaying: () => void;
  pause: () => void;
  cycleSpeed: () => void;
  seekToPhase: (phaseIndex: number) => void;
}

export function usePlayback({ durationSec, phases }: FlightAnimation): Playback {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  // The stage and the instruments mount after the first frame.
  const isDrawn = useIsAfterFirstRender();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [speed, setSpeed] = useState<Playback['speed']>(1);
  const [phaseIndex, setPhaseIndex] = useState(0);
  const durationMs = (Math.min(durationSec, MAX_PLAYBACK_SEC) * 1000) / speed;

  useEffect(() => {
    if (!isPlaying || !isFocused || !isDrawn) return undefined;
    const startProgress = progress.get() < 1 ? progress.get() : 0;
    const timing = {
      duration: (1 - startProgress) * durationMs,
      easing: Easing.linear,
      // With reduced motion the flight starts paused, and Play must still work.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(startProgress);
    progress.set(
      withTiming(1, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsPlaying, false);
      }),
    );
    return () => cancelAnimation(progress);
  }, [durationMs, isDrawn, isFocused, isPlaying, progress]);

  useAnimatedReaction(
    () => phases.filter(({ startProgress }) => startProgress <= progress.get()).length - 1,
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPhaseIndex, index);
    },
  );

  return {
    progress,
    phaseIndex,
    isPlaying,
    speed,
    togglePlaying: () => setIsPlaying(!isPlaying),
    pause: () => setIsPlaying(false),
    cycleSpeed: () => setSpeed(NEXT_SPEEDS[speed]),
    seekToPhase: (index) => {
      setIsPlaying(false);
      setPhaseIndex(index);
      progress.set(phases[index]?.startProgress ?? 0);
    },
  };
}
