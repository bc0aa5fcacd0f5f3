import { expect, test } from './support/fixtures';
import { seekToProgress } from './support/maneuver-player';

test('scrubbing a free maneuver moves its caption and instruments', async ({ app, page }) => {
  await app.signIn();
  await app.open('Maneuvers');
  await app.getButton('Normal takeoff').click();

  await seekToProgress(page, 0.95);
  await expect(app.getText('Climb at Vy')).toBeVisible();
  await expect(page.getByLabel('Airspeed', { exact: true })).toHaveValue('74 kt');
  await expect(app.getButton('Play')).toBeVisible();

  await seekToProgress(page, 1);
  await app.getButton('Play').click();
  await expect(app.getText('Open the throttle smoothly')).toBeVisible();

  await expect(app.getText('+10/-5 knots')).toBeVisible();
  await app.getText(/^Commercial$/).click();
  await expect(app.getText('±5 knots')).toBeVisible();
});

test('the spin shows the recovery controls, then drills them', async ({ app, page }) => {
  await app.signIn();
  await app.open('SpinAwareness');
  await app.getButton(/Developed/).click();
  await expect(page.getByLabel('Left wing angle of attack')).toHaveValue(/stalled/);
  await app.getButton(/Pull out/).click();
  await expect(page.getByLabel('Rudder')).toHaveValue('Right');

  await app.getButton('Recovery drill').click();
  for (const answer of [
    'Throttle to idle',
    'Hold them neutral',
    'The turn indicator',
    'Full right',
    'Right after the rudder',
    'Center the rudder',
  ]) {
    await page.getByRole('radio', { name: answer }).click();
    await app.getButton('Continue').click();
  }
  await expect(app.getText('6 of 6 correct')).toBeVisible();
});
