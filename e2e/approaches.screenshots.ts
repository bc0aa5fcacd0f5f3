import { captureLoadingAndError } from './support/bundled-data-states';
import { expect, test } from './support/fixtures';

test('approach walkthrough', async ({ app }) => {
  await app.signIn();
  await app.open('Approaches');
  await expect(app.getButton(/^Home airport/)).toBeVisible();
  await app.capture('approaches-home');
  await app.page.getByLabel('Airport identifier, name or city').fill('san');
  await app.capture('approaches-search');
  await app.page.getByLabel('Airport identifier, name or city').fill('zzzz');
  await expect(app.getText('No airport found')).toBeVisible();
  await app.capture('approaches-no-match');

  await app.open('ApproachAirport', { airport: 'KWVI' });
  await expect(app.getButton('Unlock with Pro')).toBeVisible();
  await app.capture('approaches-locked');

  await app.open('ApproachAirport', { airport: 'KSJC' });
  await expect(app.getButton(/^ILS RWY 30L/)).toBeVisible();
  await app.capture('approaches-airport');
  await app.getButton(/^ILS RWY 30L/).click();
  await app.capture('approaches-briefing');
  await app.getText(/^FAA CIFP cycle/).scrollIntoViewIfNeeded();
  await app.capture('approaches-briefing-text');
});

test('approach steps', async ({ app }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('ApproachPlayer', { airport: 'KDAB', approach: 'I07L' });
  await app.getButton('Next step').click({ clickCount: 2 });
  await app.capture('approaches-arc-step');

  await app.open('ApproachPlayer', { airport: 'KFKL', approach: 'V21' });
  await app.getButton('Next step').click({ clickCount: 2 });
  await app.capture('approaches-procedure-turn');

  await app.open('ApproachPlayer', { airport: '0Q3', approach: 'PRACTICE-25' });
  await app.getButton('Next step').click({ clickCount: 4 });
  await app.getButton('Zoom to this step').click();
  await app.capture('approaches-practice');
});

test('instrument trainers', async ({ app }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('HoldTrainer');
  await expect(app.getButton('Teardrop')).toBeVisible();
  await app.capture('trainers-hold');
  await app.getButton('Teardrop').click();
  await app.getButton(/^Change the speed/).click({ clickCount: 2 });
  await expect(app.page.getByLabel(/^Time, 5:/)).toBeVisible({ timeout: 30_000 });
  await app.capture('trainers-hold-flown');

  await app.open('VorTrainer');
  await expect(app.getButton('Identify')).toBeVisible();
  await app.capture('trainers-vor');
  await app.getButton('Identify').click();
  await app.capture('trainers-vor-identify');
  await app
    .getButton(/^\d{3}$/)
    .first()
    .click();
  await app.capture('trainers-vor-answered');
  await app.getButton('Close').click();
  await app.getButton('Intercept').click();
  await app.capture('trainers-vor-tracking');

  await app.open('ArcTrainer');
  await expect(app.getButton('Fly')).toBeVisible();
  await app.capture('trainers-arc');
  await app.getButton('Fly').click();
  await app.getButton(/^Change the speed/).click({ clickCount: 2 });
  await expect(app.getButton('Practice again')).toBeVisible({ timeout: 30_000 });
  await app.capture('trainers-debrief');
});

test('GPS trainer and readbacks', async ({ app }) => {
  await app.signIn();
  await app.open('GpsTrainer', { airport: 'KPAO' });
  await app.getButton('Load approach').click();
  await app.capture('trainers-gps-loaded');
  await app.getButton('Activate approach').click();
  await app.getButton('Fly').click();
  await app.capture('trainers-gps');

  await app.open('Readbacks', { airport: 'KSJC' });
  await expect(app.getButton(/^Taxi/)).toBeVisible();
  await app.capture('readbacks');
  await app.getButton(/^IFR clearance/).click();
  await app.getButton('Record').click();
  await app.capture('readbacks-microphone-denied');
  await app.page.getByLabel('Your readback').fill('Cleared as filed, maintain 3000, Cessna 2SP');
  await app.getButton('Check').click();
  await app.capture('readbacks-feedback');
  await app.getButton('Continue').click();
  await app.setSetting('transcript', await app.getText(/^Cessna 472SP, /).innerText());
  await app.getButton('Listen only').click();
  await app.getButton('Record').click();
  await expect(app.getButton('Stop recording')).toBeVisible();
  await app.capture('readbacks-listening');
  await app.getButton('Stop recording').click();
  await app.getButton('Check').click();
  await app.capture('readbacks-correct');
});

test('the Fly tab, a locked trainer and missing procedures', async ({ app }) => {
  await app.signIn();
  await app.open('Fly');
  await app.page.getByRole('radio', { name: 'Approaches' }).click();
  await expect(app.getButton(/^Home airport/)).toBeVisible();
  await app.capture('approaches-fly-tab');
  await app.open('HoldTrainer');
  await expect(app.getButton('Unlock with Pro')).toBeVisible();
  await app.capture('trainers-locked');
  await app.open('ApproachAirport', { airport: 'ZZZZ' });
  await expect(app.getText('Airport not found')).toBeVisible();
  await app.capture('approaches-airport-not-found');
  await app.open('ApproachPlayer', { airport: 'KPAO', approach: 'I99' });
  await expect(app.getText('Approach not found')).toBeVisible();
  await app.capture('approaches-not-found');
});

test('a Pacific airport', async ({ app }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('ApproachAirport', { airport: 'PKMJ' });
  await expect(app.getButton(/^RNAV \(GPS\) RWY 7/)).toBeVisible();
  await app.capture('approaches-pacific');
});

test('airport data that is loading or unreadable', async ({ app }) => {
  await app.signIn();
  await captureLoadingAndError(app, {
    name: 'approaches',
    assetName: 'airports/index',
    route: 'Approaches',
  });
  await captureLoadingAndError(app, {
    name: 'readbacks',
    assetName: 'readbacks',
    route: 'Readbacks',
    params: { airport: 'KPAO' },
  });
});
