import { addMonths, endOfMonth, format } from 'date-fns';

import { expect, test } from './support/fixtures';
import { SKYHAWK, chooseLogbookFile } from './support/logbook';

test('acceptance 09: a flight review 23 months ago shows as due within 30 days', async ({
  app,
}) => {
  const reviewDate = addMonths(new Date(), -23);
  await app.signIn();
  await app.open('Logbook');
  await app.getButton('Log a flight').click();
  await app.getButton(/^Date/).click();
  await app.page.getByLabel('Picker value').fill(format(reviewDate, 'yyyy-MM-dd'));
  await app.getButton('Done').click();
  await app.page.getByLabel('Total time').fill('1.2');
  await app.getButton('Add aircraft').click();
  await app.page.getByLabel('Registration').fill('N172RU');
  await app.page.getByLabel('Type', { exact: true }).fill('C172S');
  await app.getText('Single-engine land').click();
  await app.getButton('Save aircraft').click();
  await app.getButton('Night, IFR and more').click();
  await app.page.getByRole('switch', { name: /^Flight review/ }).click();
  await app.getButton(/^Save$/).click();

  await expect(app.getText('Due soon: book it within 30 days')).toBeVisible();
  await expect(
    app.getText(`Through ${format(endOfMonth(addMonths(reviewDate, 24)), 'MMM d, yyyy')}`),
  ).toBeVisible();
});

test('a second import adds nothing, and a deleted entry comes back with undo', async ({ app }) => {
  const csv =
    'My flights\nDate;Aircraft;Route;Total\n03.04.2026;N1;KPAO-KHAF;1,5\n05.04.2026;N1;KHAF;oops\n';
  await app.signIn();
  await app.open('Logbook');
  await app.getButton('Import a logbook').click();
  await chooseLogbookFile(app, csv);
  await app.getButton('Day comes first').click();
  await expect(app.getText('Total time: cannot read “oops”.')).toBeVisible();
  await app.getButton('Import 1 entry').click();
  await expect(app.getText('April 2026')).toBeVisible();

  await app.getButton(/KPAO → KHAF/).click();
  await app.getButton('Delete entry').click();
  await expect(app.getText('Your logbook starts here')).toBeVisible();
  await app.getButton('Undo').click();
  await expect(app.getText('April 2026')).toBeVisible();

  await app.open('LogbookImport');
  await chooseLogbookFile(app, csv);
  await app.getButton('Day comes first').click();
  await expect(app.getButton('Nothing new to import')).toBeDisabled();
});

test.describe('on a Los Angeles evening', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an entry keeps its calendar date through a sync and an edit (case B03)', async ({
    app,
  }) => {
    await app.page.clock.install({ time: new Date('2026-03-30T18:30:00-07:00') });
    const account = await app.signIn();
    await account.saveRecords('logAircraft', SKYHAWK);
    await app.open('Logbook');
    await app.getButton('Log a flight').click();
    await app.page.getByLabel('Total time').fill('1');
    await app.getText('N172RU · C172S').click();
    await app.getButton(/^Save$/).click();
    await app.getButton(/^KPAO, /).click();
    await app.page.getByLabel('Remarks').fill('Edited');
    await app.getButton(/^Save$/).click();

    const readEntry = async () =>
      (await account.readChanges()).records.find(({ collection }) => collection === 'logEntries')
        ?.fields;
    await expect.poll(readEntry).toMatchObject({ date: '2026-03-30', remarks: 'Edited' });
  });
});
