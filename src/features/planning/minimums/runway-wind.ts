import {
  computeWindComponents,
  convertMagneticToTrue,
  normalizeDegrees,
  type WindComponents,
} from '@/aviation';
import { createRange } from '@/components/svg-geometry';
import type { Runway } from '@/content/airport-schema';
import type { SurfaceWind } from '@/features/weather';

export interface RunwayDirection {
  id: string;
  trueHeadingDeg: number;
  lengthFt?: number;
}

/** The ends of land runways. A runway number is magnetic, so it needs `variationDeg` to meet a coded wind. */
export function listRunwayDirections(
  runways: readonly Runway[],
  variationDeg: number,
): RunwayDirection[] {
  return runways.flatMap(({ ends, lengthFt }) =>
    ends
      .filter(({ id }) => /^\d{1,2}[LCR]?$/.test(id))
      .map(({ id, trueHeadingDeg }) => ({
        id,
        lengthFt,
        trueHeadingDeg:
          trueHeadingDeg ?? convertMagneticToTrue(parseInt(id, 10) * 10, variationDeg),
      })),
  );
}

/** With gusts, and from the worst direction that a variable wind can take. */
function computeWorstComponents(
  { directionDeg, speedKt, gustKt, rangeDeg }: SurfaceWind,
  courseDeg: number,
): WindComponents {
  const windSpeedKt = gustKt ?? speedKt;
  if (directionDeg === undefined && !rangeDeg) return { headwindKt: 0, crosswindKt: windSpeedKt };
  const [startDeg, endDeg] = rangeDeg ?? [directionDeg ?? 0, directionDeg ?? 0];
  return createRange(startDeg, startDeg + normalizeDegrees(endDeg - startDeg), 1)
    .map((windDirectionDeg) => computeWindComponents({ courseDeg, windDirectionDeg, windSpeedKt }))
    .reduce((worst, components) =>
      Math.abs(components.crosswindKt) > Math.abs(worst.crosswindKt) ? components : worst,
    );
}

/** The runway with the least crosswind among those without a tailwind; of equals, the longest. */
export function findBestRunway(
  runways: readonly RunwayDirection[],
  wind: SurfaceWind,
): (RunwayDirection & WindComponents) | undefined {
  const computeCost = ({ headwindKt, crosswindKt }: WindComponents): number =>
    Math.abs(crosswindKt) + (headwindKt < -0.5 ? 1000 : 0);
  return runways
    .map((runway) => ({ ...runway, ...computeWorstComponents(wind, runway.trueHeadingDeg) }))
    .sort((a, b) => computeCost(a) - computeCost(b) || (b.lengthFt ?? 0) - (a.lengthFt ?? 0))[0];
}
