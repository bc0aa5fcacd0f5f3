import { askBot, FLIGHT_PLAN_REPORT, submitOralAnswer } from './support/bot';
import { expect, test } from './support/fixtures';

test('acceptance 04: the sixth bot question of a day opens the paywall', async ({ app }) => {
  const account = await app.signIn();
  for (let index = 0; index < 4; index++) {
    await account.call('POST', '/bot', { question: 'What is density altitude?' });
  }
  await app.open('Bot');
  await expect(app.getText('1 left today')).toBeVisible();
  await askBot(app, 'how much fuel do I need for night VFR');
  await expect(app.getButton(/14 CFR 91.151/)).toBeVisible();
  await expect(app.getText('0 left today')).toBeVisible();

  const refusal = app.page.waitForResponse((response) => response.status() === 402);
  await askBot(app, 'Cessna 172S best glide speed');
  await refusal;
  await expect(app.getText('Ask as much as you like')).toBeVisible();

  await app.getButton('Start 7-day free trial').click();
  await expect(app.getText('68 KIAS')).toBeVisible();
});

test('a mock oral starts from the test report, follows up and survives a relaunch', async ({
  app,
}) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveRecords('testReports', FLIGHT_PLAN_REPORT);
  await app.setSetting('transcript', 'the pilot does, or a search starts after forty minutes');
  await app.open('MockOral');
  await app.getText(FLIGHT_PLAN_REPORT['private-airplane'].acsCodes.join()).waitFor();
  await app.getButton('Start the oral').click();
  await expect(app.getText('Who closes a VFR flight plan')).toBeVisible();
  await app.getButton('Record').click();
  await app.getButton('That’s my answer').click();
  await expect(app.getText('Follow-up · 1 of 2 key points')).toBeVisible();

  await app.open('MockOral');
  await submitOralAnswer(app, '0.5 hours after my ETA');
  await app.page.getByRole('checkbox', { name: /A search begins/ }).click();
  await expect(app.getText('2 of 2 key points')).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('End and debrief').click();
  await expect(app.getText('1 of 1 answered well')).toBeVisible();
  await expect
    .poll(async () => (await account.readChanges()).attempts)
    .toMatchObject([{ kind: 'oral', scorePercent: 100, details: { title: 'Mock oral' } }]);
});
