import {
  answerQuestion,
  answerQuestions,
  checkAnswer,
  chooseAnswer,
  course,
  createPathAttempts,
  firstLessonParams,
  firstLessonQuestionCount,
  getDate,
} from './support/study';
import { test } from './support/fixtures';

test('path', async ({ app }) => {
  const account = await app.signIn({ profile: { checkrideDate: getDate(41) } });
  await account.saveAttempts(createPathAttempts(course.units[0].lessonIds.length + 3));
  await app.open();
  await app.getButton('Show 1 earlier unit').waitFor();
  await app.capture('path');
  await app.getButton(/^Unit 2 guide/).click();
  await app.capture('path-unit-guide');
  await app.getButton(/^Close$/).click();
  await app.getButton(/^Streak/).click();
  await app.capture('path-streak-sheet');
  await app.open('UnitCheckride', { courseId: course.id, unitId: course.units[1].id });
  await app.getButton('Start checkride').waitFor();
  await app.capture('unit-checkride-briefing');
});

test('lesson', async ({ app }) => {
  await app.signIn();
  await app.open();
  await app.getButton(/Up next/).waitFor();
  await app.capture('path-new');
  await app.open('Lesson', firstLessonParams);
  await app.getButton('Start lesson').waitFor();
  await app.capture('lesson-briefing');
  await app.getButton('Start lesson').click();
  await checkAnswer(app);
  await app.capture('lesson-correct');
  await app.getButton('Continue').click();
  await checkAnswer(app, { isCorrect: false });
  await app.capture('lesson-wrong');
  await app.getButton('Report a problem').click();
  await app.capture('lesson-report');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.getButton('Got it').click();
  await answerQuestions(app, firstLessonQuestionCount - 2);
  await answerQuestion(app);
  await app.getText('Smooth landing!').waitFor();
  await app.capture('lesson-complete');
  await app.getButton('Review 1 miss').click();
  await app.capture('lesson-review');
  await app.getButton('Done').click();
  await app.getButton('Continue').click();
  await app.capture('path-after-lesson');
});

test('question in Spanish', async ({ app }) => {
  const question = Object.values(course.questions).find(
    ({ figure }) => figure?.type === 'airspeed-indicator',
  );
  await app.signIn({ profile: { language: 'es' } });
  await app.open('Drill', { questionIds: question.id });
  await chooseAnswer(app, { isCorrect: false });
  await app.capture('question-spanish');
  await app.getButton('Comprobar').click();
  await app.capture('question-spanish-wrong');
});
