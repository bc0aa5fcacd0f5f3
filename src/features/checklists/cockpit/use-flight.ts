import { useCallback, useEffect, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Range } from '@/content/aircraft-schema';

import { advanceFlight, type FlightState, type FlightTask } from '../rules/flight-task';

/** A longer gap between frames means that the app was paused, and the flight with it. */
const MAX_FRAME_SEC = 0.25;
const SAMPLES_PER_SEC = 5;

export interface TraceSample {
  elapsedSec: number;
  value: number;
  band: Range;
}

interface FlightControl {
  /** From -1 (yoke forward, collective down) to 1. */
  position: SharedValue<number>;
  /** From -1 (left) to 1. It only banks the view. */
  roll: SharedValue<number>;
  isHeld: SharedValue<boolean>;
}

export interface Flight {
  state: SharedValue<FlightState>;
  task: SharedValue<FlightTask>;
  control: FlightControl;
}

interface FlightOptions {
  initialState: FlightState;
  task: FlightTask;
  isActive: boolean;
  /** The three callbacks must keep their identity between renders. */
  onSample: (sample: TraceSample) => void;
  onDeviation: () => void;
  onStepFlown: (stepIndex: number, elapsedSec: number) => void;
}

/** Runs the flight on the UI thread. React hears only of samples, deviations and flown steps. */
export function useFlight({
  initialState,
  task: currentTask,
  isActive,
  onSample,
  onDeviation,
  onStepFlown,
}: FlightOptions): Flight {
  const state = useSharedValue(initialState);
  const task = useSharedValue(currentTask);
  const position = useSharedValue(initialState.inputAtStepStart);
  const roll = useSharedValue(0);
  const isHeld = useSharedValue(false);
  const [flight] = useState({ state, task, control: { position, roll, isHeld } });

  useEffect(() => task.set(currentTask), [task, currentTask]);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const deltaSec = Math.min((timeSincePreviousFrame ?? 0) / 1000, MAX_FRAME_SEC);
      const previous = state.get();
      const next = advanceFlight(
        previous,
        task.get(),
        { position: position.get(), isHeld: isHeld.get() },
        deltaSec,
      );
      state.set(next);

      const { band } = task.get();
      const isSampleDue =
        Math.ceil(next.elapsedSec * SAMPLES_PER_SEC) >
        Math.ceil(previous.elapsedSec * SAMPLES_PER_SEC);
      if (band && isSampleDue)
        scheduleOnRN(onSample, { elapsedSec: next.elapsedSec, value: next.value, band });
      if (next.monitor.deviationCount > previous.monitor.deviationCount) scheduleOnRN(onDeviation);
      if (next.isStepFlown && !previous.isStepFlown)
        scheduleOnRN(onStepFlown, next.stepIndex, next.elapsedSec);
    },
    [state, task, position, isHeld, onSample, onDeviation, onStepFlown],
  );

  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return flight;
}
