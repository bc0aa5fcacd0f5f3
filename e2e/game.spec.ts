import { expect, test } from './support/fixtures';

test('the daily game is played once, on any of the pilot’s phones', async ({
  app,
  page,
  secondApp,
}) => {
  const account = await app.signIn();
  await app.open('RegulationsGame');
  await app.getButton('Play').click();
  await page.getByRole('radio').first().click();
  await expect(app.getButton(/CFR/)).toBeVisible();

  await app.open('RegulationsGame');
  await app.getButton('Resume at round 2').click();
  for (const buttonName of ['Next round', 'Next round', 'Next round', 'See result']) {
    await page.getByRole('radio').first().click();
    await app.getButton(buttonName).click();
  }
  await expect(app.getText('1-day game streak')).toBeVisible();

  await secondApp.signIn(account);
  await secondApp.open('RegulationsGame');
  await expect(secondApp.getButton('Share result')).toBeVisible();
});
