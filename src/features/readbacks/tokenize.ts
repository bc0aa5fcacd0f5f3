import { PHONETIC_ALPHABET, RUNWAY_SIDES } from '@/aviation';
import { convertSpokenNumbers } from '@/utils/spoken-numbers';

const IGNORED_WORDS = new Set('and at for in of on runway rwy taxiway the to via'.split(' '));

/** Inflections, and the ways in which a recognizer or a typist splits a word. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/\b(hold|cross|go|expect|wait|abort|land)(ing|s)\b/g, '$1'],
  [/\bclear\b/g, 'cleared'],
  [/\bcancell?(ed|ing)\b/g, 'cancel'],
  [/\bstopp(ed|ing)\b/g, 'stop'],
  [/\blin(e|ing)[ -]?up\b/g, 'line up'],
  [/\btake[ -]off\b/g, 'takeoff'],
  [/\b(north|south)[ -](east|west)\b/g, '$1$2'],
  [/\b(r|our|are)[ -]?nav\b( \(?gps\)?)?/g, 'rnav'],
  [/\bmiles\b/g, 'mile'],
];
const SPELLED_WORD_PATTERN = /\b(i l s|v o r|v f r)\b/g;

const LETTERS_BY_WORD = new Map(
  PHONETIC_ALPHABET.map((word) => [
    word.toLowerCase().replace('-', ''),
    word.charAt(0).toLowerCase(),
  ]),
);

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

/** Drops the decimal point, which pilots often leave unsaid, and the zeros that carry no value. */
function normalizeNumber(token: string): string {
  const isFrequency = /^\d{3}\./.test(token);
  return isFrequency
    ? String(Number(token)).replace('.', '')
    : String(Number(token.replace('.', '')));
}

/** The words and numbers that matter, in one spelling: "Runway 09L" and "niner left" are equal. */
export function tokenize(text: string): string[] {
  const rewrittenText = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertSpokenNumbers(text).toLowerCase(),
  )
    .replace(SPELLED_WORD_PATTERN, (letters) => letters.replaceAll(' ', ''))
    .replace(/\bx-ray\b/g, 'xray')
    .replace(
      /(\d) ?([lrc])\b/g,
      (_, digit: string, side: string) => `${digit} ${RUNWAY_SIDES[side.toUpperCase()]}`,
    );
  return (rewrittenText.match(/\d+(\.\d+)?|[a-z]+/g) ?? [])
    .filter((token) => !IGNORED_WORDS.has(token))
    .map((token) =>
      isNumberToken(token) ? normalizeNumber(token) : (LETTERS_BY_WORD.get(token) ?? token),
    );
}
