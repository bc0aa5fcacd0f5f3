import vectors from '../../server/testdata/streak.json';
import { computeStreak, findSavableDate } from './streak';

function createHistory(activeDates: string[], saverDates: string[] = []) {
  return { activeDates: new Set(activeDates), saverDates: new Set(saverDates) };
}

describe('computeStreak, on the vectors shared with the server', () => {
  it.each(vectors)('$name', ({ activeDates, saverDates, today, expectedStreak }) => {
    expect(computeStreak(createHistory(activeDates, saverDates), today)).toBe(expectedStreak);
  });
});

describe('findSavableDate', () => {
  const today = '2027-01-11';

  it('returns yesterday when it is the only missed day', () => {
    expect(findSavableDate(createHistory(['2027-01-09']), today)).toBe('2027-01-10');
  });

  it("still returns yesterday after today's lesson", () => {
    expect(findSavableDate(createHistory(['2027-01-09', today]), today)).toBe('2027-01-10');
  });

  it('returns nothing after two missed days', () => {
    expect(findSavableDate(createHistory(['2027-01-08']), today)).toBeUndefined();
  });

  it('returns nothing when no day was missed', () => {
    expect(findSavableDate(createHistory(['2027-01-09', '2027-01-10']), today)).toBeUndefined();
  });

  it('returns nothing when a saver already covers yesterday', () => {
    expect(findSavableDate(createHistory(['2027-01-09'], ['2027-01-10']), today)).toBeUndefined();
  });
});
