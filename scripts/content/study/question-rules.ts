import type { Question } from '@/content/study-schema';

import { splitWords } from '../sources/copied-text';

const POSITIONAL_REFERENCE_PATTERN =
  /\b([Aa]ll|[Nn]one|[Bb]oth) of the above\b|\b([Cc]hoices?|[Oo]ptions?) [ABC]\b/;
const UNTRANSLATED_MIN_WORD_COUNT = 6;
const NEAR_DUPLICATE_SIMILARITY = 0.85;

/** Messages for the rules that one question must meet beyond its schema. */
export function findQuestionViolations(question: Question): string[] {
  const { choices, correctKey, stem, explanation } = question;
  const messages: string[] = [];
  if (new Set(choices.map(({ key }) => key)).size < choices.length) {
    messages.push('choice keys are not A, B and C');
  }
  if (new Set(choices.map(({ text }) => text.en)).size < choices.length) {
    messages.push('two choices have the same text');
  }
  for (const { key, distractorRationale } of choices) {
    if (key === correctKey && distractorRationale) {
      messages.push(`correct choice ${key} has a distractorRationale`);
    } else if (key !== correctKey && !distractorRationale) {
      messages.push(`wrong choice ${key} has no distractorRationale`);
    }
  }
  const sentences = [stem, explanation, ...choices.flatMap((c) => c.distractorRationale ?? [])];
  for (const { en, es } of sentences) {
    const wordCount = en.match(/\b[a-z]{2,}\b/g)?.length ?? 0;
    if (en === es && wordCount >= UNTRANSLATED_MIN_WORD_COUNT) {
      messages.push(`"${en}" is not translated`);
    }
  }
  for (const { en } of [...sentences, ...choices.map(({ text }) => text)]) {
    if (POSITIONAL_REFERENCE_PATTERN.test(en))
      messages.push(`"${en}" refers to a choice's position`);
  }
  return messages;
}

export function isCorrectChoiceLongest({ choices, correctKey }: Question): boolean {
  const correctLength = choices.find(({ key }) => key === correctKey)?.text.en.length ?? 0;
  return choices.every(({ key, text }) => key === correctKey || text.en.length < correctLength);
}

function computeJaccardSimilarity(a: Set<string>, b: Set<string>): number {
  let sharedCount = 0;
  for (const word of a) if (b.has(word)) sharedCount += 1;
  return sharedCount / (a.size + b.size - sharedCount);
}

/** Pairs with the same figure whose stem and correct answer use nearly the same words. */
export function findNearDuplicates(questions: Question[]): [Question, Question][] {
  const entries = questions.map((question) => {
    const answer = question.choices.find(({ key }) => key === question.correctKey)?.text.en ?? '';
    const words = new Set(splitWords(`${question.stem.en} ${answer}`));
    return { question, words, figureJson: JSON.stringify(question.figure) };
  });
  return entries.flatMap((entry, index) =>
    entries
      .slice(0, index)
      .filter(
        ({ words, figureJson }) =>
          Math.min(words.size, entry.words.size) / Math.max(words.size, entry.words.size) >=
            NEAR_DUPLICATE_SIMILARITY &&
          figureJson === entry.figureJson &&
          computeJaccardSimilarity(words, entry.words) >= NEAR_DUPLICATE_SIMILARITY,
      )
      .map((earlier): [Question, Question] => [entry.question, earlier.question]),
  );
}
