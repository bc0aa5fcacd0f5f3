import { type Locator, type Page, expect, test } from '@playwright/test';

import { toKebabCase } from '@/utils/to-kebab-case';

import { PREVIEW_SETTING_PREFIX, type PreviewSettings } from '../../dev/browser/preview-settings';
import { measureFrameRate, measureTap } from './measurements';
import { findScreenDefects } from './screen-defects';
import { type AccountOptions, TestAccount } from './test-account';
import { API_URL } from './urls';

const SESSION_KEY = 'runup.session';
/** Long enough for sections to fade in and sheets to settle. */
const ANIMATION_DURATION_MS = 900;
/** Long enough to store the last page and the snapshots. */
const FIRST_SYNC_WRITE_DURATION_MS = 3000;

/** One phone: the app's browser preview and the stand-ins around it. */
export class AppDriver {
  readonly pageErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
  }

  /** Signs in without the sign-in screen. Follow it with `open`. */
  async signIn(options?: AccountOptions | TestAccount) {
    const account = options instanceof TestAccount ? options : await TestAccount.create(options);
    await this.setStorageItem(SESSION_KEY, JSON.stringify(account.session));
    return account;
  }

  /** Launches the app at a route or tab. Calling it again is a kill and a relaunch. */
  async open(route = 'Path', params: Record<string, string> = {}) {
    await this.setSetting('apiUrl', API_URL);
    await this.setSetting('hideDevTools', 'true');
    const path = route === 'Path' ? '' : toKebabCase(route);
    await this.page.goto(`/${path}?${new URLSearchParams(params)}`);
  }

  /** Launches once to download the whole account, then again from the device's storage. */
  async openSynced(route?: string) {
    const lastPage = this.page.waitForResponse(
      async (response) =>
        response.url().includes('/sync') &&
        response.request().method() === 'GET' &&
        !(await response.json()).hasMore,
      { timeout: 120_000 },
    );
    await this.open(route);
    await lastPage;
    await this.page.waitForTimeout(FIRST_SYNC_WRITE_DURATION_MS);
    await this.open(route);
  }

  setSetting<Name extends keyof PreviewSettings>(name: Name, value: PreviewSettings[Name]) {
    return this.setStorageItem(PREVIEW_SETTING_PREFIX + name, value);
  }

  /** Airplane mode; it lasts across a relaunch. The first launch must have synced already. */
  async setOffline(isOffline: boolean) {
    if (isOffline)
      await this.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
    else await this.page.unroute(`${API_URL}/**`);
    await this.setSetting('offline', isOffline ? 'true' : 'false');
    await this.page.evaluate(
      (eventName) => dispatchEvent(new Event(eventName)),
      isOffline ? 'offline' : 'online',
    );
  }

  /** Leaves requests to the API paths that match `pathGlob` unanswered, to show a loading state. */
  async stallRequests(pathGlob: string) {
    await this.page.route(API_URL + pathGlob, () => undefined);
  }

  /** Answers requests to the API paths that match `pathGlob` with an error. */
  async failRequests(pathGlob: string, status = 500, code = 'internal') {
    await this.page.route(API_URL + pathGlob, (route) =>
      route.fulfill({
        status,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code, message: 'The request failed.' },
      }),
    );
  }

  /** Undoes `stallRequests` and `failRequests` for later requests. */
  async restoreRequests(pathGlob: string) {
    await this.page.unroute(API_URL + pathGlob);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  /** Screens below the top one stay in the page, so only visible text counts. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Saves a screenshot, and fails the test at its end if the screen has a defect. */
  async capture(name: string) {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.screenshot({
      path: `output/screenshots/${test.info().project.name}/${name}.png`,
    });
    expect.soft(await this.page.evaluate(findScreenDefects), `defects of ${name}`).toEqual([]);
  }

  /** Prints the time from a tap on `target` to the frame that shows `expectedText`. */
  measureTap(name: string, target: Locator, expectedText: string) {
    return measureTap(this.page, name, target, expectedText);
  }

  /** Prints the frame rate while `action` runs. */
  measureFrameRate(name: string, action: () => Promise<void>) {
    return measureFrameRate(this.page, name, action);
  }

  private async setStorageItem(key: string, value: string) {
    // A new page has no origin, and so no localStorage, until it loads a document.
    if (this.page.url() === 'about:blank') {
      await this.page.route('**/blank', (route) =>
        route.fulfill({ contentType: 'text/html', body: '' }),
      );
      await this.page.goto('/blank');
      // Any route turns off the browser's HTTP and code caches.
      await this.page.unroute('**/blank');
    }
    await this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
