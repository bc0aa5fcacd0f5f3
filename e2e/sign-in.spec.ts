import { expect, test } from './support/fixtures';
import { completeOnboarding, createEmail, requestCode, signInByEmail } from './support/onboarding';

test('a new pilot signs in by email, onboards, and finds the same account on a second phone', async ({
  app,
  secondApp,
}) => {
  const email = createEmail();
  await app.open();
  await signInByEmail(app, email);
  await completeOnboarding(app);
  await expect(app.page.getByRole('tab', { name: 'Path' })).toBeVisible();

  await secondApp.open();
  await signInByEmail(secondApp, ` ${email.toUpperCase()} `);
  await expect(secondApp.page.getByRole('tab', { name: 'Path' })).toBeVisible();
});

test('a wrong code is refused with a reason', async ({ app }) => {
  await app.open();
  await requestCode(app, 'wrong-code@runup.test');
  await app.page.getByLabel('6-digit code').fill('123456');
  await expect(app.page.getByRole('alert')).toContainText(/code/);
});

test('a revoked session returns to sign-in', async ({ app }) => {
  const account = await app.signIn();
  await app.open();
  await expect(app.page.getByRole('tab', { name: 'Path' })).toBeVisible();
  await account.call('POST', '/auth/sign-out');
  await expect(app.getText('Please sign in again')).toBeVisible();
});

test('an offline launch stays signed in', async ({ app }) => {
  await app.signIn();
  await app.open();
  await expect(app.page.getByRole('tab', { name: 'Path' })).toBeVisible();
  await app.setOffline(true);
  await app.open();
  await expect(app.getText('Offline. Your work syncs')).toBeVisible();
});

test("the build has the theme's styles", async ({ app }) => {
  await app.open();
  await expect(app.getText('From first lesson')).toHaveCSS('font-size', '24px');
});
