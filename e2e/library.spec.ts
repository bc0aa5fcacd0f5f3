import { hasFaaData } from './support/library';
import { expect, test } from './support/fixtures';

test('a deep link opens a page, and its bookmark reaches a second phone', async ({
  app,
  secondApp,
}) => {
  const account = await app.signIn();
  await app.open('LibraryReader', { doc: '14-cfr-91', locator: '91.155' });
  await expect(app.getText('General Operating and Flight Rules')).toBeVisible();
  await app.getButton('Add bookmark').click();

  await secondApp.signIn(account);
  await secondApp.open('Library');
  await expect(secondApp.getButton(/^14 CFR 91\.155/)).toBeVisible();
});

test('a search result opens its page, which drills the questions that cite it', async ({ app }) => {
  await app.signIn();
  await app.open('Library');
  await app.getButton('Search the Library').click();
  await app.getButton('91.155').click();
  await app.getButton(/^14 CFR 91\.155/).click();
  await app.getButton(/^Drill \d+ questions/).click();
  await expect(app.getButton('Check')).toBeVisible();
});

test('an interrupted download resumes after a relaunch, then reads and searches offline', async ({
  app,
}) => {
  test.skip(!hasFaaData, 'needs the FAA data');
  await app.signIn();
  await app.open('LibraryDocument', { doc: '14 CFR 121' });
  await app.page.route('**/files/text?*', (route) =>
    route.request().headers().range.startsWith('bytes=0-') ? route.continue() : route.abort(),
  );
  await app.getButton('Download text').click();
  await expect(app.getText(/^Paused/)).toBeVisible();

  await app.page.unroute('**/files/text?*');
  await app.open('LibraryDocument', { doc: '14 CFR 121' });
  await app.getButton('Resume text').click();
  await expect(app.getText(/^On this phone/)).toBeVisible();

  await app.setOffline(true);
  await app.open('LibrarySearch', { doc: '14 CFR 121' });
  await app.page.getByRole('textbox').fill('megaphones');
  await app.getButton(/^14 CFR 121\.309/).click();
  await expect(app.getButton('Add bookmark')).toBeVisible();
  await expect(app.getText(/portable battery-powered megaphone/)).toBeVisible();
});
