import { test } from './support/fixtures';
import { chooseLogbookFile } from './support/logbook';

test('a full logbook', async ({ app }) => {
  await app.signIn({ email: 'pro@runup.test' });
  await app.open('Logbook');
  await app.getText('Day passengers').waitFor();
  await app.capture('logbook');
  await app.getButton(/Day passengers/).click();
  await app.capture('logbook-currency');
  await app.page.keyboard.press('Escape');
  await app.getButton(/Can I fly/).click();
  await app.getText('With passengers').click();
  await app.getText('At night').click();
  await app.capture('logbook-can-i-fly');
  await app.getButton('Back').click();
  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 500);
  await app.capture('logbook-flights');
  await app.getButton('Log a flight').click();
  await app.capture('logbook-entry');
  await app.getButton('More').click();
  await app.getButton(/^Save$/).click();
  await app.page.getByLabel('Approaches').scrollIntoViewIfNeeded();
  await app.capture('logbook-entry-more');
  await app.open('PilotCredentials');
  await app.getText('Your dates').waitFor();
  await app.capture('logbook-credentials');
  await app.open('LogbookAircraft');
  await app.getButton(/N172RU/).click();
  await app.capture('logbook-aircraft');
});

test("a student's first import", async ({ app }) => {
  await app.signIn();
  await app.open('Logbook');
  await app.getText('Your logbook starts here').waitFor();
  await app.capture('logbook-empty');
  await app.getButton('Import a logbook').click();
  await chooseLogbookFile(
    app,
    'Date,Aircraft,Type,Class,Route,Total,Dual,Solo,Landings\n2026-11-20,N172RU,C172S,ASEL,KPAO KHAF,11.3,11.3,,3\n2026-12-02,N172RU,C172S,ASEL,KPAO,4.1,,4.1,6\n2026-12-32,N172RU,C172S,ASEL,KPAO,1,,,1',
  );
  await app.getButton('Import 2 entries').waitFor();
  await app.capture('logbook-import');
  await app.getButton('Import 2 entries').click();
  await app.getButton(/^Totals/).click();
  await app.capture('logbook-totals');
});
