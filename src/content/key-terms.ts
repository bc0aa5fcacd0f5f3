import type { PageBlock } from './page-blocks';

/** Key terms within this much text of the top are on the first screen without scrolling. */
const FIRST_SCREEN_CHARACTER_COUNT = 450;

export interface TextSegment {
  text: string;
  isKeyTerm: boolean;
}

/** Matches `keyTerm` regardless of case, white space and the style of quotes and dashes. */
export function createKeyTermPattern(keyTerm: string): RegExp {
  const source = keyTerm
    .trim()
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/[-‐‑–—−]/g, '[-‐‑–—−]')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]')

    // The reader separates the lines of a figure's text with a middle dot.
    .replace(/\s+/g, '[\\s·]+');
  return new RegExp(source, 'i');
}

/** Splits `text` so that each occurrence of a key term is a segment of its own. */
export function splitByKeyTerms(text: string, keyTerms: string[]): TextSegment[] {
  const sources = keyTerms
    .filter((keyTerm) => keyTerm.trim() !== '')
    .sort((a, b) => b.length - a.length)
    // A term that starts with a letter or digit does not match inside another word.
    .map((keyTerm) => (/^\w/.test(keyTerm) ? '\\b' : '') + createKeyTermPattern(keyTerm).source);
  if (sources.length === 0) return [{ text, isKeyTerm: false }];
  return text
    .split(new RegExp(`(${sources.join('|')})`, 'i'))
    .map((part, index) => ({ text: part, isKeyTerm: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

/** The first block with the most key terms, preferring prose to figure text; -1 if there is none. */
export function findKeyTermBlockIndex(blocks: PageBlock[], keyTerms: string[]): number {
  const patterns = keyTerms.map(createKeyTermPattern);
  const scores = blocks.map(({ type, text }) => {
    const matchCount = patterns.filter((pattern) => pattern.test(text)).length;
    return type === 'figureLabels' ? matchCount / 2 : matchCount;
  });
  const maxScore = Math.max(0, ...scores);
  return maxScore === 0 ? -1 : scores.indexOf(maxScore);
}

/** Where the reader opens: at the key terms or their heading, or undefined for the top. */
export function findOpeningBlockIndex(blocks: PageBlock[], keyTerms: string[]): number | undefined {
  const index = Math.max(0, findKeyTermBlockIndex(blocks, keyTerms));
  const precedingLength = blocks.slice(0, index).reduce((sum, { text }) => sum + text.length, 0);
  if (precedingLength <= FIRST_SCREEN_CHARACTER_COUNT) return undefined;
  return blocks[index - 1]?.type === 'heading' ? index - 1 : index;
}

/** Shortens a key term that runs across two blocks to its words in the first, so that it shows. */
export function fitKeyTerms(blocks: PageBlock[], keyTerms: string[]): string[] {
  return keyTerms.map((keyTerm) => {
    const words = keyTerm.trim().split(/\s+/);
    const prefixes = words.map((_, index) => words.slice(0, words.length - index).join(' '));
    return prefixes.find((prefix) => findKeyTermBlockIndex(blocks, [prefix]) >= 0) ?? keyTerm;
  });
}
