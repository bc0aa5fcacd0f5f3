import type { EntryFields } from './types';

// The label of each field, as the form, the totals and the exports show it.

export const HOUR_LABELS = {
  hours: 'Total time',
  picHours: 'PIC',
  dualHours: 'Dual received',
  soloHours: 'Solo',
  crossCountryHours: 'Cross-country',
  nightHours: 'Night',
  actualInstrumentHours: 'Actual instrument',
  simulatedInstrumentHours: 'Simulated instrument',
  sicHours: 'SIC',
  simulatorHours: 'Simulator',
  groundHours: 'Ground training',
} satisfies Partial<Record<keyof EntryFields, string>>;

export const COUNT_LABELS = {
  dayTakeoffs: 'Day takeoffs',
  dayLandings: 'Day landings',
  dayFullStopLandings: 'Day full-stop landings',
  nightTakeoffs: 'Night takeoffs',
  nightLandings: 'Night landings',
  nightFullStopLandings: 'Night full-stop landings',
  approaches: 'Approaches',
} satisfies Partial<Record<keyof EntryFields, string>>;

export const FLAG_LABELS = {
  holds: 'Holds',
  tracking: 'Intercepting and tracking',
  isFlightReview: 'Flight review',
  isCheckride: 'Checkride',
  isIpc: 'IPC',
  isSfar73Endorsement: 'SFAR 73 endorsement',
  isBroughtForward: 'Brought forward',
} satisfies Partial<Record<keyof EntryFields, string>>;

export const TEXT_LABELS = {
  route: 'Route',
  approachDetails: 'Approach details',
  instructorName: 'Instructor',
  safetyPilot: 'Safety pilot',
  remarks: 'Remarks',
} satisfies Partial<Record<keyof EntryFields, string>>;

export const ENTRY_LABELS = { ...HOUR_LABELS, ...COUNT_LABELS, ...FLAG_LABELS, ...TEXT_LABELS };

export type HourField = keyof typeof HOUR_LABELS;
export type CountField = keyof typeof COUNT_LABELS;
export type FlagField = keyof typeof FLAG_LABELS;
export type TextField = keyof typeof TEXT_LABELS;
export type LabelledField = keyof typeof ENTRY_LABELS;

export const HOUR_FIELDS = Object.keys(HOUR_LABELS) as HourField[];
export const COUNT_FIELDS = Object.keys(COUNT_LABELS) as CountField[];
export const FLAG_FIELDS = Object.keys(FLAG_LABELS) as FlagField[];
export const TEXT_FIELDS = Object.keys(TEXT_LABELS) as TextField[];
export const LABELLED_FIELDS = Object.keys(ENTRY_LABELS) as LabelledField[];

/** The limits of `LogEntry` in server/openapi.yaml. */
export const TEXT_LENGTH_LIMITS: Record<TextField, number> = {
  route: 200,
  approachDetails: 500,
  instructorName: 100,
  safetyPilot: 100,
  remarks: 2000,
};

export function countTakeoffs(entry: EntryFields): number {
  return (entry.dayTakeoffs ?? 0) + (entry.nightTakeoffs ?? 0);
}

export function countLandings(entry: EntryFields): number {
  return (entry.dayLandings ?? 0) + (entry.nightLandings ?? 0);
}

export function getInstrumentHours(entry: EntryFields): number {
  return (entry.actualInstrumentHours ?? 0) + (entry.simulatedInstrumentHours ?? 0);
}

/** "kpao-ktcy, kpao" becomes "KPAO KTCY KPAO". */
export function normalizeRoute(route: string): string {
  return route
    .toUpperCase()
    .split(/[\s,>→-]+/)
    .filter(Boolean)
    .join(' ');
}
