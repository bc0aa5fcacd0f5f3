import { computeDailyGoal } from './daily-goal';

describe('computeDailyGoal', () => {
  it.each([
    ['rounds up', 21, '2027-01-21', 3],
    ['is at least 1', 0, '2027-01-21', 1],
    ['divides by 1 on the checkride day', 4, '2027-01-11', 4],
    ['is 1 after the date has passed', 40, '2027-01-10', 1],
    ['is 1 without a date', 40, undefined, 1],
  ])('%s', (_name, remainingLessonCount, checkrideDate, expectedGoal) => {
    expect(computeDailyGoal(remainingLessonCount, '2027-01-11', checkrideDate)).toBe(expectedGoal);
  });
});
