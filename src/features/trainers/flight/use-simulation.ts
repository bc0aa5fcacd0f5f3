import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

const TICK_MS = 200;
const TIME_SCALES = [5, 10, 20, 2];

interface SimulationOptions<State> {
  createState(): State;
  /** Must keep its identity between renders. */
  advance(state: State, intervalSec: number): State;
  isFinished(state: State): boolean;
  startsRunning?: boolean;
}

export interface SimulationClock {
  isRunning: boolean;
  /** Simulated seconds for each real second. */
  timeScale: number;
  setIsRunning(isRunning: boolean): void;
  cycleTimeScale(): void;
}

interface Simulation<State> {
  state: State;
  updateState(update: (state: State) => State): void;
  clock: SimulationClock;
}

/** Steps pure rules five times a second. It waits while the screen or the app is out of sight. */
export function useSimulation<State>(options: SimulationOptions<State>): Simulation<State> {
  const { createState, advance, isFinished, startsRunning = false } = options;
  const isFocused = useIsFocused();
  const [state, updateState] = useState(createState);
  const [isRunning, setIsRunning] = useState(startsRunning);
  const [scaleIndex, setScaleIndex] = useState(0);
  const timeScale = TIME_SCALES[scaleIndex] ?? 1;
  const isTicking = isRunning && isFocused && !isFinished(state);

  useEffect(() => {
    if (!isTicking) return;
    const intervalSec = (timeScale * TICK_MS) / 1000;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background')
        updateState((current) => advance(current, intervalSec));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [advance, isTicking, timeScale]);

  const cycleTimeScale = (): void => setScaleIndex((scaleIndex + 1) % TIME_SCALES.length);
  return { state, updateState, clock: { isRunning, timeScale, setIsRunning, cycleTimeScale } };
}

/** Follows a simulated value on the UI thread, filling in the frames between ticks. */
export function useSmoothedValue(value: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(value, { duration: TICK_MS, easing: Easing.linear }));
}
