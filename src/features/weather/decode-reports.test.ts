import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { createSeededRandom } from '@/utils/random';

import { findFlightCategory, type Conditions } from './conditions';
import { decodeMetar, decodeTaf, findForecastPeriods } from './decode-reports';
import {
  describeSky,
  describeVisibility,
  describeWeather,
  describeWind,
} from './describe-conditions';
import { createDrillQuestions } from './drill-questions';

const issuedAt = '2026-10-12T17:20:00Z';
const HANDBOOK_METAR =
  'METAR KOKC 011955Z AUTO 22015G25KT 180V250 3/4SM R17L/2600FT +TSRA BR OVC010CB 18/16 A2992';

function decodeConditions(text: string) {
  const { conditions } = decodeMetar({ text, issuedAt });
  if (!conditions) throw new Error(`Could not decode ${text}`);
  return conditions;
}

function describeAll(conditions: Conditions) {
  return [
    describeWind(conditions.wind),
    describeVisibility(conditions.visibility),
    describeWeather(conditions),
    describeSky(conditions),
  ];
}

describe('METAR', () => {
  it('decodes the example of FAA-H-8083-28B chapter 24', () => {
    const conditions = decodeConditions(HANDBOOK_METAR);
    expect(describeAll(conditions)).toEqual([
      '220° true at 15 kt, gusts 25, varying 180° to 250°',
      '0.75 SM',
      'Thunderstorm with heavy rain, mist',
      'Overcast cumulonimbus at 1,000 ft',
    ]);
    expect(decodeMetar({ text: HANDBOOK_METAR, issuedAt }).altimeterInHg).toBe(29.92);
  });

  it.each([
    [HANDBOOK_METAR, 1000, 0.75, 'LIFR'],
    ['KPAO 121753Z 31008KT 1 1/2SM BR BKN012 12/11 A3001', 1200, 1.5, 'IFR'],
    ['KACV 121753Z 00000KT 1/4SM FG VV002 09/09 A3005', 200, 0.25, 'LIFR'],
    ['KPAO 121753Z 31008KT 10SM FEW005 SCT008 12/11 A3001', Infinity, 10, 'VFR'],
    ['KPAO 121753Z 31008KT 10SM CLR 12/11 A3001', Infinity, 10, 'VFR'],
    ['KPAO 121753Z 31008KT 10SM OVC000 12/11 A3001', 0, 10, 'LIFR'],
    ['KPAO 121753Z 31008KT 10SM VV000 12/11 A3001', 0, 10, 'LIFR'],
    ['KNTD 121753Z 31008KT 4800 BR SKC 12/11 A3001', Infinity, 3, 'MVFR'],
    ['KPAO 121753Z 31008KT 10SM 12/11 A3001', undefined, 10, undefined],
    ['KPAO 121753Z 31008KT 10SM FEW010 BKN/// 12/11 A3001', undefined, 10, undefined],
  ])('finds the ceiling, visibility and category of %s', (text, ...expected) => {
    const conditions = decodeConditions(text);
    expect([
      conditions.ceilingFt,
      conditions.visibility?.distanceSm,
      findFlightCategory(conditions),
    ]).toEqual(expected);
  });
});

describe('TAF', () => {
  const taf = decodeTaf({
    issuedAt,
    text: 'TAF KSJC 121720Z 1218/1318 31008KT P6SM BKN050 TEMPO 1220/1222 2SM BR FM130000 18005KT P6SM OVC008 BECMG 1306/1308 SCT040',
  });

  it.each([
    ['2026-10-12T19:00Z', ['VFR']],
    ['2026-10-12T21:00Z', ['VFR', 'IFR']],
    ['2026-10-13T00:00Z', ['IFR']],
    ['2026-10-13T07:00Z', ['IFR', 'VFR']],
    ['2026-10-13T09:00Z', ['VFR']],
    ['2026-10-13T18:00Z', []],
  ])('finds the periods that apply at %s', (time, expectedCategories) => {
    expect(
      findForecastPeriods(taf, new Date(time)).map(({ conditions }) =>
        findFlightCategory(conditions),
      ),
    ).toEqual(expectedCategories);
  });
});

it('builds drill questions whose key is the reported value', () => {
  const metar = decodeMetar({ text: HANDBOOK_METAR, issuedAt });
  const answers = createDrillQuestions([{ ident: 'KOKC', metar }], createSeededRandom('drill')).map(
    ({ choices, correctKey }) => choices.find(({ key }) => key === correctKey)?.text.en,
  );
  expect(answers).toEqual([
    '1,000 ft AGL',
    'From 220° true at 15 kt',
    'LIFR',
    '2 °C',
    '0.75 statute miles',
  ]);
});

const cacheDirectory = path.join(process.env.REFERENCE_DATA_DIR ?? 'data', 'weather/cache');

(existsSync(cacheDirectory) ? it : it.skip)(
  'decodes and describes every recorded US report',
  () => {
    const texts = readdirSync(cacheDirectory).flatMap((fileName) => {
      const feed = gunzipSync(readFileSync(path.join(cacheDirectory, fileName))).toString();
      return (
        feed.match(/\b(METAR|SPECI|TAF) (AMD |COR )?(K...|P[AFGHOP]..|T[IJ]..) [^"<\]]+/g) ?? []
      );
    });
    const conditionsByReport = texts.map((text) =>
      text.startsWith('TAF')
        ? decodeTaf({ text, issuedAt }).periods.map(({ conditions }) => conditions)
        : [decodeMetar({ text, issuedAt }).conditions ?? []].flat(),
    );
    expect(texts.length).toBeGreaterThan(8000);
    expect(texts.filter((_, index) => conditionsByReport[index]?.length === 0)).toEqual([]);
    expect(
      conditionsByReport
        .flat()
        .flatMap(describeAll)
        .filter((text) => /NaN|undefined/.test(text)),
    ).toEqual([]);
  },
);
