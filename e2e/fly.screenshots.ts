import { planRoute, typeWind } from './fly-actions';
import { test } from './support/fixtures';

test('flight planning', async ({ app }) => {
  test.slow();
  await app.signIn();
  await app.open('Fly');
  await app.getButton('Plan a flight').waitFor();
  await app.capture('fly-empty');
  await planRoute(app, 'KPAO KLVK KTCY');
  await app.capture('fly-plan');
  await app.getButton('Export PDF').scrollIntoViewIfNeeded();
  await app.capture('fly-fuel');

  await app.getButton('Open the chart').click();
  await app.capture('fly-chart');
  for (let count = 0; count < 4; count++) await app.getButton('Zoom out').click();
  await app.capture('fly-vector-chart');
  await app.getButton('Back').click();

  await app.getButton(/minimums/).click();
  await app.capture('fly-minimums');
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
  await app.getButton('Runway wind components').click();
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
});

test('weather', async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.open('Weather');
  await app.getText(/KPAO METAR/).waitFor();
  await app.capture('weather-metar');
  await app.getText('Near KPAO').scrollIntoViewIfNeeded();
  await app.capture('weather-taf');
  await app.page.getByRole('radio', { name: 'Charts' }).click();
  await app.capture('weather-charts');
  await app.getButton(/^Surface analysis/).click();
  await app.capture('weather-chart');
  await app.open('WeatherDrill');
  await app.getButton('Check').waitFor();
  await app.capture('weather-drill');
});

test('E6B', async ({ app }) => {
  test.slow();
  await app.signIn();
  await app.open('E6b');
  await app.getButton('Unknown wind').waitFor();
  await app.capture('e6b-tools');
  for (const title of [
    'Heading',
    'Fuel',
    'True altitude',
    'Top of descent',
    'Off-course',
    'Turn rate',
    'Weight and balance',
    'Weight shift',
  ]) {
    await app.getButton(new RegExp(`^${title}`)).click();
    await app.capture(`e6b-${title.toLowerCase().replaceAll(' ', '-')}`);
    await app.getButton('Back').click();
  }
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
