import { test } from './support/fixtures';
import { completeOnboarding, requestCode } from './support/onboarding';

test('sign-in and onboarding', async ({ app, page }) => {
  await app.open();
  await app.getText('From first lesson').waitFor();
  await app.capture('sign-in');
  await page.getByLabel('Email', { exact: true }).fill('bessie');
  await app.getButton('Email me a code').click();
  await app.capture('sign-in-invalid-email');
  await app.setOffline(true);
  await page.getByLabel('Email', { exact: true }).fill('bessie@runup.test');
  await app.getButton('Email me a code').click();
  await app.getButton('Retry').waitFor();
  await app.capture('sign-in-offline');
  await app.setOffline(false);

  await requestCode(app, `elizabeth.bessie.coleman${Date.now() % 100_000}@runup.test`);
  await app.capture('sign-in-code');
  await page.getByLabel('6-digit code').fill('123456');
  await page.getByRole('alert').waitFor();
  await app.capture('sign-in-wrong-code');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByLabel('Your name').waitFor();
  await completeOnboarding(app, (stepIndex) => app.capture(`onboarding-${stepIndex + 1}`));
});

test('first sync and an expired session', async ({ app }) => {
  await app.signIn();
  await app.stallRequests('/sync*');
  await app.open();
  await app.getText('Loading your account').waitFor();
  await app.capture('first-sync-loading');
  await app.setOffline(true);
  await app.capture('first-sync-offline');
  await app.setOffline(false);
  await app.failRequests('/sync*');
  await app.open();
  await app.getButton('Retry').waitFor();
  await app.capture('first-sync-error');
  await app.failRequests('/sync*', 401, 'unauthorized');
  await app.getButton('Retry').click();
  await app.getText('Please sign in again').waitFor();
  await app.capture('sign-in-expired');
});
