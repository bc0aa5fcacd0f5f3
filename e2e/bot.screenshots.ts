import { askBot, FLIGHT_PLAN_REPORT, submitOralAnswer } from './support/bot';
import { test } from './support/fixtures';

test('study bot', async ({ app }) => {
  await app.signIn();
  await app.open('Bot');
  await app.getText('5 left today').waitFor();
  await app.capture('bot-welcome');
  await askBot(app, 'what are the signs of carb ice');
  await app.getText('4 left today').waitFor();
  await app.capture('bot-answer');
  await askBot(app, 'KPIT 091955Z 22015G25KT 3SM -RA OVC010 18/16 A2992');
  await app.getText('3 left today').waitFor();
  await app.capture('bot-metar');
  await askBot(app, '172S speeds');
  await app.getText('2 left today').waitFor();
  await app.capture('bot-aircraft');
  await askBot(app, 'best pizza recipe');
  await app.getText('didn’t count').waitFor();
  await app.setOffline(true);
  await askBot(app, 'what is a TFR');
  await app.getButton('Retry').waitFor();
  await app.capture('bot-declined-offline');
  await app.open('MockOral');
  await app.getText('Rehearse your oral exam').waitFor();
  await app.capture('oral-locked');
});

test('mock oral', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro' });
  await account.saveRecords('testReports', FLIGHT_PLAN_REPORT);
  await app.open('MockOral');
  await app.getButton('Start the oral').waitFor();
  await app.capture('oral-briefing');
  await app.getButton('Start the oral').click();
  await app.capture('oral-question');
  await submitOralAnswer(app, 'The pilot closes it');
  await app.capture('oral-follow-up');
  await submitOralAnswer(app, 'They start looking after an hour');
  await app.capture('oral-graded');
  await app.getButton('Close').click();
  await app.capture('oral-exit');
  await app.getButton('End and debrief').click();
  await app.getText('By ACS area').waitFor();
  await app.capture('oral-debrief');
});
