import {
  applyGameAttempt,
  computeGameStreak,
  formatShareMessage,
  type Play,
  type PlaysByDate,
} from './game-history';

const play: Play = { category: 'airplane', results: [true, true, false, true, true] };

function createAttempt(correct: boolean) {
  return {
    kind: 'game' as const,
    answers: [{ questionId: 'game-item', chosenKey: 'A' as const, correct }],
    details: { gameDate: '2027-01-11', category: 'drone' },
  };
}

it('keeps the first play of a date', () => {
  const plays: PlaysByDate = {};
  applyGameAttempt(plays, createAttempt(false));
  applyGameAttempt(plays, createAttempt(true));
  expect(plays).toEqual({ '2027-01-11': { category: 'drone', results: [false] } });
});

it('ignores an attempt of another kind', () => {
  const plays: PlaysByDate = {};
  applyGameAttempt(plays, { ...createAttempt(true), kind: 'lesson' });
  expect(plays).toEqual({});
});

it.each([
  ['counts consecutive days up to today', '2027-01-01', 2],
  ['holds until the end of the next day', '2027-01-02', 2],
  ['ends after a missed day', '2027-01-03', 0],
])('the streak %s', (_description, today, expectedStreak) => {
  const plays = { '2026-12-29': play, '2026-12-31': play, '2027-01-01': play };
  expect(computeGameStreak(plays, today)).toBe(expectedStreak);
});

it('shares the marks, the score and the streak', () => {
  expect(formatShareMessage(play, '2027-01-11', 3)).toBe(
    'Runup daily regulations game (airplane), Jan 11, 2027\n🟩🟩🟥🟩🟩 4/5\n3-day streak',
  );
});
