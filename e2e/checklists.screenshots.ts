import { createAttempt } from '@/testing/fixtures';

import { captureLoadingAndError } from './support/bundled-data-states';
import { createCockpitDriver, ENGINE_FAILURE, POWER_FAILURE } from './support/cockpit';
import { expect, test } from './support/fixtures';

test('picker, hub, knowledge and locked checklist', async ({ app, page }) => {
  await app.signIn();
  await app.open('Checklists');
  await expect(app.getText('Cessna 152')).toBeVisible();
  await app.capture('checklists-first-visit');
  await app.getButton(/Diamond DA42/).scrollIntoViewIfNeeded();
  await app.capture('checklists-airplanes');
  await app.getButton(/Cessna 172S/).click();
  await app.capture('checklists-hub');
  await app.getButton('Change').click();
  await page.getByRole('radio', { name: 'Helicopters' }).click();
  await app.capture('checklists-helicopters');
  await page.getByLabel('Search aircraft').fill('Concorde');
  await app.capture('checklists-no-match');
  await app.getButton(/^Back/).click();
  await app.getButton(/Know your aircraft/).click();
  await app.capture('checklists-knowledge');
  await app.getText(/^For training only/).scrollIntoViewIfNeeded();
  await app.capture('checklists-knowledge-source');
  await app.getButton('Quiz me').click();
  for (let questionIndex = 0; questionIndex < 8; questionIndex += 1) {
    await page.getByRole('radio', { name: /^A,/ }).click();
    if (questionIndex === 2) await app.capture('checklists-quiz');
    await app.getButton('Continue').click();
  }
  await app.capture('checklists-quiz-result');
  await app.getButton('Done').click();
  await app.getButton(/^Back/).click();
  await app.getButton(/Fire, smoke/).click();
  await app.capture('checklists-hub-groups');
  await app.getButton(/Wing fire/).click();
  await app.capture('checklists-locked');
});

test('read and recall', async ({ app, page }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('Checklist', {
    aircraftId: 'cessna-162',
    procedureId: 'engine-fire-during-start',
  });
  await page.getByRole('checkbox').first().click();
  await app.capture('checklists-read-branches');
  await page.getByRole('radio', { name: 'Run' }).click();
  await app.capture('checklists-briefing-branches');
  await app.open('Checklist', ENGINE_FAILURE);
  await expect(app.getText('Memory items')).toBeVisible();
  await app.capture('checklists-read');
  await page.getByRole('radio', { name: 'Recall' }).click();
  await page.getByRole('radio', { name: /Airspeed · 68/ }).click();
  await app.capture('checklists-recall-select');
  await app.getButton('Type').click();
  await page.getByLabel('Item and action').fill('fuel shutoff off');
  await app.getButton(/^Check$/).click();
  await app.capture('checklists-recall-type');
  for (const answer of [
    'fuel selector both',
    'fuel pump on',
    'mix rich',
    'mags both',
    'fuel pump off',
  ]) {
    await page.getByLabel('Item and action').fill(answer);
    await app.getButton(/^Check$/).click();
  }
  await app.capture('checklists-recall-result');
});

test('airplane cockpit and debrief', async ({ app, page }) => {
  await app.signIn();
  await app.open('Checklist', { ...ENGINE_FAILURE, mode: 'run' });
  await expect(app.getText('Briefing')).toBeVisible();
  await app.capture('checklists-briefing');
  await app.getButton('Start the run').click();
  const cockpit = await createCockpitDriver(page);
  await cockpit.dragFlightControl(30);
  await expect(app.getText('2 of 7')).toBeVisible();
  await cockpit.setControl('Fuel shutoff valve', 'ON');
  await app.capture('checklists-cockpit');
  await cockpit.setControl('Fuel pump', 'ON');
  await cockpit.dragFlightControl(70);
  await expect(app.getText('1 deviation')).toBeVisible();
  await cockpit.tapButton(/^Mixture/);
  await app.capture('checklists-cockpit-mistakes');
  await cockpit.dragFlightControl(25);
  await cockpit.tapButton(/^RICH/);
  await cockpit.setControl('Ignition', 'BOTH');
  await cockpit.setControl('Fuel pump', 'OFF');
  await expect(app.getText('Your steps')).toBeVisible();
  await app.capture('checklists-debrief');
  await page.getByLabel(/^Step 7/).scrollIntoViewIfNeeded();
  await app.capture('checklists-debrief-steps');
});

