import { test } from './support/fixtures';
import { createStreakWithMissedDay, setStoreBehavior } from './support/pro';

test('paywall and subscription', async ({ app }) => {
  const account = await app.signIn();
  await app.open('Subscription');
  await app.getButton('See Pro plans').waitFor();
  await app.capture('pro-subscription-free');
  await app.getButton('See Pro plans').click();
  await app.getButton('Start 7-day free trial').click();
  await app.getText('Welcome to Pro!').waitFor();
  await app.capture('pro-welcome');
  await app.getButton('Continue').click();
  await app.capture('pro-subscription-trial');
  await app.getButton(/^Switch to Lifetime/).click();
  await app.getButton('Buy Lifetime Pro').waitFor();
  await app.capture('pro-paywall-lifetime');
  await app.getButton('Close').click();

  await account.call('POST', '/dev/entitlement', { tier: 'pro', expiresAt: new Date() });
  await app.getButton('Renew Pro').waitFor();
  await app.capture('pro-subscription-expired');
  await setStoreBehavior(app, 'unavailable');
  await app.getButton('Renew Pro').click();
  await app.getText('Purchases are unavailable').waitFor();
  await app.capture('pro-paywall-unavailable');
  await account.call('POST', '/dev/entitlement', { tier: 'lifetime' });
  await app.getButton('Continue').click();
  await app.capture('pro-subscription-lifetime');
});

test('purchases that do not complete', async ({ app }) => {
  await app.signIn();
  await app.open('Paywall', { feature: 'everyAirport' });
  await app.getButton('Start 7-day free trial').waitFor();
  await app.capture('pro-paywall');
  for (const behavior of ['cancelled', 'pending', 'failed'] as const) {
    await setStoreBehavior(app, behavior);
    await app.getButton('Start 7-day free trial').click();
    await app.capture(`pro-paywall-${behavior}`);
  }
  await app.getButton(/^Restore/).click();
  await app.getText('no active Pro plan').waitFor();
  await app.getText('Payment is charged').scrollIntoViewIfNeeded();
  await app.capture('pro-paywall-nothing-to-restore');
});

test('paywall without prices', async ({ app }) => {
  await app.signIn();
  await app.stallRequests('/billing/**');
  await app.open('Paywall');
  await app.getText('Getting prices').waitFor();
  await app.capture('pro-paywall-loading');
  await app.failRequests('/billing/**');
  await app.open('Paywall');
  await app.getButton('Retry').waitFor();
  await app.capture('pro-paywall-error');
  await app.setOffline(true);
  await app.capture('pro-paywall-offline');
});

test('streak-savers with Pro', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveAttempts(createStreakWithMissedDay(10));
  await app.open();
  await app.getButton('Use my free Pro saver').waitFor();
  await app.capture('pro-saver-offer');
  await app.failRequests('/billing/saver-days');
  await app.getButton('Use my free Pro saver').click();
  await app.getText('Something went wrong').waitFor();
  await app.capture('pro-saver-offer-error');
  await app.restoreRequests('/billing/saver-days');
  await app.getButton('Use my free Pro saver').click();
  await app.getText('Streak saved!').waitFor();
  await app.open('StreakSavers');
  await app.getButton(/^Buy a saver for/).waitFor();
  await app.capture('pro-savers');
});

test('streak-savers without Pro', async ({ app }) => {
  const account = await app.signIn();
  await account.saveAttempts(createStreakWithMissedDay(3));
  await setStoreBehavior(app, 'cancelled');
  await app.open('StreakSavers');
  await app.getText('Save your 3-day streak?').waitFor();
  await app.getButton(/^Buy a saver for/).click();
  await app.capture('pro-savers-cancelled');
  await app.setOffline(true);
  await app.capture('pro-savers-offline');
});
