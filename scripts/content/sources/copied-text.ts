const COPIED_RUN_WORD_COUNT = 12;

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+(?:[.,'’][\p{L}\p{N}]+)*/gu) ?? [];
}

function listWordRuns(text: string): string[] {
  const words = splitWords(text);
  return words
    .slice(0, Math.max(0, words.length - COPIED_RUN_WORD_COUNT + 1))
    .map((_, index) => words.slice(index, index + COPIED_RUN_WORD_COUNT).join(' '));
}

/** Returns a function that finds the first run of words that a text shares with `sourceText`. */
export function createCopiedRunFinder(sourceText: string): (text: string) => string | undefined {
  const sourceWords = ` ${splitWords(sourceText).join(' ')} `;
  return (text) => listWordRuns(text).find((run) => sourceWords.includes(` ${run} `));
}
