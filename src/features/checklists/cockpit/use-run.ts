import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { Handbook } from '@/content/aircraft-schema';
import { useServices } from '@/services/services-context';
import { pickInteger } from '@/utils/random';

import { createFlightState, createFlightTask } from '../rules/flight-task';
import type { ResultMode } from '../rules/results';
import {
  applyControlInput,
  applyFlownStep,
  createRunState,
  endRun,
  isRunOver,
  type RunState,
} from '../rules/run-grading';
import type { RunPlan } from '../rules/run-plan';
import { useFlight, type Flight, type TraceSample } from './use-flight';

const READY_DELAY_MS = 1500;
const DRILL_DELAY_RANGE_MS = [2000, 5000] as const;
const DEBRIEF_DELAY_MS = 700;

export type RunMode = Exclude<ResultMode, 'recall'>;

export interface RunRecord {
  state: RunState;
  startedAt: string;
  durationSec: number;
  deviationCount: number;
  trace: readonly TraceSample[];
}

interface Run {
  state: RunState;
  flight: Flight;
  hasStarted: boolean;
  deviationCount: number;
  setControl: (control: string, position: string) => void;
  end: () => void;
}

export function useRun(
  handbook: Handbook,
  plan: RunPlan,
  mode: RunMode,
  onFinish: (record: RunRecord) => void,
): Run {
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const [startedAt] = useState(() => new Date().toISOString());
  const [gustPhase] = useState(() => Math.random() * 2 * Math.PI);
  const [state, setState] = useState(() => createRunState(plan));
  const [hasStarted, setHasStarted] = useState(false);
  const [deviationCount, setDeviationCount] = useState(0);
  const trace = useRef<TraceSample[]>([]);
  const isOver = isRunOver(state);

  const flight = useFlight({
    initialState: createFlightState(handbook, plan),
    task: useMemo(
      () => createFlightTask(handbook, plan, state.stepIndex, gustPhase),
      [handbook, plan, state.stepIndex, gustPhase],
    ),
    isActive: isFocused && hasStarted && !isOver,
    onSample: useCallback((sample: TraceSample) => trace.current.push(sample), []),
    onDeviation: useCallback(() => {
      haptics.play('error');
      setDeviationCount((count) => count + 1);
    }, [haptics]),
    onStepFlown: useCallback(
      (stepIndex: number, elapsedSec: number) =>
        setState((previous) => applyFlownStep(previous, stepIndex, elapsedSec)),
      [],
    ),
  });

  useEffect(() => {
    const delayMs =
      mode === 'drill' ? pickInteger(Math.random, ...DRILL_DELAY_RANGE_MS) : READY_DELAY_MS;
    const timer = setTimeout(() => {
      haptics.play('error');
      setHasStarted(true);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [haptics, mode]);

  useEffect(() => {
    if (state.feedback) haptics.play(state.feedback.status === 'correct' ? 'impact' : 'error');
  }, [haptics, state.feedback]);

  const reportFinish = useEffectEvent(() =>
    onFinish({
      state,
      startedAt,
      deviationCount,
      durationSec: flight.state.get().elapsedSec,
      trace: trace.current,
    }),
  );
  useEffect(() => {
    if (!isOver) return;
    const timer = setTimeout(() => reportFinish(), DEBRIEF_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOver]);

  return {
    state,
    flight,
    hasStarted,
    deviationCount,
    setControl: (control, position) => {
      const { elapsedSec } = flight.state.get();
      setState((previous) => applyControlInput(previous, { control, position, elapsedSec }));
    },
    end: () => setState(endRun),
  };
}
