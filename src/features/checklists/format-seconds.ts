/** `2.46` becomes "2.5 s". */
export function formatSeconds(durationSec: number): string {
  return `${durationSec.toFixed(1)} s`;
}
