import type { Course, CourseQuestion } from '@/content/course-schema';
import { groupBy } from '@/utils/group-by';

/** The course's questions that cite a page, with one variant for each template. */
export function listCitingQuestions(
  course: Course,
  doc: string,
  locator: string,
): CourseQuestion[] {
  return Object.values(course.lessons)
    .flatMap(({ slots }) => slots)
    .flatMap(([questionId = '']) => course.questions[questionId] ?? [])
    .filter(({ source }) => source.doc === doc && source.locator === locator);
}

/** Citation keys: the course's own ACS, then the documents that its questions cite most. */
export function rankCourseDocuments(course: Course): string[] {
  const questionsByDoc = groupBy(Object.values(course.questions), ({ source }) => source.doc);
  const citedDocs = [...questionsByDoc]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([doc]) => doc);
  return [course.acsDoc, ...citedDocs];
}
