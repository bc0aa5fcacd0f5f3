export interface Point {
  x: number;
  y: number;
}

/** The point at `radius` from the origin, `angleDeg` clockwise from the top. */
export function computePolarPoint(angleDeg: number, radius: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** A clockwise arc around the origin. */
export function createArcPath(startDeg: number, endDeg: number, radius: number): string {
  const start = formatPoint(computePolarPoint(startDeg, radius));
  const end = formatPoint(computePolarPoint(endDeg, radius));
  return `M${start}A${radius} ${radius} 0 ${endDeg - startDeg > 180 ? 1 : 0} 1 ${end}`;
}

/** One path with a radial line at each angle. */
export function createTickPath(
  anglesDeg: readonly number[],
  innerRadius: number,
  outerRadius: number,
): string {
  return anglesDeg
    .map(
      (angleDeg) =>
        `M${formatPoint(computePolarPoint(angleDeg, innerRadius))}L${formatPoint(computePolarPoint(angleDeg, outerRadius))}`,
    )
    .join('');
}

export function createLinePath(points: readonly Point[]): string {
  // Android's path parser throws on an "M" without coordinates.
  if (points.length === 0) return '';
  return `M${points.map(formatPoint).join('L')}`;
}

/** The values from `start` to `end`, both included, `step` apart. */
export function createRange(start: number, end: number, step: number): number[] {
  // The epsilon keeps `end` when a fractional step leaves a rounding error.
  const count = Math.floor((end - start) / step + 1e-9) + 1;
  return Array.from({ length: count }, (_, index) => Number((start + index * step).toFixed(6)));
}
