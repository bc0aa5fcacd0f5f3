const SMALL_NUMBER_WORDS = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES_BY_WORD = new Map<string, number>([
  ...SMALL_NUMBER_WORDS.map((word, value) => [word, value] as const),
  ...TENS_WORDS.map((word, index) => [word, 20 + index * 10] as const),
  ...Object.entries({ niner: 9, tree: 3, fife: 5, fower: 4, oh: 0 }),
]);

// "Tree" and "oh" are ordinary words unless another number word is beside them.
const AMBIGUOUS_WORDS = new Set(['tree', 'oh']);
const WORD = `(?:${[...VALUES_BY_WORD.keys()].join('|')})\\b`;
const DIGIT = `(?:${WORD}|\\d\\b(?![.,/]\\d))`;
const SCALE = '(?:hundred|thousand)\\b';
const POINT = '(?:point|decimal)\\b';
/** A numeral of several digits is complete, so it starts a run only before a scale or a point. */
const RUN_START = `(?:${DIGIT}|\\d+(?= (?:${SCALE}|${POINT} \\w)))`;
const RUN_PART = `(?:(?: |-(?!\\d))${DIGIT}| ${SCALE}(?: and(?= ${WORD}))?| ${POINT} (?:${WORD}|\\d+))`;
const RUN_PATTERN = new RegExp(`(^|[^\\w./])(${RUN_START}${RUN_PART}*)`, 'gi');

/** Concatenates groups: "one eighteen" is 118 and "twenty nine ninety two" is 2992. */
function joinDigits(words: string[]): string {
  return words.reduce((digits, word, index) => {
    const value = VALUES_BY_WORD.get(word);
    const completesTens =
      TENS_WORDS.includes(words[index - 1] ?? '') && value !== undefined && value > 0 && value < 10;
    return completesTens ? digits.slice(0, -1) + value : digits + (value ?? word);
  }, '');
}

/** Returns several numbers, separated by spaces, when the words cannot be one. */
function convertInteger(words: string[]): string {
  const scaleWord = ['thousand', 'hundred'].find((word) => words.includes(word));
  if (!scaleWord) return joinDigits(words);
  const scale = scaleWord === 'thousand' ? 1000 : 100;
  const scaleIndex = words.indexOf(scaleWord);
  const leadingDigits = convertInteger(words.slice(0, scaleIndex));
  // In "two seven zero three thousand" a heading runs into an altitude.
  const headingDigits = /^\d{4,5}$/.test(leadingDigits) ? leadingDigits.slice(0, 3) : '';
  const value = Number(leadingDigits.slice(headingDigits.length) || 1) * scale;

  const trailingWords = words.slice(scaleIndex + 1);
  const remainder = convertInteger(trailingWords);
  const isDigitByDigit = remainder.length > 1 && remainder.length === trailingWords.length;
  const isAddend =
    Number(remainder) < scale && (!isDigitByDigit || TENS_WORDS.includes(trailingWords[0] ?? ''));
  const numbers = isAddend ? [value + Number(remainder)] : [value, remainder];
  return [headingDigits, ...numbers].join(' ').trim();
}

function convertRun(run: string): string {
  if (AMBIGUOUS_WORDS.has(run.toLowerCase())) return run;
  return run
    .toLowerCase()
    .split(/ (?:point|decimal) /)
    .map((part) => convertInteger(part.split(/[ -]/).filter((word) => word !== 'and')))
    .join('.');
}

/**
 * Rewrites the numbers in English `text` as plain digits and keeps its other words.
 * "One two thousand", "twelve thousand" and "12,000" all become "12000".
 */
export function convertSpokenNumbers(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/\b(\d{1,2}),(\d{3})\b/g, '$1$2')
    .replace(RUN_PATTERN, (_, prefix: string, run: string) => prefix + convertRun(run));
}
