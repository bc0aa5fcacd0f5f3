import { computeDestination } from '@/aviation';
import { decodeStation } from '@/features/weather';
import { createPlan, PALO_ALTO, TRACY } from '@/testing/flight-plan-fixtures';

import type { FlightPlan } from '../plan';
import { checkAlternate, checkCruisingAltitude, checkFuel, checkWind } from './advisories';
import { gradeLeg, type CellEntries } from './grade-leg';
import { formatLegCells } from './leg-cells';
import { computeNavLog, type NavLogInput } from './nav-log';

const NOON = new Date('2026-10-12T19:00:00Z');
const figures = { trueAirspeedKt: 115, fuelFlowGph: 8, usableFuelGal: 40 };
/** The leg of FAA-H-8083-25C figure 16-26: 53 NM on a true course of 031. */
const waypoints = [PALO_ALTO, { ...TRACY, ...computeDestination(PALO_ALTO, 31, 53) }];

function computeLog(overrides: Partial<FlightPlan> = {}, input: Partial<NavLogInput> = {}) {
  return computeNavLog({
    plan: createPlan({ waypoints, ...overrides }),
    category: 'airplane',
    figures,
    departureAt: NOON,
    windLevels: [],
    ...input,
  });
}

function createTypedWinds(windDirectionDeg: number, windSpeedKt: number) {
  return [{ fromIdent: 'KPAO', toIdent: 'KTCY', windDirectionDeg, windSpeedKt }];
}

describe('nav log', () => {
  it('reproduces the leg of figure 16-26', () => {
    const cells = computeLog({ typedWinds: createTypedWinds(360, 10) }).legs.map(formatLegCells);
    expect(cells).toMatchObject([
      { TC: '031°', WCA: '−3°', TH: '028°', GS: '106', Min: '30', Gal: '4.0' },
    ]);
  });

  it('prefers a typed wind to the forecast', () => {
    const windLevels = [
      { altitudeFt: 6000, points: [{ ...PALO_ALTO, windDirectionDeg: 180, windSpeedKt: 30 }] },
    ];
    const speedsKt = [{}, { typedWinds: createTypedWinds(360, 10) }].map(
      (plan) => computeLog(plan, { windLevels }).legs[0]?.wind.windSpeedKt,
    );
    expect(speedsKt).toEqual([30, 10]);
  });

  it('reserves 30 minutes by day', () => {
    expect(computeLog().totals?.reserveFuelGal).toBe(4);
  });

  it('reserves 45 minutes when night falls before the landing', () => {
    // Civil twilight ends at about 0200Z.
    expect(
      computeLog({}, { departureAt: new Date('2026-10-13T01:45:00Z') }).totals?.reserveMin,
    ).toBe(45);
  });

  it('counts the reserve against usable fuel', () => {
    expect(checkFuel(computeLog({}, { figures: { ...figures, usableFuelGal: 7 } }))?.title).toBe(
      'Not enough fuel',
    );
  });

  it('explains an impossible leg and has no totals', () => {
    const log = computeLog({ typedWinds: createTypedWinds(120, 130) });
    expect([log.totals, checkWind(log)?.title]).toEqual([undefined, 'KPAO → KTCY cannot be flown']);
  });

  it.each([
    ['VFR', 4500, true],
    ['VFR', 5500, false],
    ['VFR', 3000, false],
    ['IFR', 4000, true],
    ['IFR', 5000, false],
  ] as const)('checks %s at %d ft eastbound', (rules, altitudeFt, isFlagged) => {
    expect(
      checkCruisingAltitude(createPlan({ rules, altitudeFt }), computeLog().legs) !== undefined,
    ).toBe(isFlagged);
  });
});

describe('alternate', () => {
  it.each([
    ['airplane', 'P6SM BKN020', true, 'No alternate required'],
    ['airplane', 'P6SM BKN019', true, 'Alternate required'],
    ['airplane', 'P6SM SKC', false, 'Alternate required'],
    ['airplane', 'P6SM SKC TEMPO 1219/1221 2SM BR', true, 'Alternate required'],
    ['helicopter', '2SM BR BKN010', true, 'Alternate may not be required'],
  ] as const)('applies 91.169 to a %s with %s', (category, groups, hasApproach, expectedTitle) => {
    const { taf } = decodeStation({
      station: 'KTCY',
      distanceNm: 0,
      taf: {
        text: `TAF KTCY 121720Z 1218/1318 31008KT ${groups}`,
        issuedAt: '2026-10-12T17:20:00Z',
      },
    });
    const arrivalAt = new Date('2026-10-12T21:30:00Z');
    expect(
      checkAlternate({ plan: createPlan(), category, arrivalAt, now: NOON, taf, hasApproach })
        .title,
    ).toBe(expectedTitle);
  });
});

describe('grading by hand', () => {
  const givens = {
    ...figures,
    trueCourseDeg: 31,
    distanceNm: 53,
    variationDeg: 7,
    windDirectionDeg: 360,
    windSpeedKt: 10,
  };
  const published = {
    correction: -3,
    trueHeading: 28,
    magneticHeading: 21,
    groundSpeed: 106,
    time: 30,
    fuel: 4,
  };
  const listMistakes = (entries: CellEntries) =>
    gradeLeg(givens, entries)
      .filter(({ isCorrect }) => !isCorrect)
      .map(({ key }) => key);

  it('accepts the published answers', () => {
    expect(listMistakes(published)).toEqual([]);
  });

  it('counts a wrong correction once when later cells follow from it', () => {
    expect(
      listMistakes({ ...published, correction: 3, trueHeading: 34, magneticHeading: 27 }),
    ).toEqual(['correction']);
  });

  it('marks a blank cell wrong', () => {
    expect(listMistakes({ ...published, time: undefined })).toEqual(['time']);
  });
});
