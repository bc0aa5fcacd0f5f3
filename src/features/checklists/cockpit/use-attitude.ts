import {
  useDerivedValue,
  useSharedValue,
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';

import { computeGust } from '../rules/flight-model';
import type { RunPlan } from '../rules/run-plan';
import type { Flight } from './use-flight';

const START_ALTITUDES_FT = { ground: 0, hover: 5, flight: 3500 };
const GLIDE_SINK_FT_PER_SEC = 12;
const AUTOROTATION_SINK_FT_PER_SEC = 24;
const LANDING_LAG_SEC = 2;
const ATTITUDE_LAG_SEC = 0.35;

export interface Attitude {
  pitchDeg: DerivedValue<number>;
  bankDeg: DerivedValue<number>;
  altitudeFt: DerivedValue<number>;
  /** From 0 at the start to 1 on the ground. */
  descent: DerivedValue<number>;
}

/** What the horizon and the secondary gauges show. None of it is graded. */
export function useAttitude(
  { state, task, control }: Flight,
  { scene, isHelicopter }: RunPlan,
): Attitude {
  const startAltitudeFt = START_ALTITUDES_FT[scene];
  const pitchDeg = useSharedValue(0);
  const bankDeg = useSharedValue(0);
  const altitudeFt = useSharedValue(startAltitudeFt);

  useAnimatedReaction(
    () => state.get().elapsedSec,
    (elapsedSec, previousSec) => {
      if (scene === 'ground') return;
      const deltaSec = elapsedSec - (previousSec ?? elapsedSec);
      const { model, band, isLanding } = task.get();
      const gust = computeGust(elapsedSec * 3, model.gustPhase);
      const inputPitchDeg = isHelicopter
        ? control.position.get() * 3 - 1
        : control.position.get() * 14 - 6;
      const approach = Math.min(1, deltaSec / ATTITUDE_LAG_SEC);
      pitchDeg.set((pitch) => pitch + (inputPitchDeg + gust - pitch) * approach);
      bankDeg.set((bank) => bank + (control.roll.get() * 18 + gust * 3 - bank) * approach);

      const sinkFtPerSec = isHelicopter ? AUTOROTATION_SINK_FT_PER_SEC : GLIDE_SINK_FT_PER_SEC;
      if (isLanding) altitudeFt.set((altitude) => altitude * Math.exp(-deltaSec / LANDING_LAG_SEC));
      else if (band) altitudeFt.set((altitude) => Math.max(0, altitude - sinkFtPerSec * deltaSec));
    },
  );
  const descent = useDerivedValue(() =>
    scene === 'flight' ? 1 - altitudeFt.get() / startAltitudeFt : 0,
  );

  return { pitchDeg, bankDeg, altitudeFt, descent };
}
