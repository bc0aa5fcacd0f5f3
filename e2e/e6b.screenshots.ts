import { expect, test } from './support/fixtures';

const TOOL_TITLES = [
  'Heading and ground speed',
  'Unknown wind',
  'Headwind and crosswind',
  'Time, speed and distance',
  'Fuel and endurance',
  'Unit conversion',
  'Pressure altitude',
  'Density altitude',
  'True airspeed',
  'True altitude',
  'Cloud base',
  'Top of descent',
  'Climb gradient',
  'Off-course correction',
  'Turns and pivotal altitude',
  'Weight and balance',
  'Weight shift',
];

test('every tool', async ({ app }) => {
  test.slow();
  await app.signIn();
  await app.open('E6b');
  await app.getButton('Unknown wind').waitFor();
  await app.capture('e6b-tools');
  for (const title of TOOL_TITLES) {
    await app.getButton(title).click();
    await app.capture(`e6b-${title.toLowerCase().replace(/\W+/g, '-')}`);
    await app.getButton('Back').click();
  }
});

test('an input out of range and an unknown tool', async ({ app }) => {
  await app.signIn();
  await app.open('E6bTool', { toolId: 'pressure-altitude' });
  await app.page.getByRole('textbox', { name: 'Altimeter' }).fill('2992');
  await app.capture('e6b-invalid-input');
  await app.open('E6bTool', { toolId: 'unknown' });
  await expect(app.getText('Tool not found')).toBeVisible();
  await app.capture('e6b-not-found');
});
