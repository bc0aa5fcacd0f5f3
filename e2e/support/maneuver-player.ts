import type { Page } from '@playwright/test';

const THUMB_RADIUS = 14;

/** The point on the player's slider for `progress`, from 0 to 1. */
export async function locateProgress(page: Page, progress: number) {
  const slider = page.getByRole('slider', { name: 'Position in the maneuver' });
  await slider.scrollIntoViewIfNeeded();
  const box = await slider.boundingBox();
  if (!box) throw new Error('the slider is not visible');
  return {
    x: box.x + THUMB_RADIUS + progress * (box.width - 2 * THUMB_RADIUS),
    y: box.y + box.height / 2,
  };
}

export async function seekToProgress(page: Page, progress: number) {
  const { x, y } = await locateProgress(page, progress);
  await page.mouse.click(x, y);
}
