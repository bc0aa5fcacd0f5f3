import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** The preview's storage is idb-keyval's default store. */
function listStorageKeys(page: Page) {
  return page.evaluate(async () => {
    const waitForResult = (request: IDBRequest) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open('keyval-store'));
    return waitForResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  });
}

test('a changed setting reaches the second phone', async ({ app, secondApp }) => {
  await secondApp.signIn(await app.signIn());
  await Promise.all([app.open('Settings'), secondApp.open('Settings')]);

  await app.getButton(/^State/).click();
  await app.page.getByLabel('Search states').fill('tex');
  await app.page.getByRole('radio', { name: 'Texas' }).click();

  await expect(secondApp.getButton('State, Texas')).toBeVisible();
});

test('the export holds the profile', async ({ app }) => {
  await app.signIn();
  await app.open('Settings');
  const download = app.page.waitForEvent('download');

  await app.getButton(/^Export my data/).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Amelia Hart');
});

test('deleting the account revokes the session and clears the phone', async ({ app }) => {
  const account = await app.signIn();
  const accountKey = expect.stringContaining(account.session.userId);
  await app.open('DeleteAccount');
  await app.getButton('Delete my account').click();
  expect(await listStorageKeys(app.page)).toContainEqual(accountKey);

  await app.getButton('Delete for good').click();

  await expect(app.getText('Your account is deleted.')).toBeVisible();
  await expect(account.readChanges()).rejects.toThrow('401');
  expect(await listStorageKeys(app.page)).not.toContainEqual(accountKey);
});
