import {
  formatFrequency,
  formatHeading,
  formatRunway,
  getCompassPoint,
  getTurnSign,
  PHONETIC_ALPHABET,
  type TurnDirection,
} from '@/aviation';
import { findFrequency, type RadioFacility } from '@/content/airport-frequencies';
import type { AirportDetails, Airport } from '@/content/airport-schema';
import type { Approach, ApproachType } from '@/content/navdata-schema';
import type { Placeholder } from '@/content/readback-schema';
import { formatInteger } from '@/utils/format';
import { pickInteger, pickItem, shuffleItems, type RandomSource } from '@/utils/random';

export interface ReadbackAirport {
  airport: Airport;
  details: AirportDetails;
  /** Published ones only. */
  approaches: Approach[];
  /** The city whose airport is the limit of an IFR clearance. */
  destinationName: string | undefined;
}

/** A value is absent when the airport has no such runway, frequency or approach. */
export type CallValues = Partial<Record<Placeholder, string>>;

/** The FAA's data has no taxiways. Charlie is left out because "C" also marks a center runway. */
const TAXIWAYS = ['Alpha', 'Bravo', 'Delta', 'Echo', 'Foxtrot', 'Golf'];
const APPROACH_NAMES: Partial<Record<ApproachType, string>> = {
  ils: 'ILS',
  gps: 'RNAV',
  vor: 'VOR',
};
const INTERCEPT_ANGLE_DEG = 30;

function createRunwayValues({ details }: ReadbackAirport, random: RandomSource): CallValues {
  const runwayIds = shuffleItems(random, details.runways).flatMap(({ ends }) => {
    const numberedEnds = ends.filter(({ id }) => /^\d\d[LRC]?$/.test(id));
    return numberedEnds.length > 0 ? [formatRunway(pickItem(random, numberedEnds).id)] : [];
  });
  const [taxiway, otherTaxiway] = shuffleItems(random, TAXIWAYS);
  return { runway: runwayIds[0], otherRunway: runwayIds[1], taxiway, otherTaxiway };
}

function createApproachValues(
  { approaches }: ReadbackAirport,
  turn: TurnDirection,
  random: RandomSource,
): CallValues {
  const [approach] = shuffleItems(random, approaches).filter(
    ({ type, runwayId }) => runwayId && APPROACH_NAMES[type],
  );
  const firstLeg = approach?.finalLegs[0];
  if (!approach?.runwayId || !firstLeg) return {};
  const suffix = /\b([S-Z]) RWY/.exec(approach.name)?.[1];
  const suffixWord = suffix && PHONETIC_ALPHABET.find((word) => word.startsWith(suffix));
  const finalCourseDeg =
    approach.finalLegs.at(-1)?.courseDeg ?? parseInt(approach.runwayId, 10) * 10;
  return {
    approachType: [APPROACH_NAMES[approach.type], suffixWord].filter(Boolean).join(' '),
    approachRunway: formatRunway(approach.runwayId),
    interceptHeading: formatHeading(
      Math.round(finalCourseDeg / 10) * 10 - getTurnSign(turn) * INTERCEPT_ANGLE_DEG,
    ),
    fix: firstLeg.fix?.ident,
    fixAltitude:
      firstLeg.minAltitudeFt === undefined ? undefined : formatInteger(firstLeg.minAltitudeFt),
  };
}

function createFrequencyValues({ details }: ReadbackAirport): CallValues {
  function formatFacility(facility: RadioFacility): string | undefined {
    const frequencyMhz = findFrequency(details, facility);
    return frequencyMhz === undefined ? undefined : formatFrequency(frequencyMhz);
  }
  return {
    groundFrequency: formatFacility('ground'),
    towerFrequency: formatFacility('tower'),
    departureFrequency: formatFacility('departure'),
    approachFrequency: formatFacility('approach'),
    centerFrequency: formatFacility('center'),
  };
}

export function createCallValues(site: ReadbackAirport, random: RandomSource): CallValues {
  const turn = pickItem(random, ['left', 'right'] as const);
  const altitudeFt =
    (Math.ceil(site.airport.elevationFt / 1000) + pickInteger(random, 2, 4)) * 1000;
  const radialDeg = pickInteger(random, 1, 36) * 10;
  const pickOctalDigit = (): number => pickInteger(random, 0, 7);
  return {
    ...createRunwayValues(site, random),
    ...createApproachValues(site, turn, random),
    ...createFrequencyValues(site),
    destination: site.destinationName,
    turn,
    heading: formatHeading(pickInteger(random, 1, 36) * 10),
    altitude: formatInteger(altitudeFt),
    higherAltitude: formatInteger(Math.min(17_000, altitudeFt + pickInteger(random, 2, 8) * 1000)),
    altimeter: String(pickInteger(random, 2961, 3039)),
    speed: String(pickInteger(random, 10, 12) * 10),
    // The first digit avoids the VFR and emergency codes.
    squawk: [
      pickInteger(random, 2, 5),
      pickOctalDigit(),
      pickOctalDigit(),
      pickInteger(random, 1, 7),
    ].join(''),
    time: `${pickInteger(random, 14, 23)}${pickInteger(random, 2, 11) * 5}`,
    holdSide: getCompassPoint(radialDeg),
    radial: formatHeading(radialDeg),
    inboundCourse: formatHeading(radialDeg + 180),
    legLength: String(pickInteger(random, 4, 6)),
  };
}
