import { createCockpitDriver, ENGINE_FAILURE } from './support/cockpit';
import { expect, test } from './support/fixtures';

/** The Cessna 152's free drills. */
const FIRST_INPUTS_BY_TITLE = {
  'Engine failure on the takeoff roll': ['Throttle', 'IDLE'],
  'Engine failure after takeoff': ['Mixture', 'CUTOFF'],
  'Engine failure in flight': ['Carburetor heat', 'ON'],
};

test('acceptance 07: a skipped fuel step is marked wrong and 4 s out of the band is a deviation', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.open('Checklists');
  await app.getButton(/Cessna 172S/).click();
  await app.getButton(/Engine failure in flight/).click();
  await page.getByRole('radio', { name: 'Run' }).click();
  await page.getByRole('radio', { name: /^Test/ }).click();
  await app.getButton('Start the run').click();

  const cockpit = await createCockpitDriver(page);
  await cockpit.dragFlightControl(30);
  await expect(app.getText('Airspeed · 68 KIAS')).toBeVisible();
  await cockpit.setControl('Fuel shutoff valve', 'ON');
  await cockpit.setControl('Fuel pump', 'ON');
  await expect(app.getText('Skipped')).toBeVisible();

  // Hands-off the airplane speeds up, so only the drag can make it too slow.
  await cockpit.dragFlightControl(85);
  await expect(page.getByRole('textbox', { name: 'Airspeed' })).toHaveValue(/too slow/);
  await page.waitForTimeout(4000);
  await cockpit.setControl('Mixture', 'RICH');
  await cockpit.setControl('Ignition', 'BOTH');
  await cockpit.setControl('Fuel pump', 'OFF');

  await expect(page.getByLabel(/Fuel selector · BOTH, wrong: Skipped/)).toBeVisible();
  await expect(app.getText('6/7')).toBeVisible();
  await expect(app.getText('1 deviation')).toBeVisible();
});

test('a typed recall made offline reaches another phone', async ({ app, secondApp, page }) => {
  const account = await app.signIn();
  await app.open('Checklist', { ...ENGINE_FAILURE, mode: 'recall' });
  await app.getButton('Type').click();
  await app.setOffline(true);
  for (const answer of [
    'speed 68',
    'fuel shutoff on',
    'feul selector both',
    'fuel pump on',
    'mixture ICO',
    'mags both',
    'fuel pump off',
  ]) {
    await page.getByLabel('Item and action').fill(answer);
    await app.getButton(/^Check$/).click();
  }
  await expect(app.getText('You said: mixture ICO')).toBeVisible();
  await app.setOffline(false);

  await secondApp.signIn(account);
  await secondApp.open('Checklists');
  await secondApp.getButton(/Cessna 172S/).click();
  await expect(secondApp.getText('Best: Recall 86%')).toBeVisible();
});

test('the chosen aircraft is remembered and its drill records a reaction time', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.open('Checklists');
  await page.getByLabel('Search aircraft').fill('152');
  await app.getButton(/Cessna 152/).click();
  await expect(app.getText('Surprise drill')).toBeVisible();
  await app.open('Checklists');
  await app.getButton(/Surprise drill/).click();
  await app.getButton('Surprise me').click();

  const cockpit = await createCockpitDriver(page);
  await cockpit.dragFlightControl(30);
  const title = await app.getText(/^Engine failure/).textContent();
  await cockpit.setControl(...FIRST_INPUTS_BY_TITLE[title]);
  await cockpit.releaseFlightControl();
  await cockpit.tapButton('End run');
  await app.getButton('Done').click();
  await expect(app.getText('Fastest')).toBeVisible();
});

test('a helicopter pilot lowers the collective and cushions the landing', async ({ app, page }) => {
  await app.signIn();
  await app.open('ChecklistRun', {
    aircraftId: 'robinson-r22',
    procedureId: 'power-failure-from-8-to-500-ft-agl',
  });
  const cockpit = await createCockpitDriver(page);
  await cockpit.waitForStart();
  await cockpit.dragFlightControl(56);
  // The gusts are random, so the pilot has to follow the tachometer.
  await expect(async () => {
    const rotorPercent = parseInt(
      await page.getByRole('textbox', { name: 'Rotor speed' }).inputValue(),
    );
    await cockpit.dragFlightControl(56 + (103 - rotorPercent) * 5);
    expect(await app.getText('3 of 7').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await cockpit.setControl('Call out', 'Airspeed · HOLD');
  await cockpit.setControl('Cyclic', 'AFT');
  await cockpit.setControl('Cyclic', 'FORWARD');
  await expect(app.getText('6 of 7')).toBeVisible();
  await cockpit.dragFlightControl(-30);
  await cockpit.setControl('Call out', 'Touchdown · LEVEL, NOSE STRAIGHT');
  await expect(app.getText('7/7')).toBeVisible();
});
