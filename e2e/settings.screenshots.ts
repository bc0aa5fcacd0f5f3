import { test } from './support/fixtures';
import { LONG_NAME } from './support/people';

test('the profile settings', async ({ app }) => {
  await app.signIn({ profile: { displayName: LONG_NAME } });
  await app.open('Settings');
  await app.getButton(/^State/).waitFor();
  await app.capture('settings');

  for (const [sheetName, rowName] of Object.entries({
    name: /^Maximiliana/,
    course: /^Course/,
    language: /^Language/,
    state: /^State/,
    role: /^Role/,
  })) {
    await app.getButton(rowName).click();
    await app.capture(`settings-${sheetName}`);
    await app.getButton('Close').click();
  }

  await app.getButton(/^Home airport/).click();
  await app.page.getByLabel('Identifier, name or city').fill('san');
  await app.page.getByRole('radio', { name: /KSAN/ }).waitFor();
  await app.capture('settings-airport');
});

test('reminders and sync', async ({ app }) => {
  await app.signIn();
  await app.setSetting('notificationPermission', 'denied');
  await app.open('Settings');
  await app.getButton(/^Sync status, Everything/).click();
  await app.capture('settings-sync');
  await app.getButton('Back').click();

  await app.setOffline(true);
  await app.page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await app.capture('settings-reminders-denied');

  await app.getButton('Sign out').click();
  await app.capture('settings-sign-out-unsynced');
  await app.getButton('Cancel').click();

  await app.getButton(/^Sync status/).click();
  await app.capture('settings-sync-offline');

  await app.setOffline(false);
  await app.getText('Everything is synced').waitFor();
  await app.getButton('Back').click();
  await app.failRequests('/records', 400, 'invalid');
  await app.page.getByRole('switch', { name: 'Friends' }).click();
  await app.getButton(/^Sync status/).click();
  await app.getButton('Retry').waitFor();
  await app.capture('settings-sync-rejected');
});

test('about and account deletion', async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.open('Settings');
  await app.getButton(/^About Runup/).click();
  await app.getText('Airports and runways').waitFor();
  await app.capture('settings-about');
  await app.getButton('Back').click();

  await app.getButton('Delete account').click();
  await app.capture('settings-delete-account');

  await app.failRequests('/account');
  await app.getButton('Delete my account').click();
  await app.capture('settings-delete-confirmation');
  await app.getButton('Delete for good').click();
  await app.getText('Something went wrong').waitFor();
  await app.capture('settings-delete-error');
});
