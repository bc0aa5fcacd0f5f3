import { readFile, writeFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { chooseFile, printPdf, printSchoolChecklist, uploadPdf } from './support/uploads';

const JOB_TIMEOUT_MS = 60_000;

test('upload, review, edit and export', async ({ app, page }) => {
  await app.signIn();
  await app.open('UploadChecklist');
  await expect(app.getButton(/Choose a PDF/)).toBeVisible();
  await app.capture('upload');
  await uploadPdf(app, await printSchoolChecklist(page));
  await expect(app.getText('Your checklist is ready')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await app.capture('upload-ready');

  await app.getButton('Open checklist').click();
  await app.capture('own-checklist');
  const download = page.waitForEvent('download');
  await app.getButton('Export PDF').click();
  const html = await readFile(await (await download).path(), 'utf8');
  await writeFile('output/screenshots/own-checklist.pdf', await printPdf(page, html));
  await app.openTab('Emergency');
  await app.getButton('Original').click();
  await app.capture('own-checklist-original');
  await app.getButton('Hide').click();
  await app.getButton(/^View$/).click();
  await app.capture('own-checklist-left-out');
  await app.getButton('Dismiss these lines').click();
  await app.getButton(/^Practice Engine fire/).click();
  await app.capture('own-checklist-practice');
  await app.getButton('Back').click();
  await app.getButton('Edit checklist').click();
  await app.capture('own-checklist-edit');
  await app.getButton(/Name and tabs/).click();
  await app.capture('own-checklist-tabs');
  await app.getButton('Rename Abnormal').click();
  await app.capture('own-checklist-tab-dialog');

  await app.open('UploadChecklist');
  await uploadPdf(app, Buffer.from('%PDF-1.4 truncated'));
  await expect(app.getButton('Retry')).toBeVisible();
  await app.capture('upload-failed');
  await app.open('Checklists');
  await app.getButton(/Start from blank/).scrollIntoViewIfNeeded();
  await app.capture('own-checklists');
  await app.getButton(/Start from blank/).click();
  await app.capture('own-checklist-blank');
  await app.setOffline(true);
  await app.open('UploadChecklist');
  await expect(app.getText(/read on our server/)).toBeVisible();
  await app.capture('upload-offline');
});

test('photo with an uncertain item', async ({ app, page }) => {
  await page.setContent(`<body style="font: 20px/1.6 sans-serif; padding: 20px"><h3>Before landing</h3>
    Fuel selector - BOTH<br>Mixture - RICH<br>Carburetor heat ON<br>Seat belts - SECURE<br>Landing light - ON`);
  const buffer = await page.screenshot();
  await app.signIn();
  await app.open('UploadChecklist');
  await chooseFile(app, /Choose photos/, { name: 'card.png', mimeType: 'image/png', buffer });
  await expect(app.getText('Photo 1')).toBeVisible();
  await app.capture('upload-selected');
  await app.getButton(/^Upload$/).click();
  await app.capture('upload-processing');
  await app.getButton('Open checklist').click({ timeout: JOB_TIMEOUT_MS });
  await app.capture('own-checklist-uncertain');
  await app
    .getButton(/Check against page/)
    .first()
    .click();
  await app.capture('own-checklist-item');
});
