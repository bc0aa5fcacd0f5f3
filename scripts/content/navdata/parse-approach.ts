import type { Approach, ApproachType } from '@/content/navdata-schema';
import { groupBy } from '@/utils/group-by';

import { readNumber, readText } from './fields';
import type { FixTable } from './fix-table';
import { lacksFix, parseLeg } from './parse-leg';

/** By route type (ARINC 424, 5.7). */
const ROUTE_TYPES: Partial<Record<string, { type: ApproachType; title: string }>> = {
  B: { type: 'backCourse', title: 'LOC BC' },
  D: { type: 'vor', title: 'VOR/DME' },
  H: { type: 'rnp', title: 'RNAV (RNP)' },
  I: { type: 'ils', title: 'ILS' },
  J: { type: 'gls', title: 'GLS' },
  L: { type: 'localizer', title: 'LOC' },
  N: { type: 'ndb', title: 'NDB' },
  P: { type: 'gps', title: 'GPS' },
  Q: { type: 'ndb', title: 'NDB/DME' },
  R: { type: 'gps', title: 'RNAV (GPS)' },
  S: { type: 'vor', title: 'VOR' },
  U: { type: 'localizer', title: 'SDF' },
  V: { type: 'vor', title: 'VOR' },
  X: { type: 'localizer', title: 'LDA' },
};
const TRANSITION_ROUTE_TYPE = 'A';
/** Each sector is two bearings, an altitude in hundreds of feet and a radius. */
const SAFE_SECTOR_COLUMNS = [43, 54, 65, 76, 87, 98, 109];

/** `I01LZ` is straight-in, `RNV-A` is circling and `R190` is a helicopter's final course. */
function parseIdentifier(id: string, title: string): Pick<Approach, 'name' | 'runwayId'> {
  const [, courseDeg] = /^.(\d{3})/.exec(id) ?? [];
  if (courseDeg) return { name: `${title} ${courseDeg}` };
  const [, runwayId, suffix] = /^.(\d\d[LRC]?)-?([A-Z]?)$/.exec(id) ?? [];
  if (!runwayId) return { name: `${title}-${id.slice(-1)}` };
  const name = [title, suffix, 'RWY', runwayId.replace(/^0/, '')].filter(Boolean).join(' ');
  return { name, runwayId };
}

function isPrimaryRecord(record: string): boolean {
  return /^[01]$/.test(readText(record, 39));
}

/** The continuation record has three slots, each flagged `A` when it is authorized. */
function parseServiceLevels(records: string[]): string[] | undefined {
  const record = records.find((candidate) => readText(candidate, 39, 40) === '2W');
  if (!record) return undefined;
  return [41, 52, 63]
    .filter((column) => readText(record, column) === 'A')
    .map((column) => readText(record, column + 1, column + 10));
}

function parseSafeAltitude(
  finalRecords: string[],
  safeAltitudeRecords: string[],
): Approach['safeAltitude'] {
  const finalFixRecord = finalRecords.find((record) => readText(record, 43) === 'F') ?? '';
  const centerIdent = readText(finalFixRecord, 107, 111);
  const record = safeAltitudeRecords.find(
    (candidate) =>
      readText(candidate, 14, 18) === centerIdent &&
      readText(candidate, 23) === readText(finalFixRecord, 112),
  );
  const radiusNm = record && readNumber(record, 52, 53);
  if (!record || !radiusNm) return undefined;
  const sectorAltitudesFt = SAFE_SECTOR_COLUMNS.map(
    (column) => 100 * (readNumber(record, column + 6, column + 8) ?? 0),
  );
  return { altitudeFt: Math.max(...sectorAltitudesFt), radiusNm, centerIdent };
}

/**
 * `records` are those of one approach, and `safeAltitudeRecords` those of its airport.
 * A transition through an undefined fix cannot be drawn and is left out.
 */
export function parseApproach(
  id: string,
  records: string[],
  safeAltitudeRecords: string[],
  fixTable: FixTable,
): Approach {
  const legRecords = records.filter(isPrimaryRecord);
  const transitionRecords = legRecords.filter(
    (record) => readText(record, 20) === TRANSITION_ROUTE_TYPE,
  );
  const finalRecords = legRecords.filter((record) => !transitionRecords.includes(record));
  const firstFinalRecord = finalRecords[0] ?? '';
  const routeType = ROUTE_TYPES[readText(firstFinalRecord, 20)];
  if (!routeType) throw new Error(`route type "${readText(firstFinalRecord, 20)}" is unknown`);

  const legs = finalRecords.map((record) => parseLeg(record, fixTable));
  const missedLegIndex = legs.findIndex(({ role }) => role === 'MAP') + 1;
  if (missedLegIndex === 0) throw new Error('no leg is the missed approach point');
  if (legs.some(lacksFix)) throw new Error('a final or missed approach fix is not defined');
  const isHelicopterOnly = readText(firstFinalRecord, 120) === 'H' || /^.\d{3}/.test(id);
  const recordsByTransition = groupBy(transitionRecords, (record) => readText(record, 21, 25));
  return {
    id,
    ...parseIdentifier(id, isHelicopterOnly ? `COPTER ${routeType.title}` : routeType.title),
    type: routeType.type,
    serviceLevels: parseServiceLevels(records),
    safeAltitude: parseSafeAltitude(finalRecords, safeAltitudeRecords),
    transitions: [...recordsByTransition]
      .map(([name, transitionLegRecords]) => ({
        name,
        legs: transitionLegRecords.map((record) => parseLeg(record, fixTable)),
      }))
      .filter((transition) => !transition.legs.some(lacksFix)),
    finalLegs: legs.slice(0, missedLegIndex),
    missedLegs: legs.slice(missedLegIndex),
  };
}
