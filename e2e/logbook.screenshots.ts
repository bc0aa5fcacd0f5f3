import { test } from './support/fixtures';
import { chooseLogbookFile } from './support/logbook';

const STUDENT_CSV = [
  'Date,Aircraft,Type,Class,Route,Total,Dual,Solo,Landings',
  '2026-11-20,N172RU,C172S,ASEL,KPAO KHAF KWVI KSNS KMRY KCVH KRHV KPAO,11.3,11.3,,3',
  '2026-12-02,N8821Q,Diamond DA20-C1 Eclipse with a G500 panel,,KPAO,4.1,,4.1,6',
  '2026-12-32,N172RU,C172S,ASEL,KPAO,1,,,1',
].join('\n');

test('a full logbook', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn({ email: 'pro@runup.test' });
  await app.open('Logbook');
  await app.getText('Day passengers').waitFor();
  await app.capture('logbook');

  await app.getButton(/Day passengers/).click();
  await app.capture('logbook-currency');
  await app.getButton('Close').click();

  await app.getButton('Import and export').click();
  await app.capture('logbook-transfer');
  await app.getButton('Close').click();

  await app.getButton(/Can I fly/).click();
  await app.getText('With passengers').click();
  await app.getText('At night').click();
  await app.capture('logbook-flight-check');
  await goBack();

  await app.getButton('Totals').click();
  await app.capture('logbook-totals');
  await goBack();

  await app.getButton('Ratings').click();
  await app.capture('logbook-credentials');
  await app.getText('Part 107 test').scrollIntoViewIfNeeded();
  await app.capture('logbook-credentials-end');
  await goBack();

  await app.getButton(/^Aircraft/).click();
  await app.getButton(/N172RU/).click();
  await app.capture('logbook-aircraft-sheet');
  await app.getButton('Close').click();
  await goBack();

  await app.getButton('Search').click();
  await app.page.getByLabel('Search flights').fill('KPAO');
  await app.capture('logbook-search');
  await app.page.getByLabel('Search flights').fill('KJFK');
  await app.capture('logbook-search-empty');
  await app.getButton('Back').click();

  await app.getButton('Log a flight').click();
  await app.capture('logbook-entry');
  await app.getButton('Night, IFR and more').click();
  await app.page.getByLabel('Approaches').scrollIntoViewIfNeeded();
  await app.capture('logbook-entry-more');
});

test('an empty logbook', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn();
  await app.open('Logbook');
  await app.getText('Your logbook starts here').waitFor();
  await app.capture('logbook-empty');

  await app.getButton(/Can I fly/).click();
  await app.capture('logbook-flight-check-empty');
  await goBack();

  await app.getButton(/^Aircraft/).click();
  await app.capture('logbook-aircraft-empty');
  await app.getButton('Add aircraft').click();
  await app.getButton('Save aircraft').click();
  await app.capture('logbook-aircraft-invalid');
  await app.getButton('Close').click();
  await goBack();

  await app.getButton('Log a flight').click();
  await app.getButton(/^Save$/).click();
  await app.capture('logbook-entry-invalid');
});

test("a student's first import", async ({ app }) => {
  await app.signIn();
  await app.open('Logbook');
  await app.getButton('Import a logbook').click();
  await app.capture('logbook-import-start');

  await chooseLogbookFile(app, 'Name,Price\nOil,9');
  await app.getText('No header row').waitFor();
  await app.capture('logbook-import-error');

  await chooseLogbookFile(app, 'Date,Total\n03/04/2026,1');
  await app.getButton('Day comes first').waitFor();
  await app.capture('logbook-import-date-order');
  await app.getButton('Day comes first').click();

  await chooseLogbookFile(app, STUDENT_CSV);
  await app.getButton('Import 2 entries').waitFor();
  await app.capture('logbook-import');

  await app.getButton('Import 2 entries').click();
  await app.getButton(/KWVI/).scrollIntoViewIfNeeded();
  await app.capture('logbook-long-names');

  await app.getButton(/^Aircraft/).click();
  await app.capture('logbook-aircraft');
  await app.getButton('Back').click();

  await app.getButton('Totals').click();
  await app.capture('logbook-totals-student');
});
