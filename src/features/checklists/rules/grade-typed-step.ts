import type { ChecklistStep } from './checklist-content';
import {
  EXACT_WORDS,
  OPTIONAL_WORDS,
  PHRASE_REWRITES,
  QUALIFIER_WORDS,
  WORD_REWRITES,
} from './recall-vocabulary';

const REQUIRED_WORD_RATIO = 0.6;

function normalizeWord(word: string): string {
  const singular = word.length > 3 ? word.replace(/([^s])s$/, '$1') : word;
  return WORD_REWRITES[word] ?? WORD_REWRITES[singular] ?? singular;
}

function tokenize(text: string): string[] {
  const plainText = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .match(/\d+(\.\d+)?|\p{L}+/gu)
    ?.join(' ');
  if (!plainText) return [];
  return PHRASE_REWRITES.reduce(
    (result, [pattern, phrase]) => result.replace(pattern, phrase),
    plainText,
  )
    .split(' ')
    .map(normalizeWord);
}

function isExactWord(word: string): boolean {
  return EXACT_WORDS.has(word) || /^\d/.test(word);
}

/** True when one insertion, deletion, substitution or transposition turns `first` into `second`. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isTransposed && first.slice(index + 2) === second.slice(index + 2))
  );
}

/** Replaces a mistyped word with the word of `vocabulary` that it stands for. */
function correctSpelling(word: string, vocabulary: readonly string[]): string {
  if (word.length < 4 || isExactWord(word) || vocabulary.includes(word)) return word;
  const candidates = [...vocabulary, ...Object.keys(WORD_REWRITES), ...EXACT_WORDS];
  const match = candidates.find(
    (candidate) =>
      candidate.length >= 4 && !/^\d/.test(candidate) && isOneEditApart(word, candidate),
  );
  // A word outside the step is only corrected when it is long enough to be unambiguous.
  return match && (vocabulary.includes(match) || word.length >= 6) ? normalizeWord(match) : word;
}

function listRequiredWords(text: string): string[] {
  const words = tokenize(text.replace(/\(.*?\)/g, '')).filter((word) => !OPTIONAL_WORDS.has(word));
  const unqualifiedWords = words.filter((word) => !QUALIFIER_WORDS.has(word));
  return unqualifiedWords.length > 0 ? unqualifiedWords : words;
}

function containsInOrder(typedWords: readonly string[], expectedWords: readonly string[]): boolean {
  const matchCount = typedWords.reduce(
    (count, word) => count + Number(word === expectedWords[count]),
    0,
  );
  return matchCount === expectedWords.length;
}

function containsPhrase(
  typedWords: readonly string[],
  expectedWords: readonly string[],
  minimumRatio: number,
): boolean {
  const matchCount = expectedWords.filter((word) => typedWords.includes(word)).length;
  return (
    containsInOrder(typedWords, expectedWords.filter(isExactWord)) &&
    matchCount >= expectedWords.length * minimumRatio
  );
}

/** A word of the detail is only allowed once the response itself has been given. */
function hasContradiction(typedWords: readonly string[], step: ChecklistStep): boolean {
  const mainWords = tokenize(`${step.action} ${step.response}`);
  const detailWords = tokenize(step.detail ?? '');
  const responseEndIndex = Math.max(
    ...listRequiredWords(step.response).map((word) => typedWords.indexOf(word)),
  );
  return typedWords.some(
    (word, index) =>
      isExactWord(word) &&
      !mainWords.includes(word) &&
      !(index > responseEndIndex && detailWords.includes(word)),
  );
}

/** Forgives case, typing errors and abbreviations; never an opposite or a different number. */
export function isTypedStepCorrect(typedText: string, step: ChecklistStep): boolean {
  const vocabulary = tokenize(`${step.action} ${step.response} ${step.detail ?? ''}`);
  const typedWords = tokenize(typedText).map((word) => correctSpelling(word, vocabulary));
  const actionWords = listRequiredWords(step.action);
  // "Fuel" alone could be the pump or the selector, so a two-word name needs both words.
  const actionRatio = actionWords.length > 2 ? 0.5 : 1;
  return (
    typedWords.length > 0 &&
    containsPhrase(typedWords, actionWords, actionRatio) &&
    containsPhrase(typedWords, listRequiredWords(step.response), REQUIRED_WORD_RATIO) &&
    !hasContradiction(typedWords, step)
  );
}
