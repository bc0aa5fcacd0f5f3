import { createAirportData } from '@/testing/airport-fixture';
import { readCompiledData } from '@/testing/cifp-data';
import { createSeededRandom } from '@/utils/random';

import { createCallValues } from './call-values';
import { fillPattern, listUsablePatterns } from './create-calls';
import { gradeReadback } from './grade-readback';

const patterns = readCompiledData('readbacks');
const site = { ...createAirportData(), destinationName: 'Denver' };
const values = {
  runway: '9L',
  otherRunway: '36',
  taxiway: 'Alpha',
  turn: 'left',
  heading: '090',
  altitude: '3,000',
  higherAltitude: '12,000',
  towerFrequency: '118.7',
};

function createCall(fragment) {
  return fillPattern(
    patterns.find(({ call }) => call.includes(fragment)),
    site,
    values,
  );
}

it('has at least 40 patterns at a towered airport, in all seven categories', () => {
  const usablePatterns = listUsablePatterns(patterns, site);
  expect(usablePatterns.length).toBeGreaterThanOrEqual(40);
  expect(new Set(usablePatterns.map(({ category }) => category)).size).toBe(7);
});

it('has no taxi calls at an airport without a tower', () => {
  const usablePatterns = listUsablePatterns(patterns, {
    ...site,
    airport: { ...site.airport, hasTower: false },
  });
  expect(usablePatterns.map(({ category }) => category)).not.toContain('taxi');
});

it('speaks a call in proper phraseology', () => {
  expect(createCall('climb and maintain').spokenText).toBe(
    'Cessna four seven two Sierra Papa, radar contact, climb and maintain one two thousand.',
  );
});

it.each([
  ['as displayed', (call) => call.text],
  ['as spoken, without punctuation', (call) => call.spokenText.replace(/[,.]/g, '')],
  [
    'as modelled',
    (call) =>
      gradeReadback(call, '')
        .elements.map(({ text }) => text)
        .join(', '),
  ],
])('accepts every call read back %s', (_, createTranscript) => {
  const random = createSeededRandom('readbacks');
  const calls = Array.from({ length: 20 }, () =>
    patterns.map((pattern) => fillPattern(pattern, site, createCallValues(site, random))),
  ).flat();
  const rejectedTranscripts = calls
    .filter((call) => !gradeReadback(call, createTranscript(call)).passed)
    .map(createTranscript);
  expect(rejectedTranscripts).toEqual([]);
});

it.each([
  ['climb and maintain', 'up to one two thousand two Sierra Papa'],
  ['climb and maintain', 'Climbing 12,000, N472SP'],
  ['hold short of runway {otherRunway}', 'runway niner left, holding short three six, 2SP'],
  ['hold short of runway {otherRunway}', '09L via A hold short of 36 Cessna 472 SP'],
  ['heading {heading}, descend', 'left zero niner zero three thousand four seven two sierra papa'],
  ['contact tower', 'tower one one eight seven, 2SP'],
])('accepts for "%s": %s', (fragment, transcript) => {
  expect(gradeReadback(createCall(fragment), transcript).passed).toBe(true);
});

it.each([
  ['a missed hold short', 'hold short of runway {otherRunway}', 'runway 9L via Alpha, 2SP'],
  [
    'a crossing instead of a hold short',
    'hold short of runway {otherRunway}',
    'runway 9L, cross 36, 2SP',
  ],
  ['swapped runways', 'hold short of runway {otherRunway}', 'runway 36, hold short of 9L, 2SP'],
  ['the wrong parallel runway', 'line up and wait', 'runway 9R, line up and wait, 2SP'],
  ['a wrong altitude', 'climb and maintain', 'climb and maintain one one thousand, 2SP'],
  ['a wrong number beside the right one', 'climb and maintain', '12,000 or 13,000, 2SP'],
  ['the wrong turn', 'heading {heading}, descend', 'right 090, down to 3000, 2SP'],
  ['a wrong frequency', 'contact tower', 'tower 118.75, 2SP'],
  ['a missing call sign', 'contact tower', 'tower 118.7'],
])('fails %s', (_, fragment, transcript) => {
  expect(gradeReadback(createCall(fragment), transcript).passed).toBe(false);
});
