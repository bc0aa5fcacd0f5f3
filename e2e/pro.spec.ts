import { expect, test } from './support/fixtures';
import { createStreakWithMissedDay, setStoreBehavior } from './support/pro';

test('acceptance 06: the monthly saver keeps a 10-day streak and is marked used', async ({
  app,
}) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveAttempts(createStreakWithMissedDay(10));
  await app.open();
  await expect(app.getText('Save your 10-day streak?')).toBeVisible();

  await app.getButton('Use my free Pro saver').click();

  await expect(app.getText('Streak saved!')).toBeVisible();
  await app.open('StreakSavers');
  await expect(app.getText('10-day streak')).toBeVisible();
  await expect(app.getText(/^Used$/)).toBeVisible();
});

test('a free pilot buys a saver from the offer', async ({ app }) => {
  const account = await app.signIn();
  await account.saveAttempts(createStreakWithMissedDay(3));
  await app.open();

  await app.getButton('Buy a saver for $0.99').click();

  await expect(app.getText('Streak saved!')).toBeVisible();
});

test('declining the saver resets the streak', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveAttempts(createStreakWithMissedDay(3));
  await app.open();

  await app.getButton('Let it reset').click();

  await expect(app.getText('Save your 3-day streak?')).toBeHidden();
  await expect(app.getButton('Streak: 0 days')).toBeVisible();
});

test('the trial returns to the tapped item, unlocked', async ({ app }) => {
  await app.signIn();
  await app.open('StreakSavers');
  await app.getButton(/^Monthly saver/).click();
  await expect(app.getText('A streak-saver every month')).toBeVisible();

  await app.getButton('Start 7-day free trial').click();

  await expect(app.getText(/^Ready$/)).toBeVisible();
});

for (const [behavior, expectedMessage] of [
  ['cancelled', 'You were not charged'],
  ['failed', 'The purchase did not go through'],
]) {
  test(`a ${behavior} purchase grants nothing`, async ({ app }) => {
    const account = await app.signIn();
    await setStoreBehavior(app, behavior);
    await app.open('Paywall');

    await app.getButton('Start 7-day free trial').click();

    await expect(app.getText(expectedMessage)).toBeVisible();
    expect(await account.call('GET', '/billing/entitlement')).toMatchObject({ tier: 'free' });
  });
}

test('a plan expires while the app is open', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await app.open('Subscription');
  await expect(app.getText('Pro monthly')).toBeVisible();

  await account.call('POST', '/dev/entitlement', {
    tier: 'pro',
    expiresAt: new Date(Date.now() + 1000),
  });

  await expect(app.getText('Your Pro plan ended on')).toBeVisible();
});

test('Restore purchases brings back Lifetime', async ({ app }) => {
  const account = await app.signIn();
  await app.open('Subscription');
  await app.getButton('See Pro plans').click();
  await app.page.getByRole('radio', { name: /^Lifetime/ }).click();
  await app.getButton('Buy Lifetime Pro').click();
  await app.getButton('Continue').click();
  await account.call('POST', '/dev/entitlement', { tier: 'free' });
  await expect(app.getButton('See Pro plans')).toBeVisible();

  await app.getButton('Restore purchases').click();

  await expect(app.getText('Lifetime Pro')).toBeVisible();
});
