import {
  computeDestination,
  computeTrueCourseDeg,
  computeVariationDeg,
  convertMagneticToTrue,
  convertTrueToMagnetic,
  FEET_PER_NM,
  formatRunway,
  type Position,
} from '@/aviation';
import type { Airport, Runway, RunwayEnd } from '@/content/airport-schema';
import type { Approach, Fix, Transition } from '@/content/navdata-schema';

import type { AirportData } from './airport-data';

const PRACTICE_ID_PREFIX = 'PRACTICE-';
/** Within the magnetic model's span, and fixed so that a practice course never changes. */
const VARIATION_EPOCH_YEAR = 2026;
const FINAL_LENGTH_NM = 5;
const LEG_LENGTH_NM = 5;
const HOLD_LEG_NM = 4;
const DESCENT_ANGLE_DEG = 3;

export function isPracticeApproach({ id }: Approach): boolean {
  return id.startsWith(PRACTICE_ID_PREFIX);
}

export function computeAirportVariationDeg(airport: Airport): number {
  return computeVariationDeg(airport, VARIATION_EPOCH_YEAR);
}

function createFix(ident: string, from: Position, trueCourseDeg: number, distanceNm: number): Fix {
  return { ident, kind: 'fix', ...computeDestination(from, trueCourseDeg, distanceNm) };
}

function getPosition({ lat, lon }: Partial<Position> = {}): Position | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** An unsurveyed runway is aligned with its number and centred on the airport. */
function locateRunwayEnd(
  { airport, variationDeg }: Pick<AirportData, 'airport' | 'variationDeg'>,
  { ends, lengthFt = 0 }: Runway,
  end: RunwayEnd,
): { threshold: Position; trueCourseDeg: number } {
  const threshold = getPosition(end);
  const farEnd = getPosition(ends.find((other) => other !== end));
  if (threshold && farEnd)
    return { threshold, trueCourseDeg: computeTrueCourseDeg(threshold, farEnd) };
  const trueCourseDeg =
    end.trueHeadingDeg ?? convertMagneticToTrue(parseInt(end.id, 10) * 10, variationDeg);
  return {
    threshold: threshold ?? computeDestination(airport, trueCourseDeg, -lengthFt / 2 / FEET_PER_NM),
    trueCourseDeg,
  };
}

/** A basic T. The names end in digits so that none can be taken for a published fix. */
function createPracticeApproach(
  data: Pick<AirportData, 'airport' | 'variationDeg'>,
  runwayRecord: Runway,
  end: RunwayEnd,
): Approach {
  const { airport, variationDeg } = data;
  const { threshold, trueCourseDeg } = locateRunwayEnd(data, runwayRecord, end);
  const courseDeg = convertTrueToMagnetic(trueCourseDeg, variationDeg);
  const runway: Fix = { ident: `RW${end.id}`, kind: 'runway', ...threshold };
  const finalFix = createFix('WP4', runway, trueCourseDeg + 180, FINAL_LENGTH_NM);
  const intermediateFix = createFix('WP3', finalFix, trueCourseDeg + 180, LEG_LENGTH_NM);
  const holdFix = createFix('WP5', runway, trueCourseDeg, 2 * LEG_LENGTH_NM);
  const finalFixAltitudeFt = Math.round((airport.elevationFt + 1650) / 100) * 100;
  const initialAltitudeFt = finalFixAltitudeFt + 1000;

  function createTransition(name: string, offsetDeg: number): Transition {
    const fix = createFix(name, intermediateFix, trueCourseDeg + offsetDeg, LEG_LENGTH_NM);
    return {
      name,
      legs: [
        { pathTerminator: 'IF', fix, role: 'IAF', minAltitudeFt: initialAltitudeFt + 500 },
        { pathTerminator: 'TF', fix: intermediateFix, minAltitudeFt: initialAltitudeFt },
      ],
    };
  }

  return {
    id: PRACTICE_ID_PREFIX + end.id,
    name: `Practice RNAV RWY ${formatRunway(end.id)}`,
    type: 'gps',
    runwayId: end.id,
    transitions: [createTransition('WP1', -90), createTransition('WP2', 90)],
    finalLegs: [
      { pathTerminator: 'IF', fix: intermediateFix, role: 'IF', minAltitudeFt: initialAltitudeFt },
      { pathTerminator: 'TF', fix: finalFix, role: 'FAF', minAltitudeFt: finalFixAltitudeFt },
      { pathTerminator: 'TF', fix: runway, role: 'MAP', verticalAngleDeg: DESCENT_ANGLE_DEG },
    ],
    missedLegs: [
      { pathTerminator: 'DF', fix: holdFix, minAltitudeFt: initialAltitudeFt },
      {
        pathTerminator: 'HM',
        fix: holdFix,
        courseDeg: courseDeg + 180,
        distanceNm: HOLD_LEG_NM,
        turnDirection: 'right',
        minAltitudeFt: initialAltitudeFt,
      },
    ],
  };
}

/** One unpublished approach for each numbered runway end. Terrain is not considered. */
export function createPracticeApproaches(data: Omit<AirportData, 'approaches'>): Approach[] {
  return data.details.runways.flatMap((runway) =>
    runway.ends
      .filter(({ id }) => /^\d\d[A-Z]?$/.test(id))
      .map((end) => createPracticeApproach(data, runway, end)),
  );
}
