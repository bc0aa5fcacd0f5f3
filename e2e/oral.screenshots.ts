import { FLIGHT_PLAN_REPORT, submitOralAnswer } from './support/bot';
import { test } from './support/fixtures';

test('the mock oral of a free user', async ({ app }) => {
  await app.signIn();
  await app.open('MockOral');
  await app.getText('Rehearse your oral exam').waitFor();
  await app.capture('oral-locked');
});

test('a mock oral', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveRecords('testReports', FLIGHT_PLAN_REPORT);
  await app.open('MockOral');
  await app.getButton('Start the oral').waitFor();
  await app.capture('oral-briefing');

  await app.getButton('Start the oral').click();
  await app.capture('oral-question');

  await app.getButton('Record').click();
  await app.capture('oral-microphone-denied');

  await submitOralAnswer(app, 'The pilot closes it');
  await app.capture('oral-follow-up');

  await app.setSetting('transcript', 'They start looking after an hour');
  await app.getButton('Record').click();
  await app.capture('oral-listening');

  await app.getButton('That’s my answer').click();
  await app.capture('oral-graded');

  await app.getButton('Close').click();
  await app.capture('oral-exit');

  await app.getButton('End and debrief').click();
  await app.getText('By ACS area').waitFor();
  await app.capture('oral-debrief');
});
