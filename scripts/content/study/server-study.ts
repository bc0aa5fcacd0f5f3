import type { Course } from '@/content/course-schema';

import type { BankLesson } from './bank';

// Retired questions are included, because stored attempts still refer to them.
function listServerQuestions(lesson: BankLesson): object[] {
  return lesson.items
    .flatMap((item) => item.questions)
    .map(({ id, acsCodes, stem, choices, correctKey, explanation, source }) => ({
      id,
      acsCodes,
      topic: lesson.topic,
      lessonId: lesson.id,
      stemEn: stem.en,
      stemEs: stem.es,
      choices: choices.map(({ key, text }) => ({ key, textEn: text.en, textEs: text.es })),
      correctKey,
      explanationEn: explanation.en,
      explanationEs: explanation.es,
      source: { doc: source.doc, locator: source.locator },
    }));
}

/** The content of `generated/server/study.json`. `order` counts from 1 within the course. */
export function buildServerStudy(courses: Course[], lessons: BankLesson[]): object {
  return {
    questions: lessons.flatMap(listServerQuestions),
    lessons: courses.flatMap((course) =>
      Object.values(course.lessons).map(({ id, unitId, title, slots }, index) => ({
        id,
        courseId: course.id,
        unitId,
        order: index + 1,
        title: title.en,
        questionIds: slots.flat(),
      })),
    ),
    units: courses.flatMap((course) =>
      course.units.map(({ id, title }, index) => ({
        id,
        courseId: course.id,
        order: index + 1,
        title: title.en,
      })),
    ),
    courses: courses.map(({ id, title, certificate, category, acsPrefixes, areas }) => ({
      id,
      title,
      certificate,
      category,
      acsPrefixes,
      areas,
    })),
  };
}
