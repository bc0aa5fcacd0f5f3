import {
  answerQuestion,
  answerQuestions,
  checkAnswer,
  createPathAttempts,
  findShownQuestion,
  firstLessonParams,
  firstLessonQuestionCount,
  playLesson,
} from './support/study';
import { expect, test } from './support/fixtures';

test('acceptance 01: a first lesson starts the streak and earns XP', async ({ app }) => {
  const account = await app.signIn();
  await app.open();
  await expect(app.getButton('Streak: 0 days')).toBeVisible();

  await playLesson(app);

  const expectedXp = firstLessonQuestionCount * 10 + 50;
  await expect(app.getButton('Streak: 1 day')).toBeVisible();
  await expect(app.getButton(`${expectedXp} XP`)).toBeVisible();
  await expect
    .poll(async () => (await account.readChanges()).attempts)
    .toMatchObject([{ kind: 'lesson', xp: expectedXp }]);
});

test('acceptance 02: a wrong answer shows the correct one, the reason and the source', async ({
  app,
}) => {
  await app.signIn();
  await app.open('Lesson', firstLessonParams);
  await app.getButton('Start lesson').click();

  const { question, choice } = await checkAnswer(app, { isCorrect: false });

  const correctChoice = question.choices.find(({ key }) => key === question.correctKey);
  await expect(app.getText('Correct answer').locator('..')).toContainText(correctChoice.text.en);
  await expect(app.getText(choice.distractorRationale.en)).toBeVisible();

  await app.getButton(question.source.label).click();
  await expect(app.page).toHaveURL(
    ({ pathname, searchParams }) =>
      pathname === '/library-reader' && searchParams.get('locator') === question.source.locator,
  );
  await expect(app.getText(question.source.locator)).toBeVisible();

  await app.getButton(/^Back$/).click();
  await expect(app.getButton('Got it')).toBeVisible();
});

test('acceptance 03: a lesson in Spanish has the English under each text', async ({ app }) => {
  await app.signIn({ profile: { language: 'es' } });
  await app.open('Lesson', firstLessonParams);
  await app.getButton('Empezar la lección').click();

  const { question, choice } = await checkAnswer(app, { isCorrect: false });

  for (const text of [
    question.stem,
    choice.text,
    question.explanation,
    choice.distractorRationale,
  ]) {
    await expect(app.getText(text.es)).toBeVisible();
    await expect(app.getText(text.en)).toBeVisible();
  }
});

test('a lesson resumes at the same question after the app is killed', async ({ app }) => {
  await app.signIn();
  await app.open('Lesson', firstLessonParams);
  await app.getButton('Start lesson').click();
  await answerQuestion(app, { isCorrect: false });
  await answerQuestions(app, 1);
  const expectedQuestion = await findShownQuestion(app);

  await app.open();
  await app.getButton(`Resume · 2 of ${firstLessonQuestionCount} answered`).click();

  await expect(app.getText(`3/${firstLessonQuestionCount}`)).toBeVisible();
  expect(await findShownQuestion(app)).toBe(expectedQuestion);
});

test('the Path opens with the current node in view on a small phone', async ({ app }) => {
  const account = await app.signIn();
  await account.saveAttempts(createPathAttempts(9));
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.open();
  await expect(app.getText('Up next')).toBeInViewport();
});
