import { planRoute, typeWind } from './fly-actions';
import { expect, test } from './support/fixtures';

test('acceptance 11: offline, drills and the E6B work and Fly weather needs a connection', async ({
  app,
}) => {
  await app.signIn();
  await app.open('Fly');
  await expect(app.getButton(/weather, Sample/)).toBeVisible();
  await app.setOffline(true);

  await app.open('Practice');
  await app
    .getButton(/ mastered$/)
    .first()
    .click();
  await expect(app.getButton('Check')).toBeVisible();

  await app.open('Fly');
  await app.getButton(/weather, Needs connection/).click();
  await expect(app.page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();

  await app.getButton('Back').click();
  await app.getButton(/^E6B/).click();
  await app.getButton('Fuel and endurance').click();
  await app.page.getByRole('textbox', { name: 'Fuel flow' }).fill('10');
  await expect(app.getText('10 × 90 ÷ 60 = 15.0 gal')).toBeVisible();
});

test('a plan gets a nav log, explains an impossible wind and reaches another phone', async ({
  app,
  secondApp,
}) => {
  const account = await app.signIn();
  await app.open('Fly');
  await planRoute(app, 'kpao klvk DCT ktcy');
  await expect(app.getButton(/^KPAO → KLVK, TC 045°, Wind \d{3}°/)).toBeVisible();

  await typeWind(app, /^KLVK → KTCY/, '180', '200');
  await expect(app.getText('KLVK → KTCY cannot be flown')).toBeVisible();

  await secondApp.signIn(account);
  await secondApp.open('Fly');
  await expect(secondApp.getText('KLVK → KTCY cannot be flown')).toBeVisible();
});
