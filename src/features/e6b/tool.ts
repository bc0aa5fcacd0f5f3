import type { CgLimits, LoadItem, Wind } from '@/aviation';
import type { ColorIconName } from '@/components/color-icon';
import type { Tone } from '@/theme/colors';

export interface InputSpec {
  label: string;
  unit: string;
  min: number;
  max: number;
  initialText: string;
  /** Also accepts hours and minutes, as "1:30". The value is in minutes. */
  isDuration?: boolean;
  /** Makes the input a choice. The value is the index of the chosen option. */
  options?: readonly string[];
}

export interface WorkingStep {
  formula: string;
  /** The formula with the numbers in it, and its result. */
  working: string;
}

interface ToolResult {
  label: string;
  value: string;
  tone?: Tone;
}

interface AltitudeLevel {
  label: string;
  altitudeFt: number;
  symbol?: 'aircraft' | 'cloud';
}

export type Diagram =
  | { kind: 'windTriangle'; headingDeg: number; airspeedKt: number; wind: Wind }
  | { kind: 'runway'; runwayHeadingDeg: number; wind: Wind }
  | { kind: 'altitudes'; ground: AltitudeLevel; levels: AltitudeLevel[] }
  | { kind: 'slope'; isClimb: boolean; riseLabel: string; runLabel: string; slopeLabel: string }
  | { kind: 'bars'; bars: { label: string; value: number; text: string }[] }
  | { kind: 'envelope'; envelope: readonly CgLimits[]; point?: LoadItem; isWithin?: boolean }
  | { kind: 'weightShift'; isAft: boolean; loadLabel: string; cgLabel: string }
  | { kind: 'offCourse'; offCourseNm: number; flownNm: number; remainingNm: number }
  | { kind: 'bank'; bankDeg: number };

export interface Solution {
  results: ToolResult[];
  steps: WorkingStep[];
  diagram?: Diagram;
}

/** Why there is no solution, in the user's words. */
export interface CalculationError {
  errorMessage: string;
}

export interface Calculator<Key extends string = string> {
  /** Names the calculator among those of its tool. */
  label?: string;
  note?: string;
  inputs: Record<Key, InputSpec>;
  /** Shown while there is no solution. */
  emptyDiagram?: Diagram;
  solve(values: Record<Key, number>): Solution | CalculationError;
}

export interface Tool {
  id: string;
  title: string;
  icon: ColorIconName;
  calculators: [Calculator, ...Calculator[]];
}

/** Infers the keys of `solve`'s values from `inputs`. */
export function defineCalculator<Key extends string>(calculator: Calculator<Key>): Calculator {
  return calculator;
}
