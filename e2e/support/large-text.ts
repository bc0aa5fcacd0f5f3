import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE, textSizes } from '@/theme/typography';

const LARGE_TEXT_CSS = Object.entries(textSizes)
  .map(
    ([name, { fontSize, lineHeight }]) =>
      `.text-${name} { font-size: ${fontSize * MAX_FONT_SCALE}px !important; line-height: ${lineHeight * MAX_FONT_SCALE}px !important; }`,
  )
  .join('\n');

/** Scales every text class to the largest size that the app allows; a browser has no such setting. */
export async function simulateLargeText(page: Page) {
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, LARGE_TEXT_CSS);
}
