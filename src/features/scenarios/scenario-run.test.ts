import type { Decision, HazardousAttitude, Scenario } from '@/content/scenario-schema';

import { findDominantAttitude, replayChoices } from './scenario-run';

function createDecision(id: string, next: string, attitude: HazardousAttitude): Decision {
  return {
    id,
    prompt: id,
    lesson: id,
    situation: { enduranceMin: 60, sky: 'clear', weather: 'Clear', daylightMin: 60 },
    choices: [
      { text: 'Sound', next },
      { text: 'Hazardous', attitude, next },
    ],
  };
}

const scenario: Pick<Scenario, 'decisions' | 'endings'> = {
  decisions: [
    createDecision('first', 'second', 'macho'),
    createDecision('second', 'third', 'resignation'),
    createDecision('third', 'home', 'resignation'),
  ],
  endings: [{ id: 'home', outcome: 'safe', title: 'Home', text: '' }],
};

it('offers the decision that the last choice leads to', () => {
  expect(replayChoices(scenario, [0]).decision?.id).toBe('second');
});

it('reaches the ending after the last decision', () => {
  expect(replayChoices(scenario, [0, 0, 0])).toMatchObject({
    decision: undefined,
    ending: { id: 'home' },
  });
});

it('stops at a stored choice that no longer exists', () => {
  expect(replayChoices(scenario, [0, 7, 0]).decision?.id).toBe('second');
});

it.each([
  ['the most frequent attitude', [1, 1, 1], 'resignation'],
  ['the earlier of two equally frequent attitudes', [1, 1, 0], 'macho'],
  ['no attitude after sound choices', [0, 0, 0], undefined],
])('finds %s', (_description, choiceIndexes, expectedAttitude) => {
  expect(findDominantAttitude(replayChoices(scenario, choiceIndexes).steps)).toBe(expectedAttitude);
});
