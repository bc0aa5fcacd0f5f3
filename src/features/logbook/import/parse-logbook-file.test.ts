import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { formatLogbookCsv } from '../export/format-logbook-csv';
import { sumFlights } from '../flights';
import { createLogbook } from '../testing/create-logbook';
import { parseLogbookFile } from './parse-logbook-file';

const SAMPLE_DIRECTORY = path.join(process.env.REFERENCE_DATA_DIR ?? 'data', 'logbook');
const parseSample = (name) =>
  parseLogbookFile(readFileSync(path.join(SAMPLE_DIRECTORY, name), 'utf8'));
const parseRows = (...rows) => parseLogbookFile(rows.join('\n'), { today: '2027-01-11' });

(existsSync(SAMPLE_DIRECTORY) ? describe : describe.skip)('real exports', () => {
  it.each([
    ['foreflight-2025.csv', 243, 372.1],
    ['foreflight-2018.csv', 200, 244.6],
    ['foreflight-template.csv', 0, 0],
    ['garmin-pilot-converted.csv', 60, 75.9],
    ['garmin-pilot-template.csv', 1, 1.08],
    ['logten-export.txt', 1, 2 + 31 / 60],
    ['myflightbook-export.csv', 1, 0],
    ['myflightbook-template.csv', 0, 0],
  ])('reads %s as %d entries and %d hours', (name, expectedCount, expectedHours) => {
    const { entries } = parseSample(name);
    expect(entries).toHaveLength(expectedCount);
    expect(sumFlights(entries, ({ hours }) => hours)).toBeCloseTo(expectedHours, 2);
  });

  it("counts ForeFlight's 55 approaches", () => {
    expect(
      sumFlights(parseSample('foreflight-2018.csv').entries, ({ approaches }) => approaches),
    ).toBe(55);
  });

  it("takes the class and gear from ForeFlight's aircraft table", () => {
    const entry = parseSample('foreflight-2025.csv').entries.find(
      ({ aircraft }) => aircraft?.registration === 'N001XX',
    );
    expect(entry.aircraft).toMatchObject({
      type: 'CH7A',
      categoryClass: 'ASEL',
      isTailwheel: true,
    });
  });

  it("takes MyFlightbook's tail number, not its internal aircraft ID", () => {
    expect(parseSample('myflightbook-export.csv').entries[0].aircraft.registration).toBe('D-EXXX');
  });
});

it.each([
  '2026-03-14',
  '3/14/2026',
  '14.03.2026',
  '14/3/26',
  '14-Mar-26',
  'March 14th, 2026',
  'Sat 14 Mar 2026',
  '20260314',
  '46095',
  '2026-03-14T23:30:00Z',
])('reads the date %s', (date) => {
  expect(parseRows('Date;Total', `${date};1`).entries[0].date).toBe('2026-03-14');
});

it.each(['1.5', '1,5', '1:30', '01:30:00', '1+30', '1h 30m', '1.5 hrs'])(
  'reads the time %s',
  (time) => {
    expect(parseRows('Date;Total', `2026-03-14;${time}`).entries[0].hours).toBe(1.5);
  },
);

it('finds the header below a title and empty rows', () => {
  expect(
    parseRows('My flights, 2026', '', 'DATE\tTOTAL TIME', '', '2026-03-14\t1.2').entries,
  ).toHaveLength(1);
});

it("reads LogTen's field keys", () => {
  const { entries } = parseRows(
    'flight_flightDate\taircraft_aircraftID\tflight_totalTime\tflight_dayLandings\tflight_review',
    '2026-03-14\tN1\t1:00\t2\t1',
  );
  expect(entries[0]).toMatchObject({
    hours: 1,
    dayLandings: 2,
    isFlightReview: true,
    aircraft: { registration: 'N1' },
  });
});

it("does not add ForeFlight's old and new landing columns together", () => {
  const { entries } = parseRows(
    'Date,TotalTime,DayLandingsFullStop,Landing Full-Stop Day,AllLandings',
    '2026-03-14,1,2,2,2',
  );
  expect(entries[0]).toMatchObject({ dayLandings: 2, dayFullStopLandings: 2 });
});

it('asks about an ambiguous day and month order', () => {
  expect(parseRows('Date,Total', '03/04/2026,1')).toMatchObject({
    entries: [],
    ambiguousDate: '03/04/2026',
  });
});

it('uses the chosen day and month order', () => {
  expect(
    parseLogbookFile('Date,Total\n03/04/2026,1', { dateOrder: 'dayFirst' }).entries[0].date,
  ).toBe('2026-04-03');
});

it.each([
  ['2026-02-30,1,0', 'Date: cannot read “2026-02-30”.'],
  ['2027-01-12,1,0', 'Date: This date is in the future.'],
  ['2026-03-14,one,0', 'Total time: cannot read “one”.'],
  ['2026-03-14,1,2', 'Night: More than the total time.'],
  ['2026-03-14,1,5,0,5', 'The row has more cells than the header.'],
])('rejects the row %s alone, with its number and cause', (row, cause) => {
  const { entries, rejectedRows } = parseRows('Date,Total,Night', '2026-03-13,1,0', '', row);
  expect([entries.length, rejectedRows]).toEqual([1, [{ rowNumber: 4, cause }]]);
});

it('names the row whose quote is never closed', () => {
  const { rejectedRows } = parseRows(
    'Date,Total,Remarks',
    '2026-03-13,1,"open',
    '2026-03-14,1,lost',
  );
  expect(rejectedRows).toEqual([{ rowNumber: 2, cause: expect.stringContaining('quote') }]);
});

it('names the missing columns of a file that is no logbook', () => {
  expect(parseRows('Name,Price', 'Oil,9').fileError).toContain('Date and a Total time');
});

it('gives finite hours for any cells', () => {
  const cellArbitrary = fc.oneof(fc.string(), fc.constantFrom('2026-03-14', '1.5', '"', '9999999'));
  fc.assert(
    fc.property(fc.array(fc.array(cellArbitrary, { maxLength: 5 })), (rows) =>
      parseRows(
        'Date,Total,Approaches,Landings',
        ...rows.map((cells) => cells.join()),
      ).entries.every(({ hours }) => Number.isFinite(hours)),
    ),
    { seed: 8 },
  );
});

describe('the CSV export', () => {
  it.each(['=HYPERLINK("x")', "'=1", 'Línea 1\nline, "two"', '"quoted"'])(
    'imports back unchanged with the remarks %j',
    (remarks) => {
      const fields = {
        date: '2026-03-14',
        hours: 1.25,
        nightHours: 0.5,
        nightLandings: 2,
        nightFullStopLandings: 1,
        approaches: 2,
        approachDetails: 'ILS 25R',
        holds: true,
        route: 'KPAO KPAO',
        remarks,
      };
      const { flights } = createLogbook([{ ...fields, aircraftId: 'cub' }]);
      expect(parseLogbookFile(formatLogbookCsv(flights)).entries).toEqual([
        {
          ...fields,
          aircraft: { registration: 'N3CUB', type: 'J3', categoryClass: 'ASEL', isTailwheel: true },
        },
      ]);
    },
  );

  it('keeps a formula as text', () => {
    expect(
      formatLogbookCsv(createLogbook([{ date: '2026-03-14', remarks: '=1+1' }]).flights),
    ).toContain(`"'=1+1"`);
  });
});
