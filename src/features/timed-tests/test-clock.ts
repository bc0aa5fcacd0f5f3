/** By attempt ID: the largest difference seen between the test's time and the monotonic clock. */
const offsetsMs = new Map<string, number>();

/**
 * The time of a running test. It follows the device clock forwards, which counts the time that
 * the device slept, and follows the monotonic clock when the device clock is set back.
 * The result, and every later one, is at least `minTimeMs`.
 */
export function readTestClock(attemptId: string, minTimeMs = 0): number {
  const monotonicMs = Math.floor(performance.now());
  const offsetMs = Math.max(
    Math.max(Date.now(), minTimeMs) - monotonicMs,
    offsetsMs.get(attemptId) ?? -Infinity,
  );
  offsetsMs.set(attemptId, offsetMs);
  return monotonicMs + offsetMs;
}
