import { expect, test } from './support/fixtures';

test('acceptance 12: an approach 40 miles from home is locked for a free user', async ({ app }) => {
  await app.signIn({ profile: { homeAirport: 'KPAO' } });
  await app.open('Approaches');
  await expect(app.getText('Training only, not for navigation')).toBeVisible();

  await app.page.getByLabel('Airport identifier, name or city').fill('Watsonville');
  await app.getButton(/^KWVI.*4[01] mi, locked/).click();

  await expect(app.getButton('Restore purchases')).toBeVisible();
});

test('a free user steps through an approach at home, offline', async ({ app }) => {
  await app.signIn();
  await app.open('Approaches');
  await expect(app.getButton(/^Home airport/)).toBeVisible();
  await app.setOffline(true);
  await app.getButton(/^Home airport/).click();
  await app.getButton(/RNAV.* RWY 31/).click();
  await expect(app.getText('Brief the approach')).toBeVisible();

  await app.getButton('Next step').click();
  await expect(app.getText(/^Start at/)).toBeVisible();

  const slider = app.page.getByRole('slider');
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width - 5, y: 20 } });
  await expect(app.getText(/^Hold at/)).toBeVisible();
});

test('a recorded readback is graded element by element', async ({ app }) => {
  await app.signIn();
  await app.open('Readbacks', { airport: 'KPAO' });
  await app.getButton(/^Takeoff/).click();
  await app.setSetting('transcript', await app.getText(/^Cessna 472SP, /).innerText());

  await app.getButton('Record').click();
  await app.getButton('Stop recording').click();
  await app.getButton('Check').click();

  await expect(app.getText('Readback correct')).toBeVisible();
});

test('dragging the aircraft across the VOR flips the flag', async ({ app }) => {
  await app.signIn({ tier: 'lifetime' });
  await app.open('VorTrainer');
  await expect(app.page.getByLabel('Flag, TO')).toBeVisible();

  const map = await app.page.getByRole('img', { name: /^Map/ }).boundingBox();
  await app.page.mouse.move(map.x + 60, map.y + map.height - 60);
  await app.page.mouse.down();
  await app.page.mouse.move(map.x + map.width - 60, map.y + 60, { steps: 5 });
  await app.page.mouse.up();

  await expect(app.page.getByLabel('Flag, FROM')).toBeVisible();
});
