import type { InputSpec } from '../tool';

type InputFactory = (label: string, initialValue: number | string) => InputSpec;

export function defineInputKind(unit: string, min: number, max: number): InputFactory {
  return (label, initialValue) => ({ label, unit, min, max, initialText: String(initialValue) });
}

export const createDirectionInput = defineInputKind('°', 0, 360);
export const createSpeedInput = defineInputKind('kt', 1, 700);
export const createWindSpeedInput = defineInputKind('kt', 0, 250);
export const createDistanceInput = defineInputKind('NM', 0.1, 10_000);
/** The atmosphere's formulas end at the tropopause. */
export const createAltitudeInput = defineInputKind('ft', -2000, 36_000);
export const createTemperatureInput = defineInputKind('°C', -70, 60);
export const createAltimeterInput = defineInputKind('inHg', 25, 33);
export const createFuelInput = defineInputKind('gal', 0, 10_000);
export const createFuelFlowInput = defineInputKind('GPH', 0.1, 2000);
export const createLoadInput = defineInputKind('lb', 0, 50_000);
export const createTotalWeightInput = defineInputKind('lb', 100, 500_000);
export const createArmInput = defineInputKind('in', -500, 2000);

export function createDurationInput(label: string, initialText: string): InputSpec {
  return { label, unit: 'min', min: 0.1, max: 6000, initialText, isDuration: true };
}

export function createChoiceInput(label: string, options: readonly string[]): InputSpec {
  return { label, unit: '', min: 0, max: options.length - 1, initialText: '0', options };
}
