import { test } from './support/fixtures';
import { completeOnboarding, requestCode } from './support/onboarding';

test('sign-in, onboarding and More', async ({ app }) => {
  await app.open();
  await app.getText('From first lesson').waitFor();
  await app.capture('sign-in');
  await requestCode(app, `bessie${Date.now() % 100_000}@runup.test`);
  await app.page.getByLabel('6-digit code').fill('123456');
  await app.capture('sign-in-wrong-code');
  await app.page.getByLabel('6-digit code').fill('000000');
  await completeOnboarding(app, (stepIndex) => app.capture(`onboarding-${stepIndex + 1}`));
  await app.openTab('More');
  await app.capture('more');
  await app.setOffline(true);
  await app.page.mouse.wheel(0, 700);
  await app.capture('more-offline');
});
