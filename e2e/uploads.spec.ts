import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { printPdf, printSchoolChecklist, uploadPdf } from './support/uploads';

/** The first PDF that a machine reads includes the compilation of PDFium. */
const JOB_TIMEOUT_MS = 45_000;

test('acceptance 08 a two-page PDF becomes a tabbed checklist that exports', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.open('Checklists');
  await app.getButton(/Upload a checklist/).click();

  await uploadPdf(app, await printSchoolChecklist(page));
  await expect(app.getText('Your checklist is ready')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await app.getButton('Open checklist').click();

  await expect(app.getButton('Flight controls, FREE AND CORRECT')).toBeVisible();
  await app.openTab('Emergency');
  await expect(app.getButton('Mixture, IDLE CUTOFF')).toBeVisible();

  const download = page.waitForEvent('download');
  await app.getButton('Export PDF').click();
  const html = await readFile(await (await download).path(), 'utf8');
  expect(html.match(/class="item"/g)).toHaveLength(14);
  const pdf = await printPdf(page, html);
  expect(pdf.toString('latin1')).toContain('/Subtype /Link');
  await test.info().attach('export.pdf', { body: pdf, contentType: 'application/pdf' });
});

test('a damaged PDF fails with its reason and a Retry', async ({ app }) => {
  await app.signIn();
  await app.open('UploadChecklist');

  await uploadPdf(app, Buffer.from('%PDF-1.4 truncated'));

  await expect(app.getText('That file is damaged')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await expect(app.getButton('Retry')).toBeEnabled();
});

test('a checklist written offline reaches a second phone', async ({ app, secondApp, page }) => {
  const account = await app.signIn();
  await app.open('Checklists');
  await expect(app.getButton(/Start from blank/)).toBeVisible();
  await app.setOffline(true);

  await app.getButton(/Start from blank/).click();
  await app.getButton('Add an item').click();
  await page.getByLabel('Action').fill('Chocks');
  await page.getByLabel('Response').fill('REMOVE');
  await app.getButton('Save').click();
  await expect(app.getButton('Chocks, REMOVE')).toBeVisible();
  await app.setOffline(false);

  await secondApp.signIn(account);
  await secondApp.open('Checklists');
  await expect(secondApp.getButton('My checklist, 3 tabs · 1 item')).toBeVisible();
});

test('offline edits of one checklist on two phones are both kept', async ({ app, secondApp }) => {
  const account = await app.signIn();
  await secondApp.signIn(account);
  const items = [
    { id: '1', action: 'Throttle', response: '1700 RPM' },
    { id: '2', action: 'Magnetos', response: 'CHECK' },
  ];
  const tabs = [{ id: 'normal', name: 'Normal', category: 'normal', items }];
  await account.saveRecords('ownChecklists', { club: { title: 'Club', tabs } });
  for (const phone of [app, secondApp]) {
    await phone.open('OwnChecklist', { checklistId: 'club' });
    await expect(phone.getButton('Magnetos, CHECK')).toBeVisible();
    await phone.setOffline(true);
  }

  await app.getButton('Throttle, 1700 RPM').click();
  await app.page.getByLabel('Response').fill('1800 RPM');
  await app.getButton('Save').click();
  await secondApp.getButton('Throttle, 1700 RPM').click();
  await secondApp.page.getByLabel('Action').fill('Power');
  await secondApp.getButton('Save').click();
  await secondApp.getButton('Magnetos, CHECK').click();
  await secondApp.getButton('Delete item').click();
  await expect(secondApp.getText('Item deleted')).toBeVisible();
  for (const phone of [app, secondApp]) await phone.setOffline(false);

  for (const phone of [app, secondApp]) {
    await expect(phone.getButton('Power, 1800 RPM')).toBeVisible();
    await expect(phone.getButton('Magnetos, CHECK')).toBeHidden();
  }
});
