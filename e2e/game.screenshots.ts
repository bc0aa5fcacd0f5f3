import { captureLoadingAndError } from './support/bundled-data-states';
import { test } from './support/fixtures';
import { scrollToEnd } from './support/study-states';

test('daily regulations game', async ({ app, page }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'game',
    assetName: 'game/airplane',
    route: 'RegulationsGame',
  });
  await app.getButton('Retry').click();
  await app.getButton('Play').waitFor();
  await app.capture('game');
  await app.getButton('Play').click();
  await app.capture('game-round');
  for (let roundIndex = 0; roundIndex < 5; roundIndex += 1) {
    await page.getByRole('radio').nth(1).click();
    if (roundIndex === 1) await app.capture('game-rule');
    await app.getButton(/Next round|See result/).click();
  }
  await app.capture('game-result');
  await scrollToEnd(app);
  await app.capture('game-result-rules');
});
