import { test } from './support/fixtures';

test('community', async ({ app }) => {
  const goBack = () => app.getButton('Back').click();
  await app.signIn({ email: 'pro@runup.test' });
  await app.open('More');
  await app.getText(/in CA$/).waitFor();
  await app.capture('community-summary');
  await app.getButton(/^Inbox/).click();
  await app.capture('community-inbox');
  await goBack();
  await app.getButton(/^Friends/).click();
  await app.capture('community-friends');
  await goBack();
  await app.getButton(/^Leaderboard/).click();
  await app.getText('All time').click();
  await app.capture('community-leaderboard');
  await app.getButton(/Noor Haddad/).click();
  await app.capture('community-friend-card');
  await app.getButton('Report').click();
  await app.capture('community-report');

  await app.open('PilotCard');
  await app.getText('Aircraft').waitFor();
  await app.capture('community-pilot-card');
  await app.getText('Flight levels').scrollIntoViewIfNeeded();
  await app.capture('community-badges');
  await app.getButton('Edit card').click();
  await app.capture('community-edit-card');

  await app.setOffline(true);
  await app.open('Leaderboard');
  await app.getText('Needs connection').waitFor();
  await app.capture('community-offline');
});
