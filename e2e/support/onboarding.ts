import { randomUUID } from 'node:crypto';

import type { AppDriver } from './app-driver';
import { callApi } from './test-account';

export const createEmail = () => `${randomUUID()}@example.com`;

export async function requestCode(app: AppDriver, email: string) {
  await app.page.getByLabel('Email', { exact: true }).fill(email);
  await app.getButton('Email me a code').click();
  await app.getText('Check your email').waitFor();
}

export async function signInByEmail(app: AppDriver, email: string) {
  await requestCode(app, email);
  const mail = await callApi('GET', `/dev/mail?to=${email.trim().toLowerCase()}`);
  await app.page.getByLabel('6-digit code').fill(mail.body.match(/\d{6}/)[0]);
}

/** Goes through onboarding with its defaults, calling `onStep` on each filled-in step. */
export async function completeOnboarding(
  app: AppDriver,
  onStep?: (stepIndex: number) => Promise<void>,
) {
  await app.page.getByLabel('Your name').fill('Bessie Cole');
  let stepIndex = 0;
  while (!(await app.getButton(/^Start$/i).isVisible())) {
    if (await app.getText('Where is your home airport?').isVisible()) {
      await app.page.getByLabel('Identifier, name or city').fill('palo');
      await app.page.getByRole('radio', { name: /KPAO/ }).click();
    }
    await onStep?.(stepIndex);
    await app.getButton('Continue').click();
    stepIndex += 1;
  }
  await onStep?.(stepIndex);
  await app.getButton(/^Start$/i).click();
}
