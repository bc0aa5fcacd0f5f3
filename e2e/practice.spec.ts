import { answerQuestions, checkAnswer, chooseAnswer, findShownQuestion } from './support/study';
import { expect, test } from './support/fixtures';

test('acceptance 03: a timed test is in English only', async ({ app }) => {
  await app.signIn({ profile: { language: 'es' } });
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getButton('Start test').click();

  const question = await findShownQuestion(app);

  await expect(app.getText(question.stem.en)).toBeVisible();
  await expect(app.page.getByText(question.stem.es)).toHaveCount(0);
});

test('acceptance 05: the private test submits itself when time runs out', async ({ app }) => {
  const account = await app.signIn();
  await app.page.clock.install();
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getButton('Start test').click();
  await expect(app.getText('Question 1 of 60')).toBeVisible();
  await chooseAnswer(app);

  await app.page.clock.fastForward('01:58:00');
  await expect(app.getText('Question 1 of 60')).toBeVisible();
  await app.page.clock.fastForward('02:00');

  await expect(app.getText('Time ran out')).toBeVisible();
  await expect(app.getText('1 of 60 correct')).toBeVisible();
  await expect(app.page.getByRole('progressbar', { name: 'Preflight Preparation' })).toBeVisible();
  await expect
    .poll(async () => (await account.readChanges()).attempts)
    .toMatchObject([{ kind: 'knowledge', durationSec: 7200, passed: false }]);
});

test('a test that expires while the app is closed is submitted at launch', async ({ app }) => {
  const account = await app.signIn();
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getButton('Start test').click();
  await chooseAnswer(app);
  await app.open();
  await expect(app.getButton('Resume your test, 1 of 60 answered')).toBeVisible();

  await app.page.goto('about:blank');
  await app.page.clock.install({ time: Date.now() + 3 * 3_600_000 });
  await app.open();

  await expect
    .poll(async () => (await account.readChanges()).attempts)
    .toMatchObject([{ durationSec: 7200, xp: 10 }]);
  await app.getButton('Your test has ended').click();
  await expect(app.getText('1 of 60 correct')).toBeVisible();
});

test("setting the phone's clock back adds no time to a test, also after a relaunch", async ({
  app,
}) => {
  await app.signIn();
  await app.page.clock.install();
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getButton('Start test').click();
  await expect(app.getText('Question 1 of 60')).toBeVisible();
  await app.page.clock.fastForward('01:00:30');
  await app.page.clock.runFor('00:10');

  await app.page.clock.setSystemTime(Date.now());
  await app.open('TimedTest');

  await expect(app.page.getByLabel(/^5\d:\d\d left$/).last()).toBeVisible();
});

test('acceptance 11: a drill works in airplane mode', async ({ app }) => {
  await app.signIn();
  await app.open();
  await expect(app.getButton('Streak: 0 days')).toBeVisible();
  await app.setOffline(true);
  await app.open('Practice');

  await app.getButton(/^Aerodynamics,/).click();
  await answerQuestions(app, 10);

  await expect(app.getText('+100')).toBeVisible();
});

test('a problem report reaches the server', async ({ app }) => {
  const account = await app.signIn();
  await app.open('Drill');
  const { question } = await checkAnswer(app);

  await app.getButton('Report a problem').click();
  await app.page.getByLabel('Details').fill('The figure is cut off.');
  await app.getButton('Send report').click();

  await expect
    .poll(async () =>
      (await account.readChanges()).records.filter(
        ({ collection }) => collection === 'problemReports',
      ),
    )
    .toMatchObject([{ fields: { questionId: question.id, comment: 'The figure is cut off.' } }]);
});
