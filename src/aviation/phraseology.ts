// Words for a speech synthesizer, as AIM 4-2-7 to 4-2-10 gives them.
import { normalizeDegrees } from './angles';

const DIGIT_WORDS = 'zero one two three four five six seven eight niner'.split(' ');
export const PHONETIC_ALPHABET = (
  'Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike ' +
  'November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');
const COMPASS_POINTS = 'north northeast east southeast south southwest west northwest'.split(' ');
export const RUNWAY_SIDES: Partial<Record<string, string>> = { L: 'left', R: 'right', C: 'center' };

function pronounceCharacter(character: string): string {
  if (character === '.') return 'point';
  const letterWord = PHONETIC_ALPHABET.find((word) => word.startsWith(character));
  return DIGIT_WORDS[Number(character)] ?? letterWord ?? character;
}

/** `118.7` becomes "one one eight point seven" and `2SP` becomes "two Sierra Papa". */
export function pronounceCharacters(text: string): string {
  return [...text].map(pronounceCharacter).join(' ');
}

/** `12500` becomes "one two thousand five hundred". For altitudes below 18,000 ft. */
function pronounceAltitude(altitudeFt: number): string {
  if (altitudeFt % 100 !== 0) return pronounceCharacters(String(altitudeFt));
  const thousands = Math.floor(altitudeFt / 1000);
  const hundreds = (altitudeFt % 1000) / 100;
  return [
    thousands > 0 && `${pronounceCharacters(String(thousands))} thousand`,
    hundreds > 0 && `${pronounceCharacters(String(hundreds))} hundred`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** `01L` becomes "1L", as US runways are named. */
export function formatRunway(runwayId: string): string {
  return runwayId.replace(/^0/, '');
}

/** `01L` becomes "one left". */
function pronounceRunway(runwayId: string): string {
  return [...formatRunway(runwayId)]
    .map((character) => RUNWAY_SIDES[character] ?? pronounceCharacter(character))
    .join(' ');
}

/** `118` becomes "118.0" and `132.875` stays as it is. */
export function formatFrequency(frequencyMhz: number): string {
  return Number.isInteger(frequencyMhz) ? frequencyMhz.toFixed(1) : String(frequencyMhz);
}

/** The nearest of the eight points that a holding clearance uses. */
export function getCompassPoint(directionDeg: number): string {
  return COMPASS_POINTS[Math.round(normalizeDegrees(directionDeg) / 45) % 8] ?? 'north';
}

const PRONUNCIATIONS: [pattern: RegExp, pronounce: (match: string, group: string) => string][] = [
  [/\b(?:RWY|[Rr]unway) (\d\d?[LRC]?)\b/g, (_, id) => `runway ${pronounceRunway(id)}`],
  [/\bRW(\d\d[LRC]?)\b/g, (_, id) => `runway ${pronounceRunway(id)}`],
  [/\b(\d{1,2},\d{3})\b/g, (_, feet) => pronounceAltitude(Number(feet.replace(',', '')))],
  [/\b(\d00)(?= ft)/g, (_, feet) => pronounceAltitude(Number(feet))],
  [/(\d\.\d+)°/g, (_, angle) => `${angle} degrees`],
  [/\b(\d{3}\.\d+|\d{3,4})\b°?/g, (_, digits) => pronounceCharacters(digits)],
  [/\bRNAV\b/g, () => 'R-nav'],
  [/\bLOC\b/g, () => 'localizer'],
  [/\bNM\b/g, () => 'miles'],
  [/\bft\b/g, () => 'feet'],
  [/\bkt\b/g, () => 'knots'],
  // A synthesizer spells capitals out, but a five-letter fix is said as a word.
  [/\b[A-Z]([A-Z]{4})\b/g, (name, rest) => name.charAt(0) + rest.toLowerCase()],
];

/** Rewrites displayed text, such as "Fly 006° to CIKPI at 1,800 ft", for a speech synthesizer. */
export function pronounceText(text: string): string {
  return PRONUNCIATIONS.reduce(
    (result, [pattern, pronounce]) => result.replace(pattern, pronounce),
    text,
  );
}
