import type { Course, CourseQuestion } from '@/content/course-schema';
import type { Language } from '@/features/questions';
import { groupIntoSlots } from '@/study/question-slots';

import { isWithinCode } from './test-report';

/** A prefix, an area's numeral and optionally a task and element, such as `PA.I.C.K2`. */
const ACS_CODE_PATTERN = /^[A-Z]{2,3}\.[IVX]+(\.[A-Z](\.[KRS]\d+[A-Z]?)?)?$/i;

export interface SearchEntry {
  question: CourseQuestion;
  searchText: string;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Holds one variant of each template. English is always searched, beside `language`. */
export function buildSearchEntries(course: Course, language: Language): SearchEntry[] {
  return groupIntoSlots(Object.values(course.questions))
    .flatMap((variants) => variants.slice(0, 1))
    .map((question) => {
      const texts = [
        question.stem,
        question.explanation,
        ...question.choices.map(({ text }) => text),
      ];
      const translations = texts.map((text) =>
        language === 'en' ? text.en : `${text.en} ${text.es}`,
      );
      return {
        question,
        searchText: normalizeText(`${question.acsCode} ${translations.join(' ')}`),
      };
    });
}

/** An ACS code finds the questions within it. Otherwise each word must occur, in any order. */
export function searchQuestions(entries: readonly SearchEntry[], query: string): CourseQuestion[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return [];
  const words = normalizeText(trimmedQuery).split(/\s+/);
  const matches = ACS_CODE_PATTERN.test(trimmedQuery)
    ? entries.filter(({ question }) => isWithinCode(question.acsCode, trimmedQuery))
    : entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
  return matches.map(({ question }) => question);
}
