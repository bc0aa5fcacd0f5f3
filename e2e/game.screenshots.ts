import { test } from './support/fixtures';
import { captureAssetStates, scrollToEnd } from './support/study-states';

test('daily regulations game', async ({ app, page }) => {
  await app.signIn();
  await captureAssetStates(app, 'RegulationsGame', 'game.{1,3}airplane', 'game');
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
