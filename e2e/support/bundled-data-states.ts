import type { Route } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { expect } from './fixtures';

interface BundledDataScreen {
  /** The prefix of the two screenshots. */
  name: string;
  /** The compiled asset that the screen reads, such as "aircraft/cessna-152". */
  assetName: string;
  route: string;
  params?: Record<string, string>;
}

/** Captures a screen while its asset is being read, and after the read has failed. */
export async function captureLoadingAndError(
  app: AppDriver,
  { name, assetName, route, params }: BundledDataScreen,
) {
  // An export adds a hash to the file name.
  const pattern = new RegExp(`/${assetName}(\\.\\w+)?\\.data`);
  const isAssetUrl = (url: URL) => pattern.test(decodeURIComponent(url.href));
  const pendingRequests: Route[] = [];
  await app.page.route(isAssetUrl, (request) => void pendingRequests.push(request));
  await app.open(route, params);
  await expect.poll(() => pendingRequests.length).toBeGreaterThan(0);
  await expect(app.getText('Loading')).toBeVisible();
  await app.capture(`${name}-loading`);

  await Promise.all(pendingRequests.map((request) => request.abort()));
  await expect(app.getButton('Retry')).toBeVisible();
  await app.capture(`${name}-error`);
  await app.page.unroute(isAssetUrl);
}
