import { createSeededRandom } from '@/utils/random';

import { buildRecallOptions } from './recall-options';

const STEPS = [
  { action: 'Master', response: 'OFF' },
  { action: 'Master', response: 'ON' },
  { action: 'Field', response: 'SELECT' },
];

it('offers the step, its opposite and other steps, each once', () => {
  expect(buildRecallOptions(STEPS, 0, [], createSeededRandom('a')).sort()).toEqual([
    'Field · SELECT',
    'Master · OFF',
    'Master · ON',
  ]);
});

it("does not offer another procedure's wording of the same action", () => {
  const distractorSteps = [{ action: 'Field', response: 'SELECT, INTO WIND' }];
  expect(buildRecallOptions(STEPS, 2, distractorSteps, createSeededRandom('a'))).not.toContain(
    'Field · SELECT, INTO WIND',
  );
});
