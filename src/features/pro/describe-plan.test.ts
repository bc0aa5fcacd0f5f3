import { describePlan } from './describe-plan';

const MONTHLY = { tier: 'pro', trial: false, expiresAt: '2027-02-11T12:00:00' } as const;

it('gives the renewal date of a renewing subscription', () => {
  expect(describePlan({ ...MONTHLY, willRenew: true }, false).detail).toBe(
    'Renews on Feb 11, 2027.',
  );
});

it('gives the end date of a cancelled subscription', () => {
  expect(describePlan(MONTHLY, false).detail).toBe('Ends on Feb 11, 2027.');
});

it('describes an expired subscription as the free plan', () => {
  expect(describePlan(MONTHLY, true).title).toBe('Free');
});
