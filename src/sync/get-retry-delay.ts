const FIRST_DELAY_MS = 1000;
const MAXIMUM_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so devices do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAXIMUM_DELAY_MS) * (1 + Math.random() / 2);
}
