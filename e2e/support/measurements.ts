import type { Locator, Page } from '@playwright/test';

/** `CPU_SLOWDOWN=4` approximates a phone. */
const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 1);
/** Lets the previous screen's animations and syncs finish. */
const IDLE_DURATION_MS = 800;

export function printMeasurement(name: string, result: string) {
  console.log(`${name} (CPU ${CPU_SLOWDOWN}x slower): ${result}`);
}

export function getMedian(values: number[]) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

export async function runThrottled<Result>(page: Page, action: () => Promise<Result>) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  const result = await action();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  return result;
}

export async function measureTap(page: Page, name: string, target: Locator, expectedText: string) {
  await target.scrollIntoViewIfNeeded();
  await page.waitForTimeout(IDLE_DURATION_MS);
  const durationMs = await runThrottled(page, () =>
    target.evaluate(
      (element: HTMLElement, text) =>
        new Promise<number>((resolve) => {
          // The text can already be on the screen below, so the tap must add an occurrence.
          const countOccurrences = () => document.body.textContent.split(text).length;
          const initialCount = countOccurrences();
          const startMs = performance.now();
          const checkFrame = () =>
            countOccurrences() > initialCount
              ? setTimeout(() => resolve(performance.now() - startMs))
              : requestAnimationFrame(checkFrame);
          element.click();
          requestAnimationFrame(checkFrame);
        }),
      expectedText,
    ),
  );
  printMeasurement(name, `${durationMs.toFixed(0)} ms`);
  return durationMs;
}

export async function measureFrameRate(page: Page, name: string, action: () => Promise<void>) {
  const frameTimes = await page.evaluateHandle(() => {
    const timesMs: number[] = [];
    const recordFrame = (timeMs: number) => {
      timesMs.push(timeMs);
      requestAnimationFrame(recordFrame);
    };
    requestAnimationFrame(recordFrame);
    return timesMs;
  });
  await runThrottled(page, action);
  const timesMs = await frameTimes.jsonValue();
  const framesPerSecond = ((timesMs.length - 1) * 1000) / (timesMs.at(-1) - timesMs[0]);
  printMeasurement(name, `${framesPerSecond.toFixed(0)} frames a second`);
  return framesPerSecond;
}
