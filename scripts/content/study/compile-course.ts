import { getAcsAreaCode, getAcsPrefix } from '@/content/acs-codes';
import type { Course, CourseLesson, CourseQuestion, CourseSummary } from '@/content/course-schema';

import type { ContentContext } from '../context';
import { loadAcsEntries } from '../sources/acs';
import type { CourseFile } from './bank';
import { buildCourseOutline, isFigureAvailable, type OutlineLesson } from './course-outline';

function compileQuestions(lesson: OutlineLesson): CourseQuestion[] {
  return lesson.items.flatMap((item) =>
    item.questions.map(({ id, difficulty, figure, stem, correctKey, choices, explanation }) => ({
      id,
      acsCode: item.acsCode,
      topic: lesson.topic,
      lessonId: lesson.id,
      templateId: item.isTemplate ? item.id : undefined,
      source: item.source,
      difficulty,
      figure,
      stem,
      correctKey,
      choices,
      explanation,
    })),
  );
}

function compileLesson(
  context: ContentContext,
  unitId: string,
  lesson: OutlineLesson,
): CourseLesson {
  return {
    id: lesson.id,
    unitId,
    topic: lesson.topic,
    title: lesson.title,
    notes: lesson.notes.map((note) =>
      isFigureAvailable(context, note.figure) ? note : { ...note, figure: undefined },
    ),
    slots: lesson.items.map((item) => item.questions.map(({ id }) => id)),
  };
}

function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

export function compileCourse(context: ContentContext, courseFile: CourseFile): Course {
  const { title, shortTitle, certificate, category, acsDoc, acsPrefixes, areas, tests } =
    courseFile.value;
  const units = buildCourseOutline(context, courseFile)
    .map((unit) => ({ ...unit, lessons: unit.lessons.filter(({ items }) => items.length > 0) }))
    .filter((unit) => unit.lessons.length > 0);
  const lessons = units.flatMap((unit) =>
    unit.lessons.map((lesson) => compileLesson(context, unit.id, lesson)),
  );
  const questions = units.flatMap((unit) => unit.lessons).flatMap(compileQuestions);
  const usedAreaCodes = new Set(questions.map(({ acsCode }) => getAcsAreaCode(acsCode)));
  const acsEntries = [...loadAcsEntries(context).values()].filter(({ code }) =>
    acsPrefixes.includes(getAcsPrefix(code)),
  );
  return {
    id: courseFile.id,
    title,
    shortTitle,
    certificate,
    category,
    acsDoc,
    acsPrefixes,
    unitCount: units.length,
    lessonCount: lessons.length,
    questionCount: lessons.flatMap(({ slots }) => slots).length,
    areas: Object.entries(areas)
      .filter(([code]) => usedAreaCodes.has(code))
      .map(([code, areaTitle]) => ({ code, title: areaTitle })),
    acsTexts: Object.fromEntries(acsEntries.map(({ code, text }) => [code, text])),
    tests,
    units: units.map((unit) => ({
      id: unit.id,
      title: unit.value.title,
      topic: unit.value.topic,
      lessonIds: unit.lessons.map(({ id }) => id),
    })),
    lessons: indexById(lessons),
    questions: indexById(questions),
  };
}

export function summarizeCourse(course: Course): CourseSummary {
  const { id, title, shortTitle, certificate, category, acsPrefixes } = course;
  const { unitCount, lessonCount, questionCount } = course;
  return {
    id,
    title,
    shortTitle,
    certificate,
    category,
    acsPrefixes,
    unitCount,
    lessonCount,
    questionCount,
  };
}
