import { test } from './support/fixtures';
import { LONG_NAME } from './support/people';
import { TestAccount } from './support/test-account';

test('a pilot with friends and a rank', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn({ email: 'pro@runup.test' });
  await app.open('More');
  await app.getText(/in CA$/).waitFor();
  await app.capture('more');
  await app.getButton(/^Settings/).scrollIntoViewIfNeeded();
  await app.capture('more-end');

  await app.getButton(/^Inbox/).click();
  await app.capture('community-inbox');
  await goBack();

  await app.getButton(/^Friends/).click();
  await app.getText('Noor Haddad').waitFor();
  await app.capture('community-friends');
  await goBack();

  await app.getButton(/^Leaderboard/).click();
  await app.getText('All time').click();
  await app.getButton(/Noor Haddad/).waitFor();
  await app.capture('community-leaderboard');
  await goBack();

  await app.getButton(/Pilot card ·/).click();
  await app.getText('Flight levels').waitFor();
  await app.capture('community-pilot-card');
  await app.getText('Flight levels').scrollIntoViewIfNeeded();
  await app.capture('community-badges');
  await app.getButton(/^Flight levels/).click();
  await app.capture('community-badge');
  await app.getButton('Close').click();

  await app.getButton('Edit card').click();
  await app.capture('community-edit-card');
});

test('a new pilot', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn({ profile: { state: 'WY' } });
  await app.setSetting('notificationPermission', 'denied');
  await app.open('More');
  await app.getButton(/^Inbox/).click();
  await app.capture('community-inbox-empty');
  await goBack();

  await app.getButton(/Pilot card ·/).click();
  await app.getText('Add a bio').waitFor();
  await app.capture('community-pilot-card-empty');
  await goBack();

  await app.getButton(/^Leaderboard/).click();
  await app.getText('First place is open').waitFor();
  await app.capture('community-leaderboard-empty');
  await app.page.getByRole('radio', { name: 'Friends' }).click();
  await app.getButton('Add friends').click();
  await app.getText('Study with a wingman').waitFor();
  await app.capture('community-friends-empty');

  await app.getButton('Add a friend').click();
  await app.page.getByLabel('Friend code', { exact: true }).fill('00000000');
  await app.getButton(/^Add$/).click();
  await app.page.getByRole('alert').waitFor();
  await app.capture('community-unknown-code');
});

test('pilots with long names', async ({ app }) => {
  const profile = { displayName: LONG_NAME, state: 'DC' };
  const account = await app.signIn({ profile });
  const friend = await TestAccount.create({ profile });
  await friend.call('PUT', `/friends/${account.session.userId}`);
  await app.open('More');
  await app.getButton(/^Inbox, 1/).waitFor();
  await app.capture('more-long-name');

  await app.getButton(/^Friends/).click();
  await app.getText('1 friend').waitFor();
  await app.capture('community-friends-long-name');

  await app.getButton(/^Maximiliana.*Columbia/).click();
  await app.getButton('Report').waitFor();
  await app.capture('community-friend-card');
  await app.getButton('Report').click();
  await app.capture('community-report');
  await app.getButton('Close').click();

  await app.getButton('Block').click();
  await app.capture('community-block');
  await app.getButton('Block pilot').click();
  await app.getButton(/^Unblock/).scrollIntoViewIfNeeded();
  await app.capture('community-blocked');
});

test('community screens without an answer from the server', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn();
  await app.stallRequests('/pilots/*');
  await app.failRequests('/friends');
  await app.open('More');
  await app.getButton(/Pilot card ·/).click();
  await app.capture('community-loading');
  await goBack();

  await app.getButton(/^Friends/).click();
  await app.getButton('Retry').waitFor();
  await app.capture('community-error');
  await goBack();

  await app.setOffline(true);
  await app.getButton(/^Leaderboard/).click();
  await app.getText('Needs connection').waitFor();
  await app.capture('community-offline');
});
