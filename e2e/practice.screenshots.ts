import { createAttempt } from '@/testing/fixtures';

import { chooseAnswer, course, createAnswers, createPathAttempts, getDate } from './support/study';
import { test } from './support/fixtures';

function createTestAttempts() {
  const questions = Object.values(course.questions);
  return [2, 3, 4, 3, 6].map((missInterval, index) => {
    const testQuestions = questions
      .filter((_, questionIndex) => questionIndex % 11 === index)
      .slice(0, 60);
    return createAttempt({
      kind: 'knowledge',
      courseId: course.id,
      localDate: getDate(index - 6),
      answers: createAnswers(testQuestions, missInterval),
      passed: missInterval > 3,
      durationSec: 4210,
    });
  });
}

test('practice with Pro', async ({ app }) => {
  const account = await app.signIn({ tier: 'pro', profile: { checkrideDate: getDate(41) } });
  await account.saveAttempts([...createPathAttempts(12), ...createTestAttempts()]);
  await app.open('Practice');
  await app.getButton(/best \d+%/).waitFor();
  await app.capture('practice');
  await app.getButton(/^Search the bank/).scrollIntoViewIfNeeded();
  await app.capture('practice-drills');
  for (const [buttonName, imageName] of [
    [/^Readiness/, 'readiness'],
    [/^Checkride countdown/, 'countdown'],
    [/^Drill an ACS area/, 'area-drills'],
    [/^Stage check/, 'test-briefing-stage'],
  ] as const) {
    await app.getButton(buttonName).click();
    await app.capture(imageName);
    await app.getButton(/^Back$/).click();
  }
  await app.getButton(/^Test history/).click();
  await app.capture('test-history');
  await app
    .getButton(/, Passed/)
    .first()
    .click();
  await app.capture('test-result');
  await app.page
    .getByRole('radio', { name: /^Missed/ })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('test-result-review');
});

test('practice for a new free account', async ({ app }) => {
  await app.signIn({ profile: { checkrideDate: getDate(-3) } });
  await app.open('Practice');
  await app.getButton(/^Readiness/).waitFor();
  await app.capture('practice-new');
  for (const [buttonName, imageName] of [
    [/^Readiness/, 'readiness-locked'],
    [/^Checkride countdown/, 'countdown-passed'],
    [/^Bookmarked/, 'drill-empty'],
  ] as const) {
    await app.getButton(buttonName).click();
    await app.capture(imageName);
    await app.getButton(/^(Back|Close)$/).click();
  }
  await app.getButton(/^Search the bank/).click();
  await app.page.getByRole('textbox').fill('class b');
  await app.capture('question-search');
  await app.getButton(/^Back$/).click();
  await app.getButton(/^FAA test report/).click();
  await app.page.getByRole('textbox').fill('pa.i.e.k1, PA I A K3; PA.I.Z.K9');
  await app.capture('test-report');
});

test('timed test', async ({ app }) => {
  await app.signIn();
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getButton('Start test').waitFor();
  await app.capture('test-briefing');
  await app.getButton('Start test').click();
  await chooseAnswer(app);
  await app.getButton('Next').click();
  await chooseAnswer(app);
  await app.getButton('Flag for review').click();
  await app.capture('test-question');
  await app.getButton('All questions').click();
  await app.capture('test-navigator');
  await app.getButton('Finish test').click();
  await app.getButton(/^Submit$/).waitFor();
  await app.capture('test-submit');
  await app.getButton(/^Submit$/).click();
  await app.getText('Not passed').waitFor();
  await app.capture('test-result-failed');
});

test('placement', async ({ app }) => {
  await app.signIn();
  await app.open('Placement');
  await app.getButton('Take the placement test').waitFor();
  await app.capture('placement-intro');
  await app.getButton('Take the placement test').click();
  await app.capture('placement-question');
  for (let index = 0; index < 20; index += 1) {
    await chooseAnswer(app, { isCorrect: index < 4 || index % 4 !== 0 });
    await app.getButton(/^Next$/).click();
  }
  await app.getButton('Go to my path').waitFor();
  await app.capture('placement-result');
});
