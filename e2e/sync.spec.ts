import { expect, test } from './support/fixtures';
import { signInByEmail } from './support/onboarding';
import { createPathAttempts, firstLessonQuestionCount, playLesson } from './support/study';
import { TestAccount } from './support/test-account';

test('a lesson finished offline survives a kill, arrives once and reaches a second phone', async ({
  app,
  secondApp,
}) => {
  const account = await app.signIn();
  await secondApp.signIn(account);
  await Promise.all([app.open(), secondApp.open()]);
  await expect(app.getButton('Streak: 0 days')).toBeVisible();
  await app.setOffline(true);
  await playLesson(app);
  await app.open();
  await expect(app.getButton('Streak: 1 day')).toBeVisible();

  await app.setOffline(false);

  await expect(secondApp.getButton(`${firstLessonQuestionCount * 10 + 50} XP`)).toBeVisible();
  expect((await account.readChanges()).attempts).toHaveLength(1);
});

test('a second account on the phone sees nothing of the first', async ({ app }) => {
  const firstAccount = await app.signIn();
  await firstAccount.saveAttempts(createPathAttempts(2));
  await app.open();
  await expect(app.getButton('Streak: 2 days')).toBeVisible();
  await firstAccount.call('POST', '/auth/sign-out');

  await signInByEmail(app, (await TestAccount.create()).email);

  await expect(app.getButton('Streak: 0 days')).toBeVisible();
});
