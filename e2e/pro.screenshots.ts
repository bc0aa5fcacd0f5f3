import { test } from './support/fixtures';
import { createStreakWithMissedDay, setStoreBehavior } from './support/pro';

test('paywall and subscription', async ({ app }) => {
  const account = await app.signIn();
  await app.open('Paywall', { feature: 'everyAirport' });
  await app.getButton('Start 7-day free trial').waitFor();
  await app.capture('pro-paywall');
  await setStoreBehavior(app, 'failed');
  await app.getButton('Start 7-day free trial').click();
  await app.getText('Payment is charged').scrollIntoViewIfNeeded();
  await app.capture('pro-paywall-failed');

  await setStoreBehavior(app, 'purchased');
  await app.open('Subscription');
  await app.getButton('See Pro plans').click();
  await app.getButton('Start 7-day free trial').click();
  await app.getText('Welcome to Pro!').waitFor();
  await app.capture('pro-welcome');
  await app.getButton('Continue').click();
  await app.capture('pro-subscription-trial');

  await account.call('POST', '/dev/entitlement', { tier: 'pro', expiresAt: new Date() });
  await app.getButton('Renew Pro').waitFor();
  await app.capture('pro-subscription-expired');
  await setStoreBehavior(app, 'unavailable');
  await app.getButton('Renew Pro').click();
  await app.getText('Purchases are unavailable').waitFor();
  await app.capture('pro-paywall-unavailable');
});

test('streak-savers', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveAttempts(createStreakWithMissedDay(10));
  await app.open();
  await app.getButton('Use my free Pro saver').waitFor();
  await app.capture('pro-saver-offer');
  await app.getButton('Use my free Pro saver').click();
  await app.getText('Streak saved!').waitFor();
  await app.open('StreakSavers');
  await app.getButton(/^Buy a saver for/).waitFor();
  await app.capture('pro-savers');
});
