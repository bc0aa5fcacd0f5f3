import { readFile, writeFile } from 'node:fs/promises';

import type { Schemas } from '@/api/schemas';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { chooseFile, printPdf, printSchoolChecklist, uploadPdf } from './support/uploads';
import { API_URL } from './support/urls';

const JOB_TIMEOUT_MS = 60_000;
const LONG_TITLE = 'Valley Flying Club Cessna 172S Skyhawk G1000 normal and emergency procedures';

/** Answers for the job `pending`, since the server leaves some states too quickly to capture. */
async function serveJob(app: AppDriver, fields: Partial<Schemas['UploadJob']>) {
  const job = { id: 'pending', fileName: `${LONG_TITLE}.pdf`, ...fields };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(`${API_URL}/uploads/pending`, (route) =>
    route.fulfill({ headers, json: job }),
  );
}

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
  await app.getButton('Enlarge page').click();
  await app.capture('own-checklist-original-enlarged');
  await app.getButton('Close').click();
  await app.getButton('Hide').click();
  await app.getButton(/^View$/).click();
  await app.capture('own-checklist-left-out');
  await app.getButton('Back').click();
  await app.getButton(/^Practice Engine fire/).click();
  await app.capture('own-checklist-practice');
  await app.getButton('Back').click();
  await app.getButton('Edit checklist').click();
  await app.capture('own-checklist-edit');
  await app.getButton(/^Rename or move Engine fire/).click();
  await app.capture('own-checklist-section-dialog');
  await app.getButton('Cancel').click();
  await app.getButton(/Name and tabs/).click();
  await app.getButton('Add a tab').click();
  await app.getButton('Save').click();
  await app.capture('own-checklist-tab-dialog');
  await app.getButton('Cancel').click();
  await app.getButton('Delete checklist').click();
  await app.capture('own-checklist-delete-dialog');
});

test('photo with an uncertain item', async ({ app, page }) => {
  await page.setContent(`<body style="background: white; font: 20px/1.6 sans-serif; padding: 20px"><h3>Before landing</h3>
    Fuel selector - BOTH<br>Mixture - RICH<br>Carburetor heat ON<br>Seat belts - SECURE<br>Landing light - ON`);
  const buffer = await page.screenshot();
  await app.signIn();
  await app.open('UploadChecklist');
  await chooseFile(app, /Choose photos/, { name: 'card.png', mimeType: 'image/png', buffer });
  await expect(app.getText('Photo 1')).toBeVisible();
  await app.capture('upload-selected');
  await app.getButton(/^Upload$/).click();
  await app.getButton('Open checklist').click({ timeout: JOB_TIMEOUT_MS });
  await app.capture('own-checklist-uncertain');
  await app
    .getButton(/Check against page/)
    .first()
    .click();
  await app.capture('own-checklist-item');
});

test('upload requests that do not succeed', async ({ app }) => {
  await app.signIn();
  await app.open('UploadChecklist');
  const file = { name: `${LONG_TITLE}.pdf`, mimeType: 'application/pdf' };
  await chooseFile(app, /Choose a PDF/, { ...file, buffer: Buffer.alloc(21 * 1024 * 1024) });
  await app.getText('Uploads can be up to 20 MB.').waitFor();
  await app.capture('upload-too-large');
  await app.getButton(/^Remove/).click();

  await uploadPdf(app, Buffer.from('plain text'));
  await app.getText("isn't a PDF").waitFor();
  await app.capture('upload-unsupported');
  await app.stallRequests('/uploads');
  await app.getButton('Retry').click();
  await app.capture('upload-progress');
  await app.getButton('Cancel').click();
  await app.failRequests('/uploads');
  await app.getButton(/^Upload$/).click();
  await app.getText('Something went wrong').waitFor();
  await app.capture('upload-server-error');
  await app.setOffline(true);
  await app.getButton(/^Remove/).click();
  await app.getText(/read on our server/).waitFor();
  await app.capture('upload-offline');
});

