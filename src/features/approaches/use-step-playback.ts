import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { pronounceText } from '@/aviation';
import { useServices } from '@/services/services-context';

import type { Step } from './steps/wording';

const PLAYED_STEP_DURATION_MS = 6000;
const SELECTED_STEP_DURATION_MS = 1500;

/** A `selected` step is read aloud without advancing. `paused`, as while scrubbing, is silent. */
type PlaybackMode = 'selected' | 'playing' | 'paused';

export interface StepPlayback {
  stepIndex: number;
  /** Step `n` spans `n` to `n + 1`. */
  progress: SharedValue<number>;
  isPlaying: boolean;
  isNarrating: boolean;
  selectStep(stepIndex: number): void;
  togglePlaying(): void;
  toggleNarrating(): void;
  startScrubbing(): void;
  scrubTo(progress: number): void;
  finishScrubbing(progress: number): void;
}

function createNarration({ title, instruction, setup, call }: Step): string {
  return pronounceText(`${title}. ${instruction} ${setup} Say: ${call}`);
}

/** Playing moves on when both the step's animation and its narration have ended. */
export function useStepPlayback(steps: Step[]): StepPlayback {
  const { speech } = useServices();
  const isFocused = useIsFocused();
  const progress = useSharedValue(0);
  const [stepIndex, setStepIndex] = useState(0);
  const [mode, setMode] = useState<PlaybackMode>('selected');
  const [isNarrating, setIsNarrating] = useState(false);
  const lastIndex = steps.length - 1;
  const step = steps[stepIndex];

  useEffect(() => {
    if (!isFocused || !step || mode === 'paused') return;
    const narration = isNarrating ? speech.speak(createNarration(step)) : Promise.resolve();
    if (mode === 'selected') return () => speech.stop();

    let isCancelled = false;
    const duration = Math.max(0, stepIndex + 1 - progress.get()) * PLAYED_STEP_DURATION_MS;
    progress.set(withTiming(stepIndex + 1, { duration, easing: Easing.linear }));
    const timer = setTimeout(async () => {
      await narration;
      if (isCancelled) return;
      if (stepIndex < lastIndex) setStepIndex(stepIndex + 1);
      else setMode('paused');
    }, duration);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      speech.stop();
    };
  }, [isFocused, isNarrating, lastIndex, mode, progress, speech, step, stepIndex]);

  function selectStep(nextIndex: number): void {
    setMode('selected');
    setStepIndex(nextIndex);
    progress.set(nextIndex);
    progress.set(withTiming(nextIndex + 1, { duration: SELECTED_STEP_DURATION_MS }));
  }

  function scrubTo(nextProgress: number): void {
    setStepIndex(Math.min(lastIndex, Math.floor(nextProgress)));
  }

  return {
    stepIndex,
    progress,
    isPlaying: mode === 'playing',
    isNarrating,
    selectStep,
    scrubTo,
    togglePlaying() {
      cancelAnimation(progress);
      if (progress.get() >= steps.length) {
        progress.set(0);
        setStepIndex(0);
      }
      setMode(mode === 'playing' ? 'paused' : 'playing');
    },
    toggleNarrating() {
      setIsNarrating(!isNarrating);
      if (mode === 'paused') setMode('selected');
    },
    startScrubbing: () => setMode('paused'),
    finishScrubbing(nextProgress) {
      scrubTo(nextProgress);
      setMode('selected');
    },
  };
}
