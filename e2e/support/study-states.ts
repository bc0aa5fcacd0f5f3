import type { AppDriver } from './app-driver';

export async function scrollToEnd({ page }: AppDriver) {
  await page.mouse.move(180, 320);
  await page.mouse.wheel(0, 20_000);
}

/**
 * Captures a route while the bundled asset that matches `assetPattern` loads, and again after the read fails.
 * Then it presses Retry, which succeeds.
 */
export async function captureAssetStates(
  app: AppDriver,
  route: string,
  assetPattern: string,
  imagePrefix: string,
) {
  const assetUrlPattern = new RegExp(`${assetPattern}(\\.\\w+)?\\.data`);
  let failRead: () => void;
  const failure = new Promise<void>((resolve) => (failRead = resolve));
  await app.page.route(assetUrlPattern, (request) => failure.then(() => request.abort()));
  await app.open(route);
  await app.getText(/^Loading$/).waitFor();
  await app.capture(`${imagePrefix}-loading`);
  failRead();
  await app.getButton('Retry').last().waitFor();
  await app.capture(`${imagePrefix}-error`);
  await app.page.unroute(assetUrlPattern);
  await app.getButton('Retry').last().click();
}

/** Makes every write to the device's storage fail until the next launch. */
export async function fillStorage({ page }: AppDriver) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
}
