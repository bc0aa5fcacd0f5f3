import { computeSaverBalance, computeStreakAtRisk, countSavers } from './savers';

const ENTITLEMENT = { tier: 'lifetime', trial: false, freeSaverMonth: '2027-01' } as const;

it('marks the monthly saver as used for the rest of its month', () => {
  expect(computeSaverBalance(ENTITLEMENT, true, '2027-01-31').monthlyStatus).toBe('used');
});

it('offers the monthly saver again in the next month', () => {
  expect(computeSaverBalance(ENTITLEMENT, true, '2027-02-01').monthlyStatus).toBe('available');
});

it('counts only purchased savers without Pro', () => {
  const entitlement = { tier: 'free', trial: false, purchasedSaverCount: 2 } as const;

  expect(countSavers(computeSaverBalance(entitlement, false, '2027-02-01'))).toBe(2);
});

it('counts the streak at risk across an earlier saver', () => {
  const activeDates = new Set(['2027-01-06', '2027-01-08', '2027-01-09']);
  const saverDates = new Set(['2027-01-07']);

  expect(computeStreakAtRisk({ activeDates, saverDates, today: '2027-01-11' })).toBe(3);
});
