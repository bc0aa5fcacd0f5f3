import { createAttempt } from '@/testing/fixtures';

import { course, createAnswers, createPathAttempts, getDate } from './support/study';
import { captureLoadingAndError } from './support/bundled-data-states';
import { test } from './support/fixtures';
import { scrollToEnd } from './support/study-states';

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
  await scrollToEnd(app);
  await app.capture('practice-tests');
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
  await app
    .getButton(/^Question \d+, Missed/)
    .first()
    .click();
  await app.capture('test-review');
});

test('practice for a new free account', async ({ app }) => {
  await app.signIn({ profile: { checkrideDate: getDate(-3) } });
  await captureLoadingAndError(app, {
    name: 'practice',
    assetName: `courses/${course.id}`,
    route: 'Practice',
  });
  await app.getButton('Retry').click();
  await app.getButton(/^Readiness/).waitFor();
  await app.capture('practice-new');
  for (const [buttonName, imageName] of [
    [/^Readiness/, 'readiness-locked'],
    [/^Checkride countdown/, 'countdown-passed'],
    [/^Bookmarked/, 'drill-empty'],
    [/^Test history/, 'test-history-empty'],
  ] as const) {
    await app.getButton(buttonName).click();
    await app.capture(imageName);
    await app.getButton(/^(Back|Close)$/).click();
  }
  await app.getButton(/^Search the bank/).click();
  await app.capture('question-search-start');
  await app.page.getByRole('textbox').fill('zeppelin');
  await app.capture('question-search-empty');
  await app.page.getByRole('textbox').fill('class b');
  await app.capture('question-search');
  await app.getButton(/^Back$/).click();
  await app.getButton(/^FAA test report/).click();
  await app.page.getByRole('textbox').fill('pa.i.e.k1, PA I A K3; PA.I.Z.K9');
  await app.capture('test-report');
});

test('readiness and the countdown of a new Pro account', async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.open('Practice');
  await app.getButton(/^Readiness, Not enough/).click();
  await app.capture('readiness-empty');
  await app.getButton(/^Back$/).click();
  await app.getButton(/^Checkride countdown/).click();
  await app.capture('countdown-no-date');
});
