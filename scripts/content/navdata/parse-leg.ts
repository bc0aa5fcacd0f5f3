import { PATH_TERMINATORS, type FixRole, type Leg } from '@/content/navdata-schema';

import { readAirportIdent, readNumber, readText } from './fields';
import type { FixTable } from './fix-table';

/** By the fourth character of the waypoint description (ARINC 424, 5.17). */
const ROLES: Partial<Record<string, FixRole>> = {
  A: 'IAF',
  C: 'IAF',
  D: 'IAF',
  B: 'IF',
  I: 'IF',
  F: 'FAF',
  M: 'MAP',
};
const TURN_DIRECTIONS: Partial<Record<string, Leg['turnDirection']>> = { L: 'left', R: 'right' };

/** ARINC 424, 5.29. With G, H, I, J, V, X and Y the second altitude is only the glide path's. */
function readAltitudes(record: string): Pick<Leg, 'minAltitudeFt' | 'maxAltitudeFt'> {
  const firstAltitudeFt = readNumber(record, 85, 89);
  switch (readText(record, 83)) {
    case '+':
    case 'H':
    case 'J':
    case 'V':
      return { minAltitudeFt: firstAltitudeFt };
    case '-':
    case 'Y':
      return { maxAltitudeFt: firstAltitudeFt };
    case 'B':
      return { minAltitudeFt: readNumber(record, 90, 94), maxAltitudeFt: firstAltitudeFt };
    default:
      return { minAltitudeFt: firstAltitudeFt, maxAltitudeFt: firstAltitudeFt };
  }
}

/** True when the leg needs a fix that the CIFP refers to but does not define. */
export function lacksFix({ pathTerminator, fix }: Leg): boolean {
  return !fix && !/^[CV][ADIMR]$/.test(pathTerminator);
}

export function parseLeg(record: string, fixTable: FixTable): Leg {
  const pathTerminator = PATH_TERMINATORS.find((code) => code === readText(record, 48, 49));
  if (!pathTerminator) throw new Error(`leg type "${readText(record, 48, 49)}" is not supported`);

  function readFix(ident: string, regionColumn: number, typeColumn: number): Leg['fix'] {
    return fixTable.findFix({
      ident,
      regionCode: readText(record, regionColumn, regionColumn + 1),
      recordType: readText(record, typeColumn, typeColumn + 1),
      airportIdent: readAirportIdent(record),
    });
  }

  const isTimed = readText(record, 75) === 'T';
  const verticalAngleDeg = readNumber(record, 103, 106, 100);
  return {
    pathTerminator,
    fix: readFix(readText(record, 30, 34), 35, 37),
    role: ROLES[readText(record, 43)],
    turnDirection: TURN_DIRECTIONS[readText(record, 44)],
    navaid: readFix(readText(record, 51, 54), 55, 79),
    navaidRadialDeg: readNumber(record, 63, 66, 10),
    navaidDistanceNm: readNumber(record, 67, 70, 10),
    courseDeg: readNumber(record, 71, 74, 10),
    distanceNm: readNumber(record, 75, 78, 10),
    durationMin: isTimed ? readNumber(record, 76, 78, 10) : undefined,
    ...readAltitudes(record),
    maxSpeedKt: readText(record, 118) === '+' ? undefined : readNumber(record, 100, 102),
    verticalAngleDeg: verticalAngleDeg ? Math.abs(verticalAngleDeg) : undefined,
    // On other legs these columns name the centre of the minimum safe altitude.
    arcCenter: pathTerminator === 'RF' ? readFix(readText(record, 107, 111), 113, 115) : undefined,
  };
}