test('helicopter cockpit', async ({ app, page }) => {
  await app.signIn();
  await app.open('ChecklistRun', POWER_FAILURE);
  const cockpit = await createCockpitDriver(page);
  await cockpit.waitForStart();
  await cockpit.dragFlightControl(62);
  await expect(app.getText('2 of 10')).toBeVisible();
  await app.capture('checklists-cockpit-helicopter');
  await cockpit.tapButton(/^Call out/);
  await app.capture('checklists-cockpit-callouts');
});

test('other cockpits and the surprise drill', async ({ app, page }) => {
  await app.signIn({ tier: 'lifetime' });
  const cockpit = await createCockpitDriver(page);
  for (const [name, aircraftId, procedureId, mode] of [
    ['twin', 'diamond-da42', 'engine-failure-in-the-initial-climb-below-vmca', 'test'],
    ['fire', 'piper-pa28-161', 'engine-fire-during-start', 'guided'],
    ['ditching', 'guimbal-cabri-g2', 'ditching', 'guided'],
    ['full-panel', 'cessna-172s', 'low-volts-above-1000-rpm', 'test'],
  ]) {
    await app.open('ChecklistRun', { aircraftId, procedureId, mode });
    await cockpit.waitForStart();
    await app.capture(`checklists-cockpit-${name}`);
  }
  await app.open('SurpriseDrill', { aircraftId: 'cessna-152' });
  await expect(app.getText('Reaction time')).toBeVisible();
  await app.capture('checklists-drill-empty');
  await app.getButton('Surprise me').click();
  await app.capture('checklists-drill-standby');
});

test('reaction trend', async ({ app }) => {
  const account = await app.signIn();
  await account.saveAttempts(
    [4.8, 3.9, 4.2, 2.7, 2.1].map((reactionSec, index) =>
      createAttempt({
        kind: 'checklist',
        subjectId: 'cessna-152/engine-failure-in-flight',
        finishedAt: new Date(Date.now() - (5 - index) * 1000).toISOString(),
        scorePercent: 100,
        details: { mode: 'drill', reactionSec },
      }),
    ),
  );
  await app.open('SurpriseDrill', { aircraftId: 'cessna-152' });
  await expect(app.getText('Fastest')).toBeVisible();
  await app.capture('checklists-drill-trend');
});

test('a light, a long title and missing checklists', async ({ app }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('Checklist', { aircraftId: 'robinson-r22', procedureId: 'oil-light' });
  await expect(app.getText('What it means')).toBeVisible();
  await app.capture('checklists-light');
  await app.open('Checklist', {
    aircraftId: 'diamond-da42',
    procedureId: 'engine-failure-in-the-initial-climb-below-vmca',
  });
  await expect(app.getButton('Read aloud')).toBeVisible();
  await app.capture('checklists-long-title');
  await app.open('Checklist', { ...ENGINE_FAILURE, procedureId: 'unknown' });
  await expect(app.getText('Checklist not found')).toBeVisible();
  await app.capture('checklists-not-found');
  await app.open('AircraftKnowledge', { aircraftId: 'unknown' });
  await expect(app.getText('Aircraft not found')).toBeVisible();
  await app.capture('checklists-aircraft-not-found');
});

test('a handbook that is loading or unreadable', async ({ app }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'checklists',
    assetName: 'aircraft/cessna-172s',
    route: 'Checklist',
    params: ENGINE_FAILURE,
  });
});
