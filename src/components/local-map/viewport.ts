import type { LocalPoint } from '@/aviation';

import { createLinePath, type Point } from '../svg-geometry';

export interface MapSize {
  width: number;
  height: number;
}

/** A north-up view of the local plane, at one scale in both directions. */
export interface Viewport extends MapSize {
  center: LocalPoint;
  pixelsPerNm: number;
}

/** The largest scale that keeps `points` at least `margin` pixels inside the edges. */
export function fitViewport(
  points: LocalPoint[],
  size: MapSize,
  { margin = 28, minSpanNm = 4 } = {},
): Viewport {
  const eastValues = points.map(({ eastNm }) => eastNm);
  const northValues = points.map(({ northNm }) => northNm);
  const [west, east] = [Math.min(...eastValues), Math.max(...eastValues)];
  const [south, north] = [Math.min(...northValues), Math.max(...northValues)];
  return {
    ...size,
    center: { eastNm: (west + east) / 2, northNm: (south + north) / 2 },
    pixelsPerNm: Math.min(
      (size.width - 2 * margin) / Math.max(minSpanNm, east - west),
      (size.height - 2 * margin) / Math.max(minSpanNm, north - south),
    ),
  };
}

export function convertToPixels(viewport: Viewport, point: LocalPoint): Point {
  'worklet';
  return {
    x: viewport.width / 2 + (point.eastNm - viewport.center.eastNm) * viewport.pixelsPerNm,
    y: viewport.height / 2 - (point.northNm - viewport.center.northNm) * viewport.pixelsPerNm,
  };
}

export function convertFromPixels(viewport: Viewport, { x, y }: Point): LocalPoint {
  'worklet';
  return {
    eastNm: viewport.center.eastNm + (x - viewport.width / 2) / viewport.pixelsPerNm,
    northNm: viewport.center.northNm - (y - viewport.height / 2) / viewport.pixelsPerNm,
  };
}

export function createTrackPath(viewport: Viewport, points: LocalPoint[]): string {
  return createLinePath(points.map((point) => convertToPixels(viewport, point)));
}
