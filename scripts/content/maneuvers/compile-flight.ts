import { interpolateLinear } from '@/aviation';
import {
  type Flight,
  type FlightAnimation,
  type FlightFrames,
  type FlightQuantity,
  flightQuantitySchema,
} from '@/content/flight-schema';

import { createInitialState, type FlightState, simulateLeg } from './simulate-flight';

const FRAME_COUNT = 301;
/** Odd length, sum of 1. It rounds each keyframe's corner, which also rolls into and out of turns. */
const SMOOTHING_WEIGHTS = [1, 2, 3, 4, 3, 2, 1].map((weight) => weight / 16);
/** The aloft view stretches the height, so its corners need more rounding. */
const ALOFT_ALTITUDE_PASS_COUNT = 8;

function createFrames(getValues: (quantity: FlightQuantity) => number[]): FlightFrames {
  const entries = flightQuantitySchema.options.map((quantity) => [quantity, getValues(quantity)]);
  return Object.fromEntries(entries) as FlightFrames;
}

function sampleStates(states: FlightState[], quantity: FlightQuantity, timeSec: number): number {
  const previous = states.findLast((state) => state.timeSec <= timeSec);
  if (!previous) throw new Error(`timeSec ${timeSec} is before the first state`);
  const next = states.find((state) => state.timeSec > timeSec);
  if (!next) return previous[quantity];
  const fraction = (timeSec - previous.timeSec) / (next.timeSec - previous.timeSec);
  return interpolateLinear(previous[quantity], next[quantity], fraction);
}

function smoothValues(values: number[], passCount: number): number[] {
  if (passCount === 0) return values;
  const radius = (SMOOTHING_WEIGHTS.length - 1) / 2;
  const smoothedValues = values.map((value, index) =>
    SMOOTHING_WEIGHTS.reduce(
      (sum, weight, offset) => sum + weight * (values[index + offset - radius] ?? value),
      0,
    ),
  );
  return smoothValues(smoothedValues, passCount - 1);
}

/** Flies the keyframes and samples the result at equal steps of time. */
export function compileFlight(flight: Flight): FlightAnimation {
  let state = createInitialState(flight);
  const states = [state];
  const keyframeTimes: [id: string, timeSec: number][] = [];
  const timedPhases = flight.phases.map(({ keyframes, ...phase }) => {
    const startTimeSec = state.timeSec;
    for (const keyframe of keyframes) {
      states.push(...simulateLeg({ flight, initialState: state, keyframe }));
      state = states.at(-1) ?? state;
      if (keyframe.id) keyframeTimes.push([keyframe.id, state.timeSec]);
    }
    return { ...phase, startTimeSec };
  });

  const durationSec = state.timeSec;
  const { aircraft, scene, wind, previewProgress } = flight;
  return {
    aircraft,
    scene,
    wind,
    previewProgress,
    durationSec,
    frames: createFrames((quantity) => {
      const values = Array.from({ length: FRAME_COUNT }, (_, frameIndex) =>
        sampleStates(states, quantity, (durationSec * frameIndex) / (FRAME_COUNT - 1)),
      );
      const isAloftAltitude = quantity === 'altitudeFt' && scene.view === 'aloft';
      const passCount = isAloftAltitude ? ALOFT_ALTITUDE_PASS_COUNT : 1;
      return smoothValues(values, passCount).map((value) => Number(value.toFixed(2)));
    }),
    phases: timedPhases.map(({ startTimeSec, ...phase }) => ({
      ...phase,
      startProgress: startTimeSec / durationSec,
    })),
    progressByKeyframeId: {
      start: 0,
      ...Object.fromEntries(keyframeTimes.map(([id, timeSec]) => [id, timeSec / durationSec])),
      end: 1,
    },
  };
}

/** Keeps every `frameStep`th frame. */
export function downsampleAnimation(
  animation: FlightAnimation,
  frameStep: number,
): FlightAnimation {
  return {
    ...animation,
    frames: createFrames((quantity) =>
      animation.frames[quantity].filter((_, index) => index % frameStep === 0),
    ),
  };
}

export function getKeyframeProgress(animation: FlightAnimation, keyframeId: string): number {
  const progress = animation.progressByKeyframeId[keyframeId];
  if (progress === undefined) throw new Error(`no keyframe has the id "${keyframeId}"`);
  return progress;
}
