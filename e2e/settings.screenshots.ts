import { test } from './support/fixtures';

test('settings', async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.setSetting('notificationPermission', 'denied');
  await app.open('Settings');
  await app.getButton(/^State/).waitFor();
  await app.capture('settings');
  await app.getButton(/^State/).click();
  await app.capture('settings-state');
  await app.getButton('Close').click();

  await app.setOffline(true);
  await app.page.getByRole('switch', { name: 'Daily reminder' }).click();
  await app.getButton('Delete account').scrollIntoViewIfNeeded();
  await app.capture('settings-reminders-denied');
  await app.getButton('Sign out').click();
  await app.capture('settings-sign-out-unsynced');
  await app.getButton('Cancel').click();

  await app.page.route('**/records', (route) =>
    route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid', message: 'The record is too large.' },
    }),
  );
  await app.setOffline(false);
  await app.getButton(/^Sync status/).click();
  await app.getButton('Retry').waitFor();
  await app.capture('settings-sync-rejected');

  await app.open('About');
  await app.getText('Data editions').waitFor();
  await app.capture('settings-about');
  await app.open('DeleteAccount');
  await app.getButton('Delete my account').waitFor();
  await app.capture('settings-delete-account');
});