test('camera denied', async ({ app }) => {
  await app.signIn();
  await app.setSetting('cameraPermission', 'denied');
  await app.open('UploadChecklist');
  await app.getButton(/^Take a photo/).click();
  await app.getText('The camera is off for Runup').waitFor();
  await app.capture('upload-camera-denied');
});

test('job states', async ({ app }) => {
  await app.signIn();
  await app.stallRequests('/uploads/pending');
  await app.open('UploadJob', { jobId: 'pending' });
  await app.getText('Loading').waitFor();
  await app.capture('upload-job-loading');
  await app.failRequests('/uploads/pending');
  await app.open('UploadJob', { jobId: 'pending' });
  await app.getButton('Retry').waitFor();
  await app.capture('upload-job-error');

  await serveJob(app, { state: 'queued' });
  await app.getButton('Retry').click();
  await app.getText('Waiting its turn').waitFor();
  await app.capture('upload-queued');
  await serveJob(app, { state: 'processing' });
  await app.getText('Reading your checklist').waitFor();
  await app.capture('upload-processing');
  await app.setOffline(true);
  await app.capture('upload-job-offline');
});

test('failed jobs', async ({ app, page }) => {
  await app.signIn();
  await app.open('UploadChecklist');
  const failingPdfs = {
    corrupt: Buffer.from('%PDF-1.4 truncated'),
    'not-checklist': await printPdf(
      page,
      '<p>The club meets on the first Monday of each month.</p>',
    ),
    'no-text': await printPdf(page, ''),
  };
  for (const [name, pdf] of Object.entries(failingPdfs)) {
    await uploadPdf(app, pdf);
    await app.getText('We couldn’t read it').waitFor({ timeout: JOB_TIMEOUT_MS });
    await app.capture(`upload-failed-${name}`);
    await app.getButton('Choose another file').click();
  }
});

test('long names, the list and a blank checklist', async ({ app }) => {
  const account = await app.signIn();
  const item = {
    id: '1',
    section: 'Engine failure immediately after takeoff with runway remaining',
    condition: 'If the engine does not start after three attempts',
    action: 'Standby battery switch and both avionics master switches',
    response: 'TEST, THEN ARM AND VERIFY THAT THE DISPLAY COMES ON',
    detail: 'Wait for the instructor before you continue.',
    isUncertain: true,
    pageNumber: 1,
  };
  const tabs = [
    {
      id: 'a',
      name: 'Emergency procedures for night flights',
      category: 'emergency',
      items: [item],
    },
    { id: 'b', name: 'Normal', category: 'normal', items: [] },
  ];
  await account.saveRecords('ownChecklists', { long: { title: LONG_TITLE, tabs, pageCount: 2 } });
  await app.open('UploadChecklist');
  await uploadPdf(app, Buffer.from('%PDF-1.4 truncated'));
  await app.getButton('Discard upload').click();
  await app.capture('upload-discard-dialog');

  await app.open('Checklists');
  await app.getButton(/Failed/).waitFor();
  await app.getButton(/Start from blank/).scrollIntoViewIfNeeded();
  await app.capture('own-checklists');
  await app.getButton(/^Valley Flying Club/).click();
  await app.capture('own-checklist-long');
  await app.getButton('Review').click();
  await app.openTab('Normal');
  await app.capture('own-checklist-nothing-to-review');
  await app.getButton('Original').click();
  await app.getText('Could not load this page').waitFor();
  await app.capture('own-checklist-original-error');
  await app.getButton('Edit checklist').click();
  await app.getButton(/Name and tabs/).click();
  await app.capture('own-checklist-tabs');
  await app.getButton('Delete checklist').click();
  await app.getButton(/^Delete$/).click();

  await app.getButton(/Start from blank/).click();
  await app.capture('own-checklist-blank');
  await app.getButton('Add an item').click();
  await app.getButton('Save').click();
  await app.capture('own-checklist-new-item');
  await app.open('OwnChecklist', { checklistId: 'long' });
  await app.getText('This is no longer here').waitFor();
  await app.capture('own-checklist-deleted');
});
