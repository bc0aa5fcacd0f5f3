import type { AirportDetails } from './airport-schema';

/** Lower frequencies belong to navaids, on which a pilot can only listen. */
const MIN_VOICE_FREQUENCY_MHZ = 118;

/** NASR use codes; `/P` is a facility's primary frequency. */
const USE_PATTERNS = {
  atis: /ATIS/,
  clearance: /^CD\/P/,
  ground: /^GND\/P/,
  tower: /^LCL\/P/,
  ctaf: /^CTAF/,
  approach: /APCH\/P/,
  departure: /DEP\/P/,
  center: /RCAG$/,
};

export type RadioFacility = keyof typeof USE_PATTERNS;

/** The first of the facility's frequencies, in MHz. A large airport has one for each sector. */
export function findFrequency(
  details: AirportDetails,
  facility: RadioFacility,
): number | undefined {
  return details.frequencies.find(
    ({ frequencyMhz, use }) =>
      frequencyMhz >= MIN_VOICE_FREQUENCY_MHZ && USE_PATTERNS[facility].test(use),
  )?.frequencyMhz;
}
