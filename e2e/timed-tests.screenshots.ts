import { test } from './support/fixtures';
import { chooseAnswer } from './support/study';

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

test('a test that is left and then runs out of time', async ({ app, page }) => {
  await app.signIn();
  await page.clock.install();
  await app.open('TestBriefing', { kind: 'checkride' });
  await app.getButton('Start test').waitFor();
  await app.capture('test-briefing-checkride');
  await app.getButton('Start test').click();
  await app.getButton(/^Close$/).click();
  await app.capture('test-leave');
  await app.getButton(/^Leave$/).click();
  await app.openTab('Practice');
  await app.capture('practice-running-test');
  await app.getButton(/^Knowledge test/).click();
  await app.getButton('Start test').click();
  await app.capture('test-discard');
  await app.getButton('Discard and start').click();
  await app.getText('Question 1 of 60').waitFor();
  await page.clock.fastForward('01:56:00');
  await app.capture('test-last-minutes');
  await page.clock.fastForward('05:00');
  await app.getText('Time ran out').waitFor();
  await app.capture('test-result-timed-out');
});

test('a rating without a knowledge test', async ({ app }) => {
  await app.signIn({ profile: { courseId: 'multiengine', certificate: 'multiengine' } });
  await app.open('TestBriefing', { kind: 'knowledge' });
  await app.getText('No knowledge test needed').waitFor();
  await app.capture('test-briefing-none');
});
