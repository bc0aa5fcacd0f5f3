import { readFileSync } from 'node:fs';

import { assertForAnyText } from '@/testing/assert-for-any-text';

import { parseRoute } from './find-waypoints';

const airports = JSON.parse(readFileSync('generated/app/data/airports/index.data', 'utf8'));

it('reads any text as a route of at least two points, or says why not', () => {
  assertForAnyText(['KPAO', 'lvk', 'DCT', 'V25', 'ZZZZ'], (text) => {
    const { waypoints = [], errorMessage } = parseRoute({ airports }, text);
    expect(waypoints.length >= 2).toBe(errorMessage === undefined);
  });
});
