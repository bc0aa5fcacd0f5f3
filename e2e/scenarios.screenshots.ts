import { captureLoadingAndError } from './support/bundled-data-states';
import { test } from './support/fixtures';
import { scrollToEnd } from './support/study-states';

test('scenarios', async ({ app, page }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'scenarios',
    assetName: 'scenarios',
    route: 'Scenarios',
  });
  await app.getButton('Retry').click();
  await app.getButton(/The lowering ceiling/).waitFor();
  await app.capture('scenarios');
  for (const track of ['Helicopter', 'IFR', 'Drone']) {
    await app.getText(new RegExp(`^${track}$`)).click();
    await app.capture(`scenarios-${track.toLowerCase()}`);
  }

  await app.open('Scenario', { scenarioId: 'summer-storms' });
  for (const choice of ['Go direct', 'Dash through', 'Ride it out', 'Full power']) {
    await page.getByRole('radio', { name: choice }).click();
    if (choice === 'Ride it out') await app.capture('scenario-decision');
    await app.getButton('Decide').click();
  }
  await app.capture('scenario-debrief');
  await scrollToEnd(app);
  await app.capture('scenario-debrief-end');

  await app.open('Scenario', { scenarioId: 'unknown' });
  await app.getText('Scenario not found').waitFor();
  await app.capture('scenario-missing');
});
