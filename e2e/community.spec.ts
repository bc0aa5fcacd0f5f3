import { expect, test } from './support/fixtures';
import { TestAccount } from './support/test-account';

test('an added friend gets a live alert, then reports and blocks the pilot', async ({ app }) => {
  const account = await app.signIn();
  const otherPilot = await TestAccount.create({ profile: { displayName: 'Lee Park' } });
  await app.open('More');
  await expect(app.getButton('Inbox')).toBeVisible();

  const alert = app.page.waitForEvent('console', (message) =>
    message.text().includes('Lee Park added you as a friend'),
  );
  await otherPilot.call('PUT', `/friends/${account.session.userId}`);
  await alert;
  await app.getButton('Inbox, 1 unread').click();
  await app.getButton(/^Lee Park added you as a friend/).click();
  await app.getButton('Report').click();
  await app.getButton('Send report').click();
  await expect(app.getText('Report sent. Thank you.')).toBeVisible();
  await app.getButton('Block').click();
  await app.getButton('Block pilot').click();

  await expect(app.getText('All quiet on frequency')).toBeVisible();
});

test('a pilot adds a friend by code and sees their card', async ({ app }) => {
  const friend = await TestAccount.create({ profile: { displayName: 'Lee Park' } });
  await friend.call('PUT', '/pilot-card', {
    bio: 'Soloed in May',
    ratings: [],
    aircraftIds: [],
    isRanked: true,
  });
  await app.signIn();
  await app.open('Friends');

  await app.getButton('Add a friend').click();
  await app.page
    .getByLabel('Friend code', { exact: true })
    .fill((await friend.call('GET', '/friends')).friendCode);
  await app.getButton(/^Add$/).click();
  await app.getButton(/^Lee Park/).click();

  await expect(app.getText('Soloed in May')).toBeVisible();
});

test('a pilot writes a bio and leaves the rankings', async ({ app }) => {
  await app.signIn();
  await app.open('Leaderboard');

  await app.getButton(/^Not ranked, You/).click();
  await app.getButton('Edit card').click();
  await app.page.getByLabel('Bio', { exact: true }).fill('Learning in a 152');
  await app.page.getByRole('switch', { name: 'Appear in rankings' }).click();
  await app.getButton('Save').click();
  await expect(app.getButton('Edit card')).toBeVisible();
  await expect(app.getText('Learning in a 152')).toBeVisible();
  await app.getButton('Back').click();

  await expect(app.getText('You have left the rankings.')).toBeVisible();
});
