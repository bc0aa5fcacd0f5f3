import { distance as computeEditDistance } from 'fastest-levenshtein';

import { pronounceCharacters } from '@/aviation';
import type { ReadbackElement } from '@/content/readback-schema';

import { REGISTRATION, type Call } from './create-calls';
import { isNumberToken, tokenize } from './tokenize';

/** A word this long may differ by one letter, since a recognizer guesses at fix names. */
const MIN_FUZZY_WORD_LENGTH = 5;
const ABBREVIATED_LENGTH = 3;

export interface ElementResult {
  text: string;
  isOptional: boolean;
  isHeard: boolean;
}

export interface ReadbackGrade {
  passed: boolean;
  /** In the order of a model readback, ending with the call sign. */
  elements: ElementResult[];
  /** Whether the readback has a number that the controller never said. */
  hasWrongNumber: boolean;
}

function createCharacterPattern(characters: string): string {
  return [...characters]
    .map((character) => `(?:${character}|${pronounceCharacters(character)})[ -]*`)
    .join('');
}

/** The whole registration or its last three characters (AIM 4-2-4), spoken or typed. */
const CALL_SIGN_PATTERN = new RegExp(
  `\\bN?(?:${createCharacterPattern(REGISTRATION.slice(0, -ABBREVIATED_LENGTH))})?` +
    createCharacterPattern(REGISTRATION.slice(-ABBREVIATED_LENGTH)),
  'gi',
);

function isSameToken(heard: string | undefined, expected: string): boolean {
  if (heard === undefined) return false;
  const allowsTypo = !isNumberToken(expected) && expected.length >= MIN_FUZZY_WORD_LENGTH;
  return heard === expected || (allowsTypo && computeEditDistance(heard, expected) <= 1);
}

/** Each token counts for one element, and longer phrases choose first. */
function matchElements(
  elements: ReadbackElement[],
  tokens: string[],
): { heardElements: Set<ReadbackElement>; unusedTokens: string[] } {
  const unusedTokens = [...tokens];
  const heardElements = new Set<ReadbackElement>();
  const candidates = elements
    .flatMap((element) => element.accept.map((phrase) => ({ element, phrase: tokenize(phrase) })))
    .sort((first, second) => second.phrase.length - first.phrase.length);
  for (const { element, phrase } of candidates) {
    const startIndex = unusedTokens.findIndex((_, index) =>
      phrase.every((expected, offset) => isSameToken(unusedTokens[index + offset], expected)),
    );
    if (startIndex < 0 || heardElements.has(element)) continue;
    heardElements.add(element);
    unusedTokens.fill('', startIndex, startIndex + phrase.length);
  }
  return { heardElements, unusedTokens };
}

export function gradeReadback(call: Call, transcript: string): ReadbackGrade {
  // The call sign goes first, or its digits would run into the number before it.
  const instructionText = transcript.replace(CALL_SIGN_PATTERN, ', ');
  const { heardElements, unusedTokens } = matchElements(call.elements, tokenize(instructionText));
  const callTokens = tokenize(call.instruction);
  const hasWrongNumber = unusedTokens.some(
    (token) => isNumberToken(token) && !callTokens.includes(token),
  );
  const elements: ElementResult[] = [
    ...call.elements.map((element) => ({
      text: element.say,
      isOptional: element.isOptional ?? false,
      isHeard: heardElements.has(element),
    })),
    {
      text: call.callSign,
      isOptional: false,
      isHeard: instructionText !== transcript,
    },
  ];
  const passed =
    !hasWrongNumber && elements.every(({ isHeard, isOptional }) => isHeard || isOptional);
  return { passed, elements, hasWrongNumber };
}

export function describeGrade({ passed, elements, hasWrongNumber }: ReadbackGrade): string {
  if (passed) return 'Everything required was there.';
  const missedTexts = elements
    .filter(({ isHeard, isOptional }) => !isHeard && !isOptional)
    .map(({ text }) => `“${text}”`);
  return [
    hasWrongNumber && 'You said a number that was not in the call.',
    missedTexts.length > 0 && `The controller did not hear ${missedTexts.join(', ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
