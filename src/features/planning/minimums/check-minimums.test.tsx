import { decodeStation } from '@/features/weather';

import { checkMinimums, type MinimumItem } from './check-minimums';
import { findPlannedWeather } from './planned-weather';
import { listRunwayDirections } from './runway-wind';

const now = new Date('2026-10-12T18:00:00Z');
const minimums = { ceilingFt: 1500, visibilitySm: 3, windKt: 22, crosswindKt: 12 };
const variationDeg = -15;
const FAIR_METAR = 'KPAO 121753Z 17005KT 10SM CLR 12/11 A3001';

function checkItem(
  item: MinimumItem,
  {
    metar = '',
    taf = '',
    time = now,
    issuedAt = '2026-10-12T17:53:00Z',
    distanceNm = 0,
    runwayIds = ['18', '36'],
  },
) {
  const createReport = (text: string) => (text ? { text, issuedAt } : undefined);
  const station = decodeStation({
    station: distanceNm ? 'KSJC' : 'KPAO',
    distanceNm,
    metar: createReport(metar),
    taf: createReport(taf),
  });
  const runways = listRunwayDirections(
    [{ id: 'runway', ends: runwayIds.map((id) => ({ id })) }],
    variationDeg,
  );
  const weather = findPlannedWeather([station], 'KPAO', time, now);
  return checkMinimums({ weather, minimums, runways, variationDeg }).find(
    (check) => check.item === item,
  );
}

it('fails a visibility of 1 1/2 SM against 3 SM', () => {
  expect(
    checkItem('visibility', { metar: 'KPAO 121753Z 31008KT 1 1/2SM BR BKN012 12/11 A3001' }),
  ).toMatchObject({ status: 'fail', value: '1.5 SM' });
});

it('treats vertical visibility as the ceiling', () => {
  expect(
    checkItem('ceiling', { metar: 'KACV 121753Z 00000KT 1/4SM FG VV002 09/09 A3005' }),
  ).toMatchObject({ status: 'fail', value: '200 ft' });
});

it('converts a true wind before comparing it with a magnetic runway', () => {
  expect(
    checkItem('crosswind', { metar: 'KPAO 121753Z 21020KT 10SM CLR 12/11 A3001' }),
  ).toMatchObject({
    status: 'fail',
    value: '14.1 kt',
    detail: 'Runway 18, wind 225° magnetic, from the right',
  });
});

it('takes the crosswind on the best runway', () => {
  expect(
    checkItem('crosswind', {
      metar: 'KPAO 121753Z 21020KT 10SM CLR 12/11 A3001',
      runwayIds: ['18', '36', '04', '22'],
    })?.status,
  ).toBe('pass');
});

it('counts gusts', () => {
  expect(checkItem('wind', { metar: 'KPAO 121753Z 17012G25KT 10SM CLR 12/11 A3001' })?.status).toBe(
    'fail',
  );
});

it.each([
  ['BKN014', 'fail'],
  ['BKN015', 'warn'],
  ['BKN020', 'pass'],
  ['', 'unknown'],
])('rates a sky of "%s" as %s', (sky, expectedStatus) => {
  expect(
    checkItem('ceiling', { metar: `KPAO 121753Z 17005KT 10SM ${sky} 12/11 A3001` })?.status,
  ).toBe(expectedStatus);
});

it('uses the TAF period of the planned time', () => {
  const taf = 'TAF KPAO 121720Z 1218/1318 17005KT P6SM SKC FM130000 17005KT P6SM OVC008';
  expect(
    checkItem('ceiling', { metar: FAIR_METAR, taf, time: new Date('2026-10-13T02:00:00Z') })
      ?.status,
  ).toBe('fail');
});

it('does not pass a later flight on the METAR alone', () => {
  expect(
    checkItem('ceiling', { metar: FAIR_METAR, time: new Date('2026-10-12T22:00:00Z') })?.status,
  ).toBe('unknown');
});

it('does not pass on a stale METAR', () => {
  expect(
    checkItem('ceiling', { metar: FAIR_METAR, issuedAt: '2026-10-12T15:53:00Z' })?.status,
  ).toBe('unknown');
});

it('does not pass on another station', () => {
  expect(checkItem('ceiling', { metar: FAIR_METAR, distanceNm: 11 })?.status).toBe('warn');
});
