import { createRange, type Point } from '../svg-geometry';

/** Edges of the plot area on the diagram canvas. */
export const PLOT = { left: 58, right: 298, top: 12, bottom: 178 };

const MAX_INTERVAL_COUNT = 7;

/** Round tick values that cover `values` with a margin on both sides. */
export function computeTicks(values: readonly number[]): number[] {
  const margin = (Math.max(...values) - Math.min(...values) || 1) * 0.04;
  const min = Math.min(...values) - margin;
  const max = Math.max(...values) + margin;
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= minStep) ?? 10);
  return createRange(Math.floor(min / step) * step, Math.ceil(max / step) * step, step);
}

function computeFraction(value: number, ticks: readonly number[]): number {
  return (value - Math.min(...ticks)) / (Math.max(...ticks) - Math.min(...ticks));
}

/** Returns a function from data values to canvas coordinates. Each axis spans its ticks. */
export function createProjection(
  xTicks: readonly number[],
  yTicks: readonly number[],
): (x: number, y: number) => Point {
  return (x, y) => ({
    x: PLOT.left + computeFraction(x, xTicks) * (PLOT.right - PLOT.left),
    y: PLOT.bottom - computeFraction(y, yTicks) * (PLOT.bottom - PLOT.top),
  });
}
