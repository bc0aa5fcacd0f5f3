import type { Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

const SECTIONS = {
  'Before takeoff': [
    'Parking brake|SET',
    'Flight controls|FREE AND CORRECT',
    'Fuel selector|BOTH',
    'Mixture|RICH',
  ],
  'After landing': ['Wing flaps|UP', 'Carburetor heat|COLD', 'Transponder|AS REQUIRED'],
  'Alternator failure': ['Alternator|OFF', 'Nonessential equipment|OFF', 'Flight|TERMINATE'],
  'Engine fire in flight': [
    'Mixture|IDLE CUTOFF',
    'Fuel selector|OFF',
    'Master switch|OFF',
    'Cabin heat|OFF',
  ],
};

/** Prints `html` with Chromium, in a page of its own. */
export async function printPdf(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format: 'Letter' });
  await printPage.close();
  return pdf;
}

/** Two pages of two columns with dot leaders, and a club name at the foot of each. */
export function printSchoolChecklist(page: Page) {
  const columns = Object.entries(SECTIONS).map(([heading, items]) => {
    const rows = items.map(
      (item) => `<div>${item.replace('|', ' '.padEnd(38 - item.length, '.') + ' ')}</div>`,
    );
    return `<div><h3>${heading}</h3>${rows.join('')}</div>`;
  });
  const pages = [columns.slice(0, 2), columns.slice(2)].map(
    (pageColumns) => `<main>${pageColumns.join('')}</main><footer>Valley Flying Club</footer>`,
  );
  return printPdf(
    page,
    `<style>body { font: 14px/1.5 monospace; margin: 48px } main { display: flex; gap: 40px; height: 300px }
    footer + main { break-before: page }</style>${pages.join('')}`,
  );
}

export async function chooseFile(
  app: AppDriver,
  buttonName: RegExp,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton(buttonName).click();
  await (await chooser).setFiles(file);
}

export async function uploadPdf(app: AppDriver, buffer: Buffer) {
  await chooseFile(app, /Choose a PDF/, {
    name: 'Club checklist.pdf',
    mimeType: 'application/pdf',
    buffer,
  });
  await app.getButton(/^Upload$/).click();
}
