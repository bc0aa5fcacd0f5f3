import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';
import type { FixtureOptions } from './fixture-options';
import { simulateLargeText } from './large-text';

interface Fixtures {
  app: AppDriver;
  /** A second phone, with its own storage. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<Fixtures & FixtureOptions>({
  hasLargeText: [false, { option: true }],
  async app({ page, hasLargeText }, runTest) {
    if (hasLargeText) await simulateLargeText(page);
    const app = new AppDriver(page);
    await runTest(app);
    expect(app.pageErrors).toEqual([]);
  },
  async secondApp({ browser }, runTest) {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage());
    await runTest(app);
    await context.close();
    expect(app.pageErrors).toEqual([]);
  },
});

export { expect };
