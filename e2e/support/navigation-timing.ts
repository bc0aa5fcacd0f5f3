import type { Page } from '@playwright/test';

import { runThrottled } from './measurements';
import { type ScreenEntry, TAB_NAMES } from './screen-catalog';

/** A pilot looks at a screen for this long before tapping. Tabs preload in a launch's second second. */
const STACK_VIEWING_DURATION_MS = 900;
const TAB_VIEWING_DURATION_MS = 2200;
const OBSERVATION_DURATION_MS = 600;

/**
 * Runs in the page. `openMs` ends at the first frame of the new screen that has no spinner, or at
 * its first frame if it `needsServer`. `completeMs` ends at the last frame that adds an element
 * inside the viewport.
 */
async function navigateAndObserve({ name, params, needsServer, observationDurationMs }) {
  const findSpinners = () => [
    ...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])'),
  ];
  const waitForFrame = () =>
    new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
  const isInViewport = (node: Node) => {
    if (!(node instanceof Element) || node.closest('[aria-hidden=true]')) return false;
    const { top, width, height } = node.getBoundingClientRect();
    return width * height > 0 && top < innerHeight;
  };

  const initialSpinners = findSpinners();
  const hasNewSpinner = () => findSpinners().some((spinner) => !initialSpinners.includes(spinner));
  let addedNodes: Node[] = [];
  new MutationObserver((mutations) => {
    addedNodes.push(...mutations.flatMap((mutation) => [...mutation.addedNodes]));
  }).observe(document.body, { childList: true, subtree: true });

  const frames = [];
  let openMs: number;
  const startMs = performance.now();
  globalThis.navigationRef.navigate(name, params);
  while (openMs === undefined || performance.now() - startMs < openMs + observationDurationMs) {
    // The state is read inside the frame, so that it is the state which the frame paints.
    let frame;
    requestAnimationFrame(() => {
      frame = { addedNodes, isLoading: hasNewSpinner() };
      addedNodes = [];
    });
    await waitForFrame();
    frames.push({ ...frame, timeMs: performance.now() - startMs });
    if (needsServer || !frame.isLoading) openMs ??= frames.at(-1).timeMs;
  }
  const lastChange = frames.findLast((frame) => frame.addedNodes.some(isInViewport));
  return { openMs, completeMs: Math.max(openMs, lastChange?.timeMs ?? 0) };
}

async function waitUntilViewed(page: Page, name: string) {
  await page.waitForFunction(() => globalThis.navigationRef?.isReady());
  await page.waitForTimeout(
    TAB_NAMES.includes(name) ? TAB_VIEWING_DURATION_MS : STACK_VIEWING_DURATION_MS,
  );
}

/** Times the navigation from the screen's parent, which must be open. */
export async function measureNavigation(page: Page, name: string, entry: ScreenEntry) {
  await waitUntilViewed(page, entry.parent);
  const target = TAB_NAMES.includes(name)
    ? { name: 'Tabs', params: { screen: name } }
    : { name, params: entry.params };
  return runThrottled(page, () =>
    page.evaluate(navigateAndObserve, {
      ...target,
      needsServer: entry.needsServer,
      observationDurationMs: OBSERVATION_DURATION_MS,
    }),
  );
}
