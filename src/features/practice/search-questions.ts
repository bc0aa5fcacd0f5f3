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
        searchText: normalizeText(`${translations.join(' ')} ${question.acsCode}`),
      };
    });
}

/**
 * An ACS code finds the questions within it. Otherwise each word must occur, in any order, and
 * the questions that hold the whole phrase come first.
 */
export function searchQuestions(entries: readonly SearchEntry[], query: string): CourseQuestion[] {
  const phrase = normalizeText(query.trim());
  if (phrase === '') return [];
  if (ACS_CODE_PATTERN.test(phrase)) {
    return entries
      .map(({ question }) => question)
      .filter(({ acsCode }) => isWithinCode(acsCode, phrase));
  }

  const words = phrase.split(/\s+/);
  // The stem starts `searchText`, so an early match is the most relevant.
  const rankEntry = ({ searchText }: SearchEntry): number =>
    searchText.includes(phrase) ? searchText.indexOf(phrase) : Number.MAX_SAFE_INTEGER;
  return entries
    .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
    .sort((first, second) => rankEntry(first) - rankEntry(second))
    .map(({ question }) => question);
}
