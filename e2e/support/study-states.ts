import type { AppDriver } from './app-driver';

export async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(180, 320);
  await page.mouse.wheel(0, 20_000);
}

/** Makes every write to the device's storage fail until the next launch. */
export async function fillStorage({ page }: AppDriver) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
}
