import type { Course, CourseQuestion } from '@/content/course-schema';
import type { QuestionHistory } from '@/study/question-history';
import { drawQuestions, takeEvenly } from '@/study/question-slots';
import type { RandomSource } from '@/utils/random';

/** The longest FAA test has 125 questions, so no report lists more codes. */
export const MAX_REPORT_CODE_COUNT = 125;
const MIN_DRILL_QUESTION_COUNT = 20;

const SEPARATOR = '[^A-Z0-9,;\\n]*';

export interface ParsedReport {
  /** Codes that have questions. */
  coveredCodes: string[];
  /** Codes of the course's ACS that have no question. */
  uncoveredCodes: string[];
  /** Everything else in the text. */
  unknownCodes: string[];
}

/** `PA.I.C.K3a` is within `PA.I.C.K3a`, `PA.I.C.K3`, `PA.I.C` and `PA.I`, regardless of case. */
export function isWithinCode(acsCode: string, parentCode: string): boolean {
  if (!acsCode.toUpperCase().startsWith(parentCode.toUpperCase())) return false;
  const remainder = acsCode.slice(parentCode.length);
  const isSubElement = /\d$/.test(parentCode) && /^[a-z]$/.test(remainder);
  return remainder === '' || remainder.startsWith('.') || isSubElement;
}

function listQuestionsWithin(course: Course, acsCode: string): CourseQuestion[] {
  return Object.values(course.questions).filter((question) =>
    isWithinCode(question.acsCode, acsCode),
  );
}

/** The groups are prefix, area, task, element and sub-element. A code can end at its task. */
function createCodePattern(acsPrefixes: readonly string[]): RegExp {
  const task = `\\b(${acsPrefixes.join('|')})${SEPARATOR}([IVX]+)${SEPARATOR}([A-Z])`;
  const element = `${SEPARATOR}([KRS]${SEPARATOR}\\d+)(?:${SEPARATOR}([A-Z]))?`;
  return new RegExp(`${task}(?:${element}\\b|\\b(?!\\.\\w))`, 'g');
}

function formatCode([, prefix, area, task, element, subElement = '']: RegExpMatchArray): string {
  const elementCode = element && `${element.replace(/[^A-Z0-9]/g, '')}${subElement.toLowerCase()}`;
  return [prefix, area, task, elementCode].filter(Boolean).join('.');
}

/** Reads ACS codes regardless of case, spaces and separators. */
export function parseTestReport(course: Course, text: string): ParsedReport {
  const pattern = createCodePattern(course.acsPrefixes);
  const upperCaseText = text.toUpperCase();
  const codes = [...new Set([...upperCaseText.matchAll(pattern)].map(formatCode))];
  const otherTokens =
    upperCaseText.replace(pattern, ' ').match(/[A-Z0-9]+(?:[.-][A-Z0-9]+)*/g) ?? [];

  const coveredCodes = codes.filter((code) => listQuestionsWithin(course, code).length > 0);
  const otherCodes = codes.filter((code) => !coveredCodes.includes(code));
  return {
    coveredCodes,
    uncoveredCodes: otherCodes.filter((code) => code in course.acsTexts),
    unknownCodes: [
      ...new Set([...otherCodes.filter((code) => !(code in course.acsTexts)), ...otherTokens]),
    ],
  };
}

/** Every code gets a question before any gets a second. */
export function drawReportQuestions(
  course: Course,
  acsCodes: readonly string[],
  history: QuestionHistory,
  random: RandomSource,
): CourseQuestion[] {
  const questionsByCode = acsCodes.map((acsCode) =>
    drawQuestions(listQuestionsWithin(course, acsCode), history, random),
  );
  // A report can list both an element and its sub-element, which share questions.
  return [
    ...new Set(takeEvenly(questionsByCode, Math.max(acsCodes.length, MIN_DRILL_QUESTION_COUNT))),
  ];
}
