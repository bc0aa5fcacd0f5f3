import { askBot } from './support/bot';
import { test } from './support/fixtures';

test('each kind of bot answer', async ({ app }) => {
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

  await askBot(app, '14 CFR 91.151');
  await app.getText('1 left today').waitFor();
  await app.capture('bot-regulation');

  await app.getButton('Clear chat').click();
  await app.capture('bot-clear');
});

test('bot questions without an answer', async ({ app }) => {
  const account = await app.signIn();
  await app.open('Bot');
  await askBot(app, 'best pizza recipe');
  await app.getText('didn’t count').waitFor();
  await app.setOffline(true);
  await askBot(app, 'what is a TFR');
  await app.getButton('Retry').waitFor();
  await app.capture('bot-declined-offline');
  await app.setOffline(false);

  await app.failRequests('/bot');
  await app.getButton('Retry').click();
  await app.getText('Something went wrong').waitFor();
  await app.capture('bot-error');
  await app.restoreRequests('/bot');

  for (let index = 0; index < 5; index++)
    await account.call('POST', '/bot', { question: 'What is density altitude?' });
  await app.getButton('Retry').click();
  await app.getText('Ask as much as you like').waitFor();
  await app.getButton('Close').click();
  await app.capture('bot-locked');

  await app.stallRequests('/bot');
  await askBot(app, 'what is a NOTAM');
  await app.capture('bot-loading');
});
