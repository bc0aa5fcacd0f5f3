import { geoMercator } from 'd3-geo';

import type { WorldBounds, WorldPoint } from './chart-schema';

const worldProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function projectToWorld({ lat, lon }: { lat: number; lon: number }): WorldPoint {
  const [x, y] = worldProjection([lon, lat]) ?? [0, 0];
  return { x, y };
}

export function computeBounds(points: readonly WorldPoint[]): WorldBounds {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

export function hasOverlap(a: WorldBounds, b: WorldBounds): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function unprojectFromWorld({ x, y }: WorldPoint): { lat: number; lon: number } {
  const [lon, lat] = worldProjection.invert?.([x, y]) ?? [0, 0];
  return { lat, lon };
}
