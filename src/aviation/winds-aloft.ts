import { computeDistanceNm, type Position } from './geodesy';
import { findBracket, interpolateLinear } from './interpolation';
import { convertVelocityToWind, convertWindToVelocity, type Velocity, type Wind } from './wind';

const NEIGHBOR_COUNT = 4;
/** Slightly more than the spacing of the forecast grid, so a gap in the grid gives no wind. */
export const MAX_WIND_POINT_DISTANCE_DEG = 2.5;

export interface WindLevel {
  altitudeFt: number;
  points: readonly (Position & Wind)[];
}

/** The inverse-distance weighted mean of the nearest points. */
function interpolateVelocity({ points }: WindLevel, position: Position): Velocity | undefined {
  const neighbors = points
    .filter(
      ({ lat, lon }) =>
        Math.max(Math.abs(lat - position.lat), Math.abs(lon - position.lon)) <=
        MAX_WIND_POINT_DISTANCE_DEG,
    )
    .map((point) => ({
      ...convertWindToVelocity(point),
      weight: 1 / Math.max(0.01, computeDistanceNm(position, point)) ** 2,
    }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, NEIGHBOR_COUNT);
  if (neighbors.length === 0) return undefined;
  const totalWeight = neighbors.reduce((sum, { weight }) => sum + weight, 0);
  const computeMean = (component: keyof Velocity): number =>
    neighbors.reduce((sum, neighbor) => sum + neighbor[component] * neighbor.weight, 0) /
    totalWeight;
  return { eastKt: computeMean('eastKt'), northKt: computeMean('northKt') };
}

/**
 * Interpolates velocities, so winds on both sides of north average correctly. Below the lowest
 * level with data, that level applies. Undefined above the highest level and outside the grid.
 */
export function interpolateWindAloft(
  levels: readonly WindLevel[],
  position: Position,
  altitudeFt: number,
): Wind | undefined {
  const samples = levels.flatMap((level) => {
    const velocity = interpolateVelocity(level, position);
    return velocity ? [{ ...velocity, altitudeFt: level.altitudeFt }] : [];
  });
  const lowestFt = Math.min(...samples.map((sample) => sample.altitudeFt));
  const bracket = findBracket(
    samples,
    (sample) => sample.altitudeFt,
    Math.max(altitudeFt, lowestFt),
  );
  if (!bracket) return undefined;
  const { lower, upper, fraction } = bracket;
  return convertVelocityToWind({
    eastKt: interpolateLinear(lower.eastKt, upper.eastKt, fraction),
    northKt: interpolateLinear(lower.northKt, upper.northKt, fraction),
  });
}
