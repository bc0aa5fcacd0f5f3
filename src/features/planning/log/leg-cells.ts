import {
  formatDecimal,
  formatHeading,
  formatSignedDegrees,
  formatVariation,
  formatWind,
} from '@/aviation';

import type { Leg } from './nav-log';

export const NO_VALUE = '–';

type CellName = 'TC' | 'Wind' | 'WCA' | 'TH' | 'Var' | 'MH' | 'NM' | 'GS' | 'Min' | 'Gal';

/** The text of each column of the log, for the screen and the PDF. */
export function formatLegCells({
  trueCourseDeg,
  wind,
  windSource,
  variationDeg,
  distanceNm,
  solution,
}: Leg): Record<CellName, string> {
  return {
    TC: `${formatHeading(trueCourseDeg)}°`,
    Wind: windSource === 'none' ? 'No forecast' : formatWind(wind),
    WCA: solution ? formatSignedDegrees(solution.windCorrectionDeg) : NO_VALUE,
    TH: solution ? `${formatHeading(solution.trueHeadingDeg)}°` : NO_VALUE,
    Var: formatVariation(variationDeg),
    MH: solution ? `${formatHeading(solution.magneticHeadingDeg)}°` : NO_VALUE,
    NM: formatDecimal(distanceNm),
    GS: solution ? formatDecimal(solution.groundSpeedKt) : NO_VALUE,
    Min: solution ? formatDecimal(solution.timeMin) : NO_VALUE,
    Gal: solution ? formatDecimal(solution.fuelGal, 1) : NO_VALUE,
  };
}
