import { hasFaaData } from './support/library';
import { expect, test } from './support/fixtures';

test('library shelves and documents', async ({ app }) => {
  await app.signIn();
  await app.open('Library');
  await expect(app.getText('Look it up')).toBeVisible();
  await app.capture('library-home');
  await app.getButton(/^Downloads/).scrollIntoViewIfNeeded();
  await app.capture('library-home-end');
  await app.getButton(/^Downloads/).click();
  await app.capture('library-downloads-empty');
  await app.getButton('Browse handbooks').click();
  await app.capture('library-shelf');
  await app.getButton(/^Pilot's Handbook/).click();
  await app.capture('library-document');
  await app.getButton('Aerodynamics of Flight').click();
  await app.page.mouse.wheel(0, 500);
  await app.capture('library-contents');

  await app.open('LibraryDocument', { doc: '14-cfr-91' });
  await app.getButton('Go to').click();
  await app.page.getByLabel('Number of the section').fill('9999');
  await app.page.keyboard.press('Enter');
  await app.capture('library-go-to');
  await app.open('LibraryReader', { doc: 'unknown', locator: '1' });
  await expect(app.getText('Not in the Library')).toBeVisible();
  await app.capture('library-unknown');
});

test('library reader', async ({ app }) => {
  await app.signIn();
  const pages = {
    regulation: { doc: '14 CFR 91', locator: '91.155', keyTerms: 'Clear of clouds' },
    paragraphs: { doc: '14 CFR 61', locator: '61.57', keyTerms: 'preceding 90 days' },
    aim: { doc: 'AIM', locator: '4-3-13' },
    standard: { doc: 'FAA-S-ACS-6C', locator: '2' },
    handbook: { doc: 'FAA-H-8083-25C', locator: '5-25', keyTerms: 'critical AOA' },
  };
  for (const [name, params] of Object.entries(pages)) {
    await app.open('LibraryReader', params);
    await app.getButton('Add bookmark').click();
    await app.capture(`library-reader-${name}`);
  }
  await app.page.mouse.move(200, 400);
  await app.page.mouse.wheel(0, 10_000);
  await app.capture('library-reader-end');
  await app.getButton('Text size').click();
  await app.capture('library-text-size');
  await app.open('Library');
  await expect(app.getText('Continue reading')).toBeVisible();
  await app.capture('library-home-returning');
});

test('library without the server', async ({ app }) => {
  await app.signIn();
  await app.stallRequests('/library/**');
  await app.open('LibraryReader', { doc: '14 CFR 121', locator: '121.1' });
  await app.getButton('Add bookmark').waitFor();
  await app.capture('library-reader-loading');
  await app.failRequests('/library/**');
  await app.open('LibraryReader', { doc: '14 CFR 121', locator: '121.1' });
  await app.getButton('Retry').waitFor();
  await app.capture('library-reader-error');
  await app.getButton('Contents').click();
  await app.getButton('Retry').waitFor();
  await app.capture('library-document-error');
  await app.setOffline(true);
  await app.open('LibraryReader', { doc: '14 CFR 121', locator: '121.1' });
  await expect(app.getText('Needs connection')).toBeVisible();
  await app.capture('library-reader-offline');
  await app.getButton('Contents').click();
  await app.capture('library-document-offline');
});

test('library search', async ({ app }) => {
  await app.signIn();
  await app.open('LibrarySearch');
  await expect(app.getButton('Density altitude')).toBeVisible();
  await app.capture('library-search');
  await app.getButton('Density altitude').click();
  await app.capture('library-search-results');
  await app.page.getByRole('textbox').fill('zeppelin lasagna');
  await app.capture('library-search-empty');
  await app.setOffline(true);
  await app.page.getByRole('textbox').fill('ground effect');
  await expect(app.getText(/^Offline results/)).toBeVisible();
  await app.capture('library-search-offline');
});

test('library downloads', async ({ app }) => {
  test.skip(!hasFaaData, 'needs the FAA data');
  await app.signIn();
  await app.open('LibraryDocument', { doc: 'wbh' });
  await app.getButton('Download text').click();
  await app.page.route('**/files/pdf?*', (route) =>
    Number(/\d+/.exec(route.request().headers().range)) < 5_000_000 ? route.continue() : undefined,
  );
  await app.getButton('Download PDF').click();
  await expect(app.getText(/^5\.2 MB of/)).toBeVisible();
  await app.capture('library-downloading');
  await app.getButton('Pause PDF').click();
  await app.getButton('Remove text').click();
  await app.capture('library-remove');
  await app.open('LibraryPdf', { doc: 'wbh', pdfPage: '20' });
  await expect(app.getButton('Resume PDF')).toBeVisible();
  await app.capture('library-pdf-download');
});
