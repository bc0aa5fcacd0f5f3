import { test } from './support/fixtures';
import { chooseAnswer } from './support/study';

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
