import type { Range } from '@/content/aircraft-schema';

// The functions marked 'worklet' run on the UI thread, once per frame.

/**
 * A first-order lag towards an equilibrium that the control and the gusts move. It trains the
 * division of attention and does not predict any aircraft's performance.
 */
export interface FlightModel {
  /** The equilibrium in calm air with the control at `balancedInput`. */
  referenceValue: number;
  balancedInput: number;
  /** How far the equilibrium falls per unit of input. */
  authority: number;
  gustAmplitude: number;
  lagSec: number;
  gustPhase: number;
  maxValue: number;
}

export const AUTOROTATION_COLLECTIVE = -0.35;
export const CRUISE_COLLECTIVE = 0.35;

const MAX_VALUE_RATIO = 1.25;

export function computeCenter([minimum, maximum]: Range): number {
  return (minimum + maximum) / 2;
}

/** The airplane is still trimmed for cruise, so it accelerates unless the pilot holds back pressure. */
export function createAirspeedModel(initialBand: Range, gustPhase: number): FlightModel {
  const bandWidth = initialBand[1] - initialBand[0];
  return {
    referenceValue: computeCenter(initialBand),
    balancedInput: 0.35,
    authority: 24 + bandWidth * 1.4,
    gustAmplitude: 4,
    lagSec: 3,
    gustPhase,
    maxValue: Infinity,
  };
}

/** The collective stays where it is left, so the gusts alone must exceed `targetBand`. */
export function createRotorModel(
  initialBand: Range,
  targetBand: Range,
  gustPhase: number,
): FlightModel {
  const bandWidth = targetBand[1] - targetBand[0];
  const referenceValue = computeCenter(initialBand);
  return {
    referenceValue,
    balancedInput: AUTOROTATION_COLLECTIVE,
    authority: bandWidth * 2.25,
    gustAmplitude: bandWidth * 0.95,
    lagSec: 2.2,
    gustPhase,
    maxValue: referenceValue * MAX_VALUE_RATIO,
  };
}

/** Settles at `value` whatever the pilot does: a governed rotor, or an airplane on the ground. */
export function createSteadyModel(value: number, gustPhase: number): FlightModel {
  return {
    referenceValue: value,
    balancedInput: 0,
    authority: 0,
    gustAmplitude: 0,
    lagSec: 4,
    gustPhase,
    maxValue: Infinity,
  };
}

/** From -1 to 1: a slow swell and a faster chop. */
export function computeGust(elapsedSec: number, gustPhase: number): number {
  'worklet';
  return (
    0.8 * Math.sin(elapsedSec * 0.26 + gustPhase) + 0.2 * Math.sin(elapsedSec * 1.3 + gustPhase * 2)
  );
}

/**
 * Returns the airspeed or rotor speed after `deltaSec`. `input` runs from -1 (yoke forward,
 * collective down) to 1 (yoke back, collective up).
 */
export function advanceValue(
  model: FlightModel,
  value: number,
  input: number,
  elapsedSec: number,
  deltaSec: number,
): number {
  'worklet';
  const gust = model.gustAmplitude * computeGust(elapsedSec, model.gustPhase);
  const equilibrium = model.referenceValue + gust - model.authority * (input - model.balancedInput);
  return Math.min(
    model.maxValue,
    equilibrium + (value - equilibrium) * Math.exp(-deltaSec / model.lagSec),
  );
}
