import type { Page } from '@playwright/test';

import { textSizes } from '@/theme/typography';

const LARGE_TEXT_CSS = Object.entries(textSizes)
  .map(
    ([name, { fontSize, lineHeight }]) => `.text-${name} {
      font-size: calc(${fontSize}px * var(--font-scale, 1));
      line-height: calc(${lineHeight}px * var(--font-scale, 1));
    }`,
  )
  .join('\n');

/** Runs in the page. React Native Web ignores `maxFontSizeMultiplier`, so it is read from React. */
function scaleTextElements(css: string) {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[class*=text-]')) {
      if (element.style.getPropertyValue('--font-scale')) continue;
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      element.style.setProperty('--font-scale', fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Scales each text to the largest size that it allows; a browser has no such setting. */
export async function simulateLargeText(page: Page) {
  await page.addInitScript(scaleTextElements, LARGE_TEXT_CSS);
}
