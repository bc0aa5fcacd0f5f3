import { getAcsAreaCode, getAcsTaskCode } from '@/content/acs-codes';
import type { OralQuestion } from '@/content/oral-schema';
import { shuffleItems, type RandomSource } from '@/utils/random';

/** The share of a session that test-report codes and weak areas can take. */
const MAX_FOCUS_SHARE = 0.7;

export interface OralFocus {
  reportCodes: string[];
  /** Weakest first. */
  weakAreaCodes: string[];
  /** Whether the latest answer was satisfactory, for each question asked before. */
  resultsById: Record<string, boolean>;
}

/** Takes the first item of each list, then the second of each, and so on. */
function interleaveLists<Item>(lists: Item[][]): Item[] {
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }, (_, index) =>
    lists.flatMap((list) => list[index] ?? []),
  ).flat();
}

/**
 * Starts with the test report's codes, as an examiner must, then the weak areas, and then draws
 * from the whole course. Within each, missed questions come first and passed ones last.
 */
export function selectQuestions(
  questions: OralQuestion[],
  { reportCodes, weakAreaCodes, resultsById }: OralFocus,
  questionCount: number,
  random: RandomSource,
): OralQuestion[] {
  const getRank = ({ id }: OralQuestion): number => {
    if (resultsById[id] === undefined) return 1;
    return resultsById[id] ? 2 : 0;
  };
  const ranked = shuffleItems(random, questions).sort((a, b) => getRank(a) - getRank(b));
  const listInArea = (areaCode: string): OralQuestion[] =>
    ranked.filter(({ acsCode }) => getAcsAreaCode(acsCode) === areaCode);
  const findForCode = (code: string): OralQuestion | undefined =>
    ranked.find(({ acsCode }) => acsCode === code) ??
    ranked.find(({ acsCode }) => getAcsTaskCode(acsCode) === getAcsTaskCode(code));

  const focused = new Set([
    ...shuffleItems(random, reportCodes).flatMap((code) => findForCode(code) ?? []),
    ...interleaveLists(weakAreaCodes.map(listInArea)),
  ]);
  const maxFocusCount = Math.ceil(questionCount * MAX_FOCUS_SHARE);
  const selected = new Set([...[...focused].slice(0, maxFocusCount), ...ranked]);
  return [...selected].slice(0, questionCount);
}
