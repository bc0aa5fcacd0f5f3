import { ENTRY_LABELS, type LabelledField } from '../entry-fields';

export const AIRCRAFT_HEADERS = {
  registration: 'Registration',
  type: 'Aircraft type',
  categoryClass: 'Category/Class',
  isTailwheel: 'Tailwheel',
  isSimulator: 'Is simulator',
  requiresTypeRating: 'Needs type rating',
};

/** Columns of other logbooks that are combined into an entry's fields. */
type SourceColumn =
  | 'date'
  | 'departure'
  | 'destination'
  | 'allLandings'
  | 'nightTouchAndGoes'
  | 'dayTouchAndGoes'
  | 'gearType'
  | 'equipmentType'
  | 'model';

export type Column = LabelledField | keyof typeof AIRCRAFT_HEADERS | SourceColumn;

const OWN_HEADERS: Partial<Record<Column, string>> = { ...ENTRY_LABELS, ...AIRCRAFT_HEADERS };

/** Other names of each column, in order of preference. Runup's own header always comes first. */
const HEADER_ALIASES: Record<Column, string[]> = {
  date: ['date', 'flight date', 'date of flight', 'fecha'],
  // MyFlightbook's "Aircraft ID" is an internal number, so "Tail Number" comes before it.
  registration: [
    'tail number',
    'tail',
    'tail no',
    'n number',
    'reg',
    'aircraft id',
    'aircraft ident',
    'aircraft registration',
    'ident',
    'aircraft',
  ],
  type: [
    'type code',
    'icao model',
    'type',
    'make and model',
    'make/model',
    'aircraft make and model',
  ],
  model: ['model', 'aircraft model'],
  categoryClass: ['aircraft class', 'class'],
  isTailwheel: [],
  isSimulator: [],
  requiresTypeRating: [],
  gearType: ['gear type'],
  equipmentType: ['equip type', 'equipment type', 'category'],
  departure: ['from', 'departure', 'dep', 'origin'],
  destination: ['to', 'destination', 'arrival', 'dest', 'arr'],
  route: ['via', 'route of flight'],
  hours: [
    'total flight time',
    'total duration',
    'total',
    'total hours',
    'hours',
    'hrs',
    'duration',
    'duration of flight',
    'flight time',
    'time',
  ],
  picHours: ['pilot in command'],
  sicHours: ['second in command'],
  dualHours: ['dual rcvd', 'dual'],
  soloHours: [],
  crossCountryHours: ['x-country', 'xc'],
  nightHours: [],
  actualInstrumentHours: ['actual inst', 'imc', 'actual', 'instrument'],
  simulatedInstrumentHours: ['sim inst', 'hood'],
  simulatorHours: ['simulated flight', 'ground simulator'],
  groundHours: ['ground instruction', 'ground'],
  dayTakeoffs: ['takeoff day', 'day t/o', 'takeoffs day', 'takeoffs'],
  nightTakeoffs: ['takeoff night', 'night t/o', 'takeoffs night'],
  dayLandings: ['day ldg', 'landings day', 'day ldgs'],
  nightLandings: ['night ldg', 'landings night', 'night ldgs'],
  dayFullStopLandings: ['day landings full stop', 'landing full-stop day', 'fs day landings'],
  nightFullStopLandings: [
    'night landings full stop',
    'landing full-stop night',
    'fs night landings',
  ],
  dayTouchAndGoes: ['landing touch-and-go day'],
  nightTouchAndGoes: ['landing touch-and-go night'],
  allLandings: ['all landings', 'landings', 'total landings', 'ldg', 'ldgs'],
  approaches: ['instrument approaches', 'appr'],
  approachDetails: [],
  holds: ['hold', 'holding patterns', 'holding'],
  tracking: ['track nav aid', 'tracking'],
  isFlightReview: ['review', 'bfr'],
  isCheckride: [],
  isIpc: ['instrument proficiency check'],
  isSfar73Endorsement: [],
  isBroughtForward: [],
  instructorName: ['instructor name', 'cfi name'],
  safetyPilot: [],
  remarks: ['pilot comments', 'comments', 'comment', 'notes'],
};

/** Drops LogTen's key prefix, bracketed hints such as "(FAA)", case and punctuation. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(
      /^\s*(flight|aircraft|aircrafttype)_(?=flightdate|aircraftid|type|selected|review|remarks|holds|from|to\b|route)/,
      '',
    )
    .replace(/\(.*?\)/g, '')
    .replace(/[^a-z0-9]/g, '');
}

export interface ColumnLayout {
  /** The cell indexes that hold each column, in order of preference. */
  indexes: Partial<Record<Column, number[]>>;
  /** "Approach1", "Approach 2" and so on, each describing one approach. */
  approachIndexes: number[];
}

const HEADER_NAMES = (Object.keys(HEADER_ALIASES) as Column[]).map((column) => {
  const names = [OWN_HEADERS[column] ?? [], HEADER_ALIASES[column]].flat().map(normalizeHeader);
  // Garmin appends "Duration" to a name, spreadsheets append "Time", and LogTen prepends "flight_".
  const spellings = names.flatMap((name) => [
    name,
    `${name}duration`,
    `${name}time`,
    `${name}hours`,
    `flight${name}`,
  ]);
  return {
    column,
    spellings: column.endsWith('ours')
      ? spellings
      : [...names, ...names.map((name) => `flight${name}`)],
  };
});

export function readColumnLayout(headerCells: string[]): ColumnLayout {
  const headers = headerCells.map(normalizeHeader);
  const indexes: ColumnLayout['indexes'] = {};
  for (const { column, spellings } of HEADER_NAMES) {
    const matches = [...new Set(spellings.map((spelling) => headers.indexOf(spelling)))].filter(
      (index) => index >= 0,
    );
    if (matches.length > 0) indexes[column] = matches;
  }
  const approachIndexes = headers.flatMap((header, index) =>
    /^(selected)?approach\d+$/.test(header) ? [index] : [],
  );
  return { indexes, approachIndexes };
}

/** Old and new ForeFlight exports name these twice, and fill in either. */
const DUPLICATED_COLUMNS: Column[] = [
  'dayTakeoffs',
  'nightTakeoffs',
  'dayFullStopLandings',
  'nightFullStopLandings',
];

export function readCell(layout: ColumnLayout, cells: string[], column: Column): string {
  const values = (layout.indexes[column] ?? []).map((index) => cells[index] ?? '');
  if (column === 'remarks') return [...new Set(values.filter(Boolean))].join('\n');
  const filledValue = DUPLICATED_COLUMNS.includes(column)
    ? values.find((value) => value !== '' && value !== '0')
    : undefined;
  return filledValue ?? values[0] ?? '';
}
