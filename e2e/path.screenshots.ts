import {
  answerQuestion,
  answerQuestions,
  checkAnswer,
  chooseAnswer,
  course,
  createPathAttempts,
  firstLessonQuestionCount,
  getDate,
} from './support/study';
import { captureLoadingAndError } from './support/bundled-data-states';
import { test } from './support/fixtures';
import { fillStorage } from './support/study-states';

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
  await app.getButton(/^Close$/).click();
  await app.getButton(/^Change course/).click();
  await app.capture('path-course-sheet');
  await app.getButton(/^Close$/).click();
  await app
    .getButton(/^Unit checkride/)
    .first()
    .click();
  await app.getButton('Start checkride').waitFor();
  await app.capture('unit-checkride-briefing');
  await app.getButton('Start checkride').click();
  for (let index = 0; index < 15; index += 1) await answerQuestion(app, { isCorrect: index > 4 });
  await app.getText(/need 80% to pass/).waitFor();
  await app.capture('unit-checkride-failed');
});

test('a complete path and a missing lesson', async ({ app }) => {
  const account = await app.signIn({ profile: { checkrideDate: getDate(-3) } });
  await account.saveAttempts(
    createPathAttempts(Object.keys(course.lessons).length + course.units.length),
  );
  await app.open('Lesson', { courseId: course.id, lessonId: 'unknown' });
  await app.getText('Not in this course').waitFor();
  await app.capture('lesson-missing');
  await app.getButton(/^Close$/).click();
  await app.getText('Path complete').waitFor();
  await app.capture('path-complete');
});

test('lesson', async ({ app }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'path',
    assetName: `courses/${course.id}`,
    route: 'Path',
  });
  await app.getButton('Retry').click();
  await app.getButton(/Up next/).waitFor();
  await app.capture('path-new');
  await app.getButton(/Up next/).click();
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
  await app.capture('lesson-second-try');
  await answerQuestion(app);
  await app.getText('Smooth landing!').waitFor();
  await app.capture('lesson-complete');
  await app.getButton('Review 1 miss').click();
  await app.capture('lesson-review');
  await app.getButton('Done').click();
  await app.getButton('Continue').click();
  await app.capture('path-after-lesson');
  await app.setOffline(true);
  await app.capture('path-offline');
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
  await fillStorage(app);
  await app.getButton('Entendido').click();
  await app.getButton('Retry').waitFor();
  await app.capture('drill-save-error');
});

test('the longest texts in Spanish', async ({ app }) => {
  const countCharacters = ({ stem, choices }) =>
    stem.es.length + choices.map(({ text }) => text.es).join('').length;
  const [question] = Object.values(course.questions).sort(
    (first, second) => countCharacters(second) - countCharacters(first),
  );
  await app.signIn({ profile: { language: 'es' } });
  await app.open('Drill', { questionIds: question.id });
  await chooseAnswer(app);
  await app.capture('question-long');
  await app.getButton('Comprobar').click();
  await app.getButton('Continuar').click();
  await app.capture('drill-summary');
  await app.getButton('Continue').click();
  await app.capture('path-spanish');
  await app.getButton(/Up next/).click();
  await app.capture('lesson-briefing-spanish');
});
