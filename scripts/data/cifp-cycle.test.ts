import { formatCycleDate } from './cifp-cycle';

it.each([
  ['2026-04-16', '260416'],
  ['2026-10-29', '261029'],
  ['2026-11-25', '261029'],
  ['2026-11-26', '261126'],
])('puts %s in the cycle effective %s', (date, expectedCycleDate) => {
  expect(formatCycleDate(date)).toBe(expectedCycleDate);
});
