import { randomUUID } from 'node:crypto';

import { createPlan } from '@/testing/flight-plan-fixtures';

import { planRoute, typeWind } from './fly-actions';
import { expect, test } from './support/fixtures';

test('flight planning', async ({ app }) => {
  test.slow();
  await app.signIn();
  await app.open('Fly');
  await app.getButton('Plan a flight').waitFor();
  await app.capture('fly-empty');
  await planRoute(app, 'KPAO KLVK KTCY');
  await app.capture('fly-plan');
  await app.getButton(/^KLVK → KTCY/).scrollIntoViewIfNeeded();
  await app.capture('fly-nav-log');
  await app.getText(/^Cruise only/).scrollIntoViewIfNeeded();
  await app.capture('fly-fuel');
  await app.getButton('Export PDF').scrollIntoViewIfNeeded();
  await app.capture('fly-before-you-go');

  await app.getButton('Open the chart').click();
  await app.capture('fly-chart');
  for (let count = 0; count < 4; count++) await app.getButton('Zoom out').click();
  await app.capture('fly-vector-chart');
  await app.getButton('Back').click();

  await app.getButton(/minimums/).click();
  await app.capture('fly-minimums');
  await app.getButton(/^Edit$/).click();
  await app.page.getByLabel('Min. visibility').fill('99');
  await app.getButton('Save minimums').click();
  await app.capture('fly-minimums-sheet');
  await app.getButton('Close').click();
  await app.getButton('Back').click();

  await app.getButton(/^Performance/).click();
  await app.capture('fly-takeoff');
  await app.page.getByRole('radio', { name: 'Cruise' }).click();
  await app.capture('fly-cruise');
  await app.getButton('Back').click();

  await app.getButton('Work it by hand').click();
  await app.page.getByLabel('Wind correction').fill('20');
  await app.getButton('Check').click();
  await app.capture('fly-by-hand');
  await app.getButton('Open E6B').click();
  await app.getButton('Headwind and crosswind').click();
  await app.capture('e6b-sheet');
  await app.getButton('Close E6B').click();
  await app.getButton('Back').click();

  await app.getButton('Edit plan').click();
  await app.capture('fly-editor');
  await app.getButton('Add waypoint').click();
  await app.page.getByLabel('Identifier or name').fill('sun');
  await app.capture('fly-search');
  await app.getButton(/^SUN/).first().click();
  await app.page.getByRole('radio', { name: 'IFR' }).click();
  await app.getButton('Save plan').click();
  await typeWind(app, /^KPAO → KLVK/, '300', '150');
  await app.capture('fly-advisories');
  await app.getButton('Saved plans').click();
  await app.capture('fly-saved-plans');
  await app.getButton(/^Delete KPAO/).click();
  await app.capture('fly-delete-plan');
  await app.getButton(/^Delete$/).click();
  await expect(app.getText('No saved plans')).toBeVisible();
  await app.capture('fly-saved-plans-empty');
});

test('helicopter planning outside the sectionals', async ({ app }) => {
  await app.signIn({ profile: { homeAirport: 'KORD' } });
  await app.open('Fly');
  await app.getButton('Plan a flight').click();
  await app.getButton('Add destination').click();
  await app.page.getByLabel('Identifier or name').fill('KMKG');
  await app.getButton(/^KMKG/).click();
  await app.getButton(/^Cessna 172S/).click();
  await app.page.getByRole('radio', { name: /^Robinson R22/ }).click();
  await app.page.getByRole('switch', { name: /^Leave now/ }).click();
  await app.getButton('Save plan').click();
  await app.page.getByLabel('True airspeed').fill('85');
  await app.page.getByLabel('Fuel flow').scrollIntoViewIfNeeded();
  await app.capture('fly-own-figures');
  await app.page.getByLabel('Fuel flow').fill('9');
  await app.getButton('Save plan').click();
  await app.getButton('Edit plan').waitFor();
  await app.capture('fly-helicopter');
  await app.getButton(/^Performance/).click();
  await app.capture('fly-hover');
  await app.getButton('Back').click();
  await app.setOffline(true);
  await app.getButton(/^Minimums not checked/).click();
  await app.capture('fly-minimums-offline');
});

test('route and wind sheets', async ({ app }) => {
  await app.signIn();
  await app.open('Fly');
  await app.getButton('Plan a flight').click();
  await app.getButton('Save plan').click();
  await app.capture('fly-editor-incomplete');
  await app.getButton(/^Cessna 172S/).click();
  await app.capture('fly-aircraft-sheet');
  await app.page.getByRole('radio', { name: /^Cessna 172N/ }).click();
  await app.getButton('Add destination').click();
  await app.page.getByLabel('Identifier or name').fill('zzzz');
  await app.capture('fly-search-no-match');
  await app.getButton('Clear search').click();
  await app.getButton(/^KSQL/).click();
  await app.getButton('Paste a route').click();
  await app.page.getByLabel('Route text').fill('KPAO V334 KTCY');
  await app.getButton('Use this route').click();
  await app.capture('fly-paste-error');
  await app.page.getByLabel('Route text').fill('KPAO KTCY');
  await app.getButton('Use this route').click();
  await app.getButton('Save plan').click();
  await app.getButton(/^KPAO → KTCY, TC/).click();
  await app.capture('fly-wind-sheet');
});

test('a plan whose weather is loading, failed or offline', async ({ app }) => {
  const account = await app.signIn();
  await account.saveRecords('flightPlans', { [randomUUID()]: createPlan() });
  await app.stallRequests('/weather/**');
  await app.open('Fly');
  await app.getButton(/Checking the weather/).scrollIntoViewIfNeeded();
  await app.capture('fly-weather-loading');

  await app.failRequests('/weather/**');
  await app.open('Fly');
  await app.getText(/Winds aloft did not load/).scrollIntoViewIfNeeded();
  await app.capture('fly-weather-error');
  await app.getButton('Minimums not checked, Weather did not load').click();
  await app.getButton('Retry').scrollIntoViewIfNeeded();
  await app.capture('fly-minimums-error');
  await app.getButton('Back').click();

  await app.setOffline(true);
  await app.getButton('Minimums not checked, Needs connection').scrollIntoViewIfNeeded();
  await app.capture('fly-offline');
});

test('screens that need a plan', async ({ app }) => {
  await app.signIn();
  await app.open('PlanPerformance');
  await expect(app.getText('No flight planned')).toBeVisible();
  await app.capture('fly-no-plan');
});
