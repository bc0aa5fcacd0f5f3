import { execFileSync } from 'node:child_process';

import { type PlaywrightTestConfig, defineConfig } from '@playwright/test';

import type { FixtureOptions } from './e2e/support/fixture-options';
import { API_URL, APP_URL, USES_RUNNING_SERVERS } from './e2e/support/urls';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const webServer: PlaywrightTestConfig['webServer'] = [
  {
    command: `go -C server run ./dev -in-memory -addr ${new URL(API_URL).host}`,
    url: `${API_URL}/health`,
    timeout: 600_000,
    stderr: 'ignore',
  },
  { command: `tsx e2e/support/serve-preview.ts`, url: APP_URL },
];

export default defineConfig<FixtureOptions>({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: USES_RUNNING_SERVERS ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: USES_RUNNING_SERVERS ? undefined : webServer,
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts', use: { contextOptions: { reducedMotion: 'reduce' } } },
    { name: 'benchmarks', testMatch: '*.bench.ts', timeout: 300_000 },
    { name: 'screenshots-light', testMatch: '*.screenshots.ts' },
    { name: 'screenshots-dark', testMatch: '*.screenshots.ts', use: { colorScheme: 'dark' } },
    {
      name: 'screenshots-small',
      testMatch: '*.screenshots.ts',
      use: { viewport: { width: 360, height: 640 } },
    },
    { name: 'screenshots-large-text', testMatch: '*.screenshots.ts', use: { hasLargeText: true } },
  ],
});
