import { readdirSync } from 'node:fs';

import { captureLoadingAndError } from './support/bundled-data-states';
import { expect, test } from './support/fixtures';
import { seekToProgress } from './support/maneuver-player';

const FRAME_PROGRESSES = [0.03, 0.27, 0.5, 0.73, 0.97];

test('maneuvers', async ({ app, page }) => {
  await app.signIn();
  await app.open('Maneuvers');
  await app.getButton('Normal takeoff').waitFor();
  await app.capture('maneuvers');
  await page.getByRole('radio', { name: 'Helicopter' }).click();
  await app.capture('maneuvers-helicopter');

  await app.open('Maneuver', { maneuverId: 'turns-around-a-point' });
  await seekToProgress(page, 0.3);
  await app.capture('maneuver');
  await app.getButton(/ACS/).scrollIntoViewIfNeeded();
  await app.capture('maneuver-standards');
  await page.getByRole('radio', { name: 'Steps' }).click();
  await app.capture('maneuver-steps');
  await page.getByRole('radio', { name: 'Errors' }).click();
  await app.capture('maneuver-errors');

  await app.open('Maneuver', { maneuverId: 'chandelle' });
  await app.getButton('Unlock with Pro').waitFor();
  await app.capture('maneuver-locked');
});

test('spin awareness', async ({ app, page }) => {
  await app.signIn();
  await app.open('SpinAwareness');
  await seekToProgress(page, 0.55);
  await app.capture('spin-awareness');
  await app.getText(/^The angles in the animation/).scrollIntoViewIfNeeded();
  await app.capture('spin-recovery');
  await app.getButton('Recovery drill').click();
  await page.getByRole('radio', { name: 'Full power' }).click();
  await app.capture('spin-drill');
  await app.getButton('Continue').click();
  while (await app.getButton('Drill again').isHidden()) {
    await page.getByRole('radio').first().click();
    await app.getButton('Continue').click();
  }
  await app.capture('spin-drill-result');
});

test('maneuvers that are loading or unreadable', async ({ app }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'maneuvers',
    assetName: 'maneuver-summaries',
    route: 'Maneuvers',
  });
});

test('frames of every animation', async ({ app, page }, { project }) => {
  test.skip(project.name !== 'screenshots-light', 'The drawings are the same in every project.');
  test.setTimeout(600_000);
  await app.signIn({ tier: 'pro' });
  for (const fileName of readdirSync('content/maneuvers')) {
    const maneuverId = fileName.replace('.yaml', '');
    await app.open('Maneuver', { maneuverId });
    for (const [index, progress] of FRAME_PROGRESSES.entries()) {
      await seekToProgress(page, progress);
      await expect(app.getButton('Play')).toBeVisible();
      await page.getByRole('img', { name: /^Animation of/ }).screenshot({
        path: `output/screenshots/maneuver-frames/${maneuverId}-${index}.png`,
        scale: 'css',
      });
    }
  }
});
