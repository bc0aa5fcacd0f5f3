import type { AppDriver } from './app-driver';

export const SKYHAWK = {
  skyhawk: { registration: 'N172RU', type: 'C172S', categoryClass: 'ASEL' },
};

export async function chooseLogbookFile(app: AppDriver, text: string) {
  const chooserPromise = app.page.waitForEvent('filechooser');
  await app.getButton(/Choose (a|another) file/).click();
  await (
    await chooserPromise
  ).setFiles({ name: 'logbook.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
