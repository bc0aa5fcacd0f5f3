import { interpolateTable } from './interpolation';

export interface LoadItem {
  weightLb: number;
  armIn: number;
}

export interface Balance {
  weightLb: number;
  momentLbIn: number;
  cgIn: number;
}

/** The CG limits at one weight. An envelope is a list of these from lightest to heaviest. */
export interface CgLimits {
  weightLb: number;
  forwardIn: number;
  aftIn: number;
}

export type EnvelopeStatus = 'within' | 'overweight' | 'forward' | 'aft';

/** The total weight of `items` must be above zero. */
export function computeWeightAndBalance(items: readonly LoadItem[]): Balance {
  const weightLb = items.reduce((sum, item) => sum + item.weightLb, 0);
  const momentLbIn = items.reduce((sum, item) => sum + item.weightLb * item.armIn, 0);
  return { weightLb, momentLbIn, cgIn: momentLbIn / weightLb };
}

/** Below the envelope's lightest weight, the limits at that weight apply. */
export function checkEnvelope(
  envelope: readonly CgLimits[],
  balance: Pick<Balance, 'weightLb' | 'cgIn'>,
): EnvelopeStatus {
  const lightestLb = Math.min(...envelope.map((limits) => limits.weightLb));
  const getLimitIn = (side: 'forwardIn' | 'aftIn'): number | undefined =>
    interpolateTable(
      envelope.map((limits) => [limits.weightLb, limits[side]] as const),
      Math.max(balance.weightLb, lightestLb),
    );
  const forwardIn = getLimitIn('forwardIn');
  const aftIn = getLimitIn('aftIn');
  if (forwardIn === undefined || aftIn === undefined) return 'overweight';
  if (balance.cgIn < forwardIn) return 'forward';
  return balance.cgIn > aftIn ? 'aft' : 'within';
}

/** `distanceIn` and the result are positive aft. */
export function computeCgShiftIn(input: {
  shiftedWeightLb: number;
  distanceIn: number;
  totalWeightLb: number;
}): number {
  return (input.shiftedWeightLb * input.distanceIn) / input.totalWeightLb;
}

export function computeWeightToShiftLb(input: {
  cgShiftIn: number;
  distanceIn: number;
  totalWeightLb: number;
}): number {
  return Math.abs((input.totalWeightLb * input.cgShiftIn) / input.distanceIn);
}
