import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';

/** Starts on the Fly tab of an account without plans, and ends there. */
export async function planRoute(app: AppDriver, route: string) {
  await app.getButton('Plan a flight').click();
  await app.getButton('Paste a route').click();
  await app.page.getByLabel('Route text').fill(route);
  await app.getButton('Use this route').click();
  await app.getButton('Save plan').click();
  await expect(app.getButton('Edit plan')).toBeVisible();
}

export async function typeWind(app: AppDriver, leg: RegExp, direction: string, speed: string) {
  await app.getButton(leg).click();
  await app.page.getByLabel('Wind from').fill(direction);
  await app.page.getByLabel('Wind speed').fill(speed);
  await app.getButton('Use this wind').click();
  await expect(app.getButton('Use this wind')).toBeHidden();
}
