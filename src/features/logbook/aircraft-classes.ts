import type { CategoryClass, LogAircraft } from './types';

export const CLASS_LABELS: Record<CategoryClass, string> = {
  ASEL: 'Single-engine land',
  AMEL: 'Multiengine land',
  ASES: 'Single-engine sea',
  AMES: 'Multiengine sea',
  helicopter: 'Helicopter',
  glider: 'Glider',
};

export const CATEGORY_CLASSES = Object.keys(CLASS_LABELS) as CategoryClass[];

export type InstrumentCategory = 'airplane' | 'helicopter';
export type RobinsonModel = 'R22' | 'R44';

export function getInstrumentCategory(
  aircraft: LogAircraft | undefined,
): InstrumentCategory | undefined {
  const categoryClass = aircraft?.categoryClass;
  if (!categoryClass || categoryClass === 'glider') return undefined;
  return categoryClass === 'helicopter' ? 'helicopter' : 'airplane';
}

/** The model under SFAR 73, from a type such as "R22 Beta" or "Robinson R-44". */
export function getRobinsonModel(aircraft: LogAircraft | undefined): RobinsonModel | undefined {
  if (aircraft?.categoryClass !== 'helicopter') return undefined;
  const modelNumber = /R[- ]?(22|44)/i.exec(aircraft.type)?.[1];
  return modelNumber === undefined ? undefined : (`R${modelNumber}` as RobinsonModel);
}

/** Ignores case and punctuation, so "n-123ab" and "N123AB" are one aircraft. */
export function normalizeDesignator(designator: string): string {
  return designator.toUpperCase().replace(/[^\p{L}\d]/gu, '');
}
