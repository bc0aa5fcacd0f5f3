import type { KeyPoint } from '@/content/oral-schema';
import { convertSpokenNumbers } from '@/utils/spoken-numbers';

const NEGATION = 'not';
const NEGATION_PATTERN = /\b(?:no|never|cannot|without|nor|neither|\w+n['’]t|dont|cant)\b/g;
/** How many words before a match a negation still applies to it. */
const NEGATION_WINDOW_SIZE = 3;
/** The most words between the first and last word of a phrase. */
const MAX_PHRASE_SPAN = 10;
const SENTENCE_BREAK_PATTERN = /[;!?\n]|\.(?!\d)/;
const CLAUSE_BREAK_PATTERN = /[,:]|\b(?:and|but|so|then|because|unless|while)\b/;

interface Token {
  stem: string;
  clauseIndex: number;
}

const isNumber = (stem: string): boolean => /^\d/.test(stem);

/** Removes common English endings, so that "lower", "lowers" and "lowering" are equal. */
function stemWord(word: string): string {
  if (isNumber(word) || word.length <= 3) return word;
  return word
    .replace(/ie[sd]$/, 'y')
    .replace(/([^su])s$/, '$1')
    .replace(/(\w{3})(?:ing|ed|ly)$/, '$1')
    .replace(/(\w{3})e$/, '$1')
    .replace(/([b-df-hj-np-tv-z])\1$/, '$1');
}

function normalizeText(text: string): string {
  return (
    convertSpokenNumbers(text.toLowerCase().replace(/(\d),(?=\d{3})/g, '$1'))
      .replace(/%/g, ' percent')
      .replace(/°/g, ' degrees ')
      // A limit such as "no more than 400 feet" states its number and denies nothing.
      .replace(/\b(?:no|not|never) (?=\w+ than |(?:over|above|below|exceed) \d)/g, '')
      .replace(NEGATION_PATTERN, NEGATION)
  );
}

function splitStems(normalizedText: string): string[] {
  return (normalizedText.match(/\d*\.?\d+|[a-z][a-z0-9]*/g) ?? []).map(stemWord);
}

/** Joins each clause that has no number to the next, as in "At night, 45 minutes". */
function listNumberGroups(tokens: Token[]): Token[][] {
  const groups: Token[][] = [[]];
  for (const [index, token] of tokens.entries()) {
    const startsClause = token.clauseIndex !== tokens[index - 1]?.clauseIndex;
    const hasLaterNumber = tokens.slice(index).some(({ stem }) => isNumber(stem));
    if (startsClause && hasLaterNumber && groups.at(-1)?.some(({ stem }) => isNumber(stem))) {
      groups.push([]);
    }
    groups.at(-1)?.push(token);
  }
  return groups;
}

/** The index of the occurrence of `stem` that is nearest to `anchorIndex`, or -1. */
function findNearestIndex(tokens: Token[], stem: string, anchorIndex: number): number {
  for (let distance = 0; distance <= MAX_PHRASE_SPAN; distance++) {
    const index = [anchorIndex + distance, anchorIndex - distance].find(
      (candidate) => tokens[candidate]?.stem === stem,
    );
    if (index !== undefined) return index;
  }
  return -1;
}

function isNegated(tokens: Token[], index: number): boolean {
  return tokens
    .slice(Math.max(0, index - NEGATION_WINDOW_SIZE), index)
    .some(
      ({ stem, clauseIndex }) => stem === NEGATION && clauseIndex === tokens[index]?.clauseIndex,
    );
}

function containsPhrase(tokens: Token[], stems: string[]): boolean {
  return tokens.some((anchor, anchorIndex) => {
    if (anchor.stem !== stems[0]) return false;
    const indexes = stems.map((stem) => findNearestIndex(tokens, stem, anchorIndex));
    if (indexes.includes(-1)) return false;
    const hasOtherNumberInside = tokens
      .slice(Math.min(...indexes), Math.max(...indexes))
      .some(({ stem }) => isNumber(stem) && !stems.includes(stem));
    if (hasOtherNumberInside && stems.some(isNumber)) return false;
    return stems.includes(NEGATION) || !indexes.some((index) => isNegated(tokens, index));
  });
}

/** Returns a function that tells which key points an answer makes. */
export function createKeyPointGrader(
  equivalents: string[][],
): (answer: string, keyPoints: KeyPoint[]) => boolean[] {
  const replacements = new Map(
    equivalents.flatMap((group) => {
      const phrases = group.map((phrase) => splitStems(normalizeText(phrase)).join(' '));
      return phrases.map((phrase) => [phrase, phrases[0] ?? phrase] as const);
    }),
  );
  const longestFirst = [...replacements.keys()].sort((a, b) => b.length - a.length);
  const equivalentPattern = new RegExp(`\\b(?:${longestFirst.join('|')})\\b`, 'g');

  function listCanonicalStems(normalizedText: string): string[] {
    return splitStems(normalizedText)
      .join(' ')
      .replace(equivalentPattern, (phrase) => replacements.get(phrase) ?? phrase)
      .split(' ');
  }

  function tokenizeSentence(sentence: string): Token[] {
    return sentence
      .split(CLAUSE_BREAK_PATTERN)
      .flatMap((clause, clauseIndex) =>
        listCanonicalStems(clause).map((stem) => ({ stem, clauseIndex })),
      );
  }

  return (answer, keyPoints) => {
    const sentences = normalizeText(answer.replace(/\n/g, '. '))
      .split(SENTENCE_BREAK_PATTERN)
      .map(tokenizeSentence);
    const numberGroups = sentences.flatMap(listNumberGroups);
    return keyPoints.map(({ phrases }) =>
      phrases.some((phrase) => {
        const stems = listCanonicalStems(normalizeText(phrase));
        const scopes = stems.some(isNumber) ? numberGroups : sentences;
        return scopes.some((tokens) => containsPhrase(tokens, stems));
      }),
    );
  };
}
