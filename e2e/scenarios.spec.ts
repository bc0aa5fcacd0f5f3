import { expect, test } from './support/fixtures';

test('a scenario resumes after a kill and ends in a debrief', async ({ app, page }) => {
  const decide = async (choice: string) => {
    await page.getByRole('radio', { name: choice }).click();
    await app.getButton('Decide').click();
  };
  await app.signIn();
  await app.open('Scenarios');
  await app.getButton(/The lowering ceiling/).click();
  await expect(page.getByLabel('Fuel, 3 h 30')).toBeVisible();
  await decide('Go direct');
  await expect(page.getByLabel('Weather, Ridge in cloud')).toBeVisible();

  await app.open('Scenarios');
  await app.getButton(/The lowering ceiling/).click();
  await decide('Turn away');
  await decide('Divert and land here');
  await decide('Tie down');

  await expect(app.getText('In time for the cake')).toBeVisible();
  await expect(app.getText(/Invulnerability: /)).toBeVisible();
  await expect(app.getButton(/page 2-5/)).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getButton('The lowering ceiling, 1 of 4 endings')).toBeVisible();
});
