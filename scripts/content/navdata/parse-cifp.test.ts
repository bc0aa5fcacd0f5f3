import fc from 'fast-check';

import { packProcedures, unpackProcedures } from '@/content/navdata-packing';

import { parseCifp } from './parse-cifp';

/** A standard record with each text at its 1-based ARINC 424 column. */
function createRecord(textByColumn: Record<number, string>) {
  const characters = [...'SUSA'.padEnd(132)];
  for (const [column, text] of Object.entries(textByColumn))
    characters.splice(Number(column) - 1, text.length, ...text);
  return characters.join('');
}

const createAirportRecord = (subsection: string, fields: Record<number, string>) =>
  createRecord({ 5: 'P', 7: 'KXYZ', 11: 'K3', 13: subsection, ...fields });
const createEnrouteFix = (ident: string, position: string) =>
  createRecord({ 5: 'EA', 7: 'ENRT', 14: ident, 20: 'K3', 33: position });
const createTerminalFix = (ident: string, position: string) =>
  createAirportRecord('C', { 14: ident, 20: 'K3', 33: position });
const createLeg = (route: string, pathTerminator: string, fields: Record<number, string>) =>
  createAirportRecord('F', { 14: 'I36', 20: route, 39: '0', 48: pathTerminator, ...fields });
const referToFix = (ident: string, recordType: string) => ({ 30: ident, 35: 'K3', 37: recordType });

// An invented ILS RWY 36 with two transitions.
const WEST_FIX = createEnrouteFix('WESTT', 'N39480000W100150000');
const FINAL_FIX = createTerminalFix('FINAL', 'N39543600W100011800');
const RECORDS = [
  'HDR04 VOLUME 2701  EFFECTIVE 21 JAN 2027',
  WEST_FIX,
  createEnrouteFix('HOLDD', 'N40100000W100100000'),
  createRecord({
    5: 'D',
    14: 'XYZ',
    20: 'K3',
    23: '11300',
    28: 'V',
    33: 'N40050000W100050000',
    94: 'EXAMPLE',
  }),
  createAirportRecord('A', { 14: 'XYZ', 33: 'N40000000W100000000', 52: 'E0050' }),
  createTerminalFix('INTER', 'N39480000W100011800'),
  FINAL_FIX,
  createAirportRecord('G', { 14: 'RW36', 33: 'N39593000W100011800' }),
  createLeg('AWESTT', 'IF', { ...referToFix('WESTT', 'EA'), 43: 'A' }),
  createLeg('AWESTT', 'TF', { ...referToFix('INTER', 'PC'), 83: '+', 85: '05000' }),
  createLeg('AXYZ', 'IF', referToFix('XYZ', 'D')),
  createLeg('AXYZ', 'TF', { ...referToFix('INTER', 'PC'), 83: '+', 85: '05000' }),
  createLeg('I', 'IF', { ...referToFix('INTER', 'PC'), 43: 'I' }),
  createLeg('I', 'CF', { ...referToFix('FINAL', 'PC'), 43: 'F', 71: '3550', 75: '0066' }),
  createLeg('I', 'CF', { ...referToFix('RW36', 'PG'), 43: 'M', 71: '3550', 103: '-300' }),
  createLeg('I', 'CA', { 71: '3550', 83: '+', 85: '03000' }),
  createLeg('I', 'DF', { ...referToFix('XYZ', 'D'), 44: 'L' }),
  createLeg('I', 'TF', referToFix('HOLDD', 'EA')),
  createLeg('I', 'HM', {
    ...referToFix('HOLDD', 'EA'),
    44: 'R',
    71: '1400',
    75: 'T010',
    83: '+',
    85: '05500',
  }),
].join('\n');

function parseApproach(text = RECORDS) {
  return parseCifp(text).airports[0].approaches[0];
}

it('reads the cycle from the header', () => {
  expect(parseCifp(RECORDS)).toMatchObject({ cycle: '2701', effectiveDate: '21 JAN 2027' });
});

it('rejects a file without a header', () => {
  expect(() => parseCifp('<html></html>')).toThrow('header');
});

it('splits the legs after the missed approach point', () => {
  const { finalLegs, missedLegs } = parseApproach();
  expect(finalLegs.map(({ fix }) => fix.ident)).toEqual(['INTER', 'FINAL', 'RW36']);
  expect(missedLegs.map(({ pathTerminator }) => pathTerminator)).toEqual(['CA', 'DF', 'TF', 'HM']);
});

it('converts degrees, minutes and seconds', () => {
  expect(parseApproach().finalLegs[1].fix).toMatchObject({ lat: 39.91, lon: -100.02167 });
});

it('reads a timed hold', () => {
  expect(parseApproach().missedLegs[3]).toMatchObject({
    courseDeg: 140,
    durationMin: 1,
    distanceNm: undefined,
    turnDirection: 'right',
    minAltitudeFt: 5500,
  });
});

it('leaves out only the transition whose fix is not defined', () => {
  const { transitions } = parseApproach(RECORDS.replace(WEST_FIX, ''));
  expect(transitions.map(({ name }) => name)).toEqual(['XYZ']);
});

it('reports an approach whose final fix is not defined', () => {
  const { errors } = parseCifp(RECORDS.replace(FINAL_FIX, ''));
  expect(errors).toEqual([expect.stringContaining('KXYZ I36')]);
});

it('loses nothing in packing', () => {
  const [airport] = parseCifp(RECORDS).airports;
  const packed = JSON.parse(JSON.stringify(packProcedures(airport)));
  expect(unpackProcedures(packed).approaches).toEqual(airport.approaches);
});

it('reads or reports the approach when any part of a record is overwritten', () => {
  const offsets = fc.integer({ min: RECORDS.indexOf('\n') + 1, max: RECORDS.length });
  fc.assert(
    fc.property(offsets, fc.string(), (offset, text) => {
      const { airports, errors } = parseCifp(
        RECORDS.slice(0, offset) + text + RECORDS.slice(offset + text.length),
      );
      expect(airports.length + errors.length).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 500 },
  );
});
