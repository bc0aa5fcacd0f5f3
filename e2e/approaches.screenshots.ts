import { expect, test } from './support/fixtures';

test('approach walkthrough', async ({ app }) => {
  await app.signIn();
  await app.open('Approaches');
  await expect(app.getButton(/^Home airport/)).toBeVisible();
  await app.capture('approaches-home');
  await app.page.getByLabel('Airport identifier, name or city').fill('san');
  await app.capture('approaches-search');

  await app.open('ApproachAirport', { airport: 'KWVI' });
  await expect(app.getButton('Unlock with Pro')).toBeVisible();
  await app.capture('approaches-locked');

  await app.open('ApproachAirport', { airport: 'KSJC' });
  await expect(app.getButton(/^ILS RWY 30L/)).toBeVisible();
  await app.capture('approaches-airport');
  await app.getButton(/^ILS RWY 30L/).click();
  await app.capture('approaches-briefing');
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
});
