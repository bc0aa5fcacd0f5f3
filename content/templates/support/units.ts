import { formatDecimal, formatHeading } from '@/aviation';
import type { BilingualText } from '@/content/study-schema';

/** How a calculated value is written as a choice. */
export interface Unit {
  format(value: number): BilingualText;
  /** Choices closer than this could both result from reasonable rounding. */
  minimumGap: number;
  allowsNegative?: boolean;
}

/** Minutes after midnight as a 24-hour time, such as "0930". */
export function formatClockTime(timeMin: number): string {
  return new Date(Math.round(timeMin) * 60_000).toISOString().slice(11, 16).replace(':', '');
}

function createUnit(en: string, es: string, minimumGap: number, decimalCount = 0): Unit {
  return {
    minimumGap,
    format: (value) => ({
      en: formatDecimal(value, decimalCount) + en,
      es: formatDecimal(value, decimalCount) + es,
    }),
  };
}

function createUntranslatedUnit(format: (value: number) => string, minimumGap: number): Unit {
  return {
    minimumGap,
    allowsNegative: true,
    format: (value) => ({ en: format(value), es: format(value) }),
  };
}

export const UNITS = {
  knots: createUnit(' knots', ' nudos', 3),
  milesPerHour: createUnit(' mph', ' mph', 4),
  nauticalMiles: createUnit(' NM', ' NM', 0.8, 1),
  feet: createUnit(' feet', ' pies', 40),
  feetMsl: createUnit(' feet MSL', ' pies MSL', 40),
  feetPerMinute: createUnit(' fpm', ' fpm', 40),
  minutes: createUnit(' minutes', ' minutos', 2),
  seconds: createUnit(' seconds', ' segundos', 4),
  gallons: createUnit(' gallons', ' galones', 0.8, 1),
  gallonsPerHour: createUnit(' gallons per hour', ' galones por hora', 0.6, 1),
  pounds: createUnit(' pounds', ' libras', 4),
  poundInches: createUnit(' lb-in', ' lb-in', 20),
  inches: createUnit(' inches', ' pulgadas', 0.3, 1),
  degrees: createUnit('°', '°', 2),
  degreesPerSecond: createUnit('° per second', '° por segundo', 0.4, 1),
  percent: createUnit('%', '%', 1, 1),
  celsius: { ...createUnit(' °C', ' °C', 2), allowsNegative: true },
  heading: createUntranslatedUnit((headingDeg) => `${formatHeading(headingDeg)}°`, 3),
  zuluTime: createUntranslatedUnit((timeMin) => `${formatClockTime(timeMin)}Z`, 5),
  localTime: createUntranslatedUnit(formatClockTime, 5),
} satisfies Record<string, Unit>;
