export function interpolateLinear(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

export interface Bracket<Row> {
  lower: Row;
  /** The same row as `lower` when a row matches exactly. */
  upper: Row;
  /** From 0 at `lower` to 1 at `upper`. */
  fraction: number;
}

/** The rows on either side of `key`, in any order. Undefined outside them: no extrapolation. */
export function findBracket<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => number,
  key: number,
): Bracket<Row> | undefined {
  const sortedRows = [...rows].sort((a, b) => getKey(a) - getKey(b));
  const upperIndex = sortedRows.findIndex((row) => getKey(row) >= key);
  const upper = sortedRows[upperIndex];
  if (upper === undefined) return undefined;
  if (getKey(upper) === key) return { lower: upper, upper, fraction: 0 };
  const lower = sortedRows[upperIndex - 1];
  if (lower === undefined) return undefined;
  return { lower, upper, fraction: (key - getKey(lower)) / (getKey(upper) - getKey(lower)) };
}

/** Looks `x` up in `[x, y]` points. Undefined outside them. */
export function interpolateTable(
  points: readonly (readonly [x: number, y: number])[],
  x: number,
): number | undefined {
  const bracket = findBracket(points, (point) => point[0], x);
  return bracket && interpolateLinear(bracket.lower[1], bracket.upper[1], bracket.fraction);
}
