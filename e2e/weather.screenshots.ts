import { expect, test } from './support/fixtures';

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

test('locked charts and an unknown airport', async ({ app }) => {
  await app.signIn();
  await app.open('Weather', { airport: 'ZZZZ' });
  await expect(app.getText('ZZZZ was not found')).toBeVisible();
  await app.capture('weather-airport-not-found');
  await app.getButton('Choose an airport').click();
  await app.capture('weather-airport-sheet');
  await app.getButton('Close').click();
  await app.page.getByRole('radio', { name: 'Charts' }).click();
  await app.capture('weather-charts-locked');
  await app.open('WeatherChart', { chartId: 'radar' });
  await expect(app.getButton('Unlock with Pro')).toBeVisible();
  await app.capture('weather-chart-locked');
});

test('weather that is loading, failed, missing or offline', async ({ app }) => {
  await app.signIn({ tier: 'pro' });
  await app.stallRequests('/weather/**');
  await app.open('Weather');
  await expect(app.getText('Loading weather')).toBeVisible();
  await app.capture('weather-loading');

  await app.failRequests('/weather/**');
  await app.open('Weather');
  await expect(app.getText('Weather did not load')).toBeVisible();
  await app.capture('weather-error');

  await app.failRequests('/weather/charts/*', 404, 'not_found');
  await app.open('WeatherChart', { chartId: 'radar' });
  await expect(app.getText('No chart yet')).toBeVisible();
  await app.capture('weather-chart-missing');

  await app.setOffline(true);
  await app.open('Weather');
  await expect(app.getText('Needs connection')).toBeVisible();
  await app.capture('weather-offline');
});
