import { expect, type Page } from '@playwright/test';

export const ENGINE_FAILURE = {
  aircraftId: 'cessna-172s',
  procedureId: 'engine-failure-in-flight',
};
export const POWER_FAILURE = {
  aircraftId: 'robinson-r44',
  procedureId: 'power-failure-above-500-ft-agl',
};

async function findCenter(locator) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drives the cockpit with real touches: finger 0 flies while finger 1 taps. */
export async function createCockpitDriver(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouches = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let grip = null;
  let gripStartY = 0;

  async function tapButton(name: string | RegExp) {
    const finger = { ...(await findCenter(page.getByRole('button', { name }))), id: 1 };
    await dispatchTouches('touchStart', grip ? [grip, finger] : [finger]);
    await dispatchTouches('touchEnd', [finger]);
  }

  return {
    tapButton,
    waitForStart: () => expect(page.getByRole('button', { name: 'End run' })).toBeEnabled(),
    /** Moves the finger on the flight control to `offsetY` points below where it landed. */
    async dragFlightControl(offsetY: number) {
      if (!grip) {
        grip = { ...(await findCenter(page.getByRole('slider'))), id: 0 };
        gripStartY = grip.y;
        await dispatchTouches('touchStart', [grip]);
      }
      const startY = grip.y;
      for (const fraction of [0.25, 0.5, 0.75, 1]) {
        grip = { ...grip, y: startY + (gripStartY + offsetY - startY) * fraction };
        await dispatchTouches('touchMove', [grip]);
      }
    },
    async releaseFlightControl() {
      await dispatchTouches('touchEnd', []);
      grip = null;
    },
    async setControl(name: string, position: string) {
      await tapButton(new RegExp(`^${name}(,|$)`));
      await tapButton(new RegExp(`^${position}(, next)?$`));
    },
  };
}
