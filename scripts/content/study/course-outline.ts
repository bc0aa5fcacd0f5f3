import { getAcsPrefix } from '@/content/acs-codes';
import type { Question } from '@/content/study-schema';

import type { ContentContext } from '../context';
import { hasOfficialFigure } from '../sources/figures';
import {
  loadLessons,
  loadUnitFiles,
  type BankItem,
  type BankLesson,
  type CourseFile,
  type UnitFile,
} from './bank';

export interface OutlineItem extends BankItem {
  /** The item's first ACS code with one of the course's prefixes. */
  acsCode: string;
}

export interface OutlineLesson extends BankLesson {
  items: OutlineItem[];
}

export interface OutlineUnit extends UnitFile {
  lessons: OutlineLesson[];
}

export function isFigureAvailable(context: ContentContext, figure: Question['figure']): boolean {
  return figure?.type !== 'official' || hasOfficialFigure(context, figure);
}

function selectItems(
  context: ContentContext,
  course: CourseFile,
  items: BankItem[],
): OutlineItem[] {
  return items.flatMap((item) => {
    const [{ acsCodes, retired }] = item.questions;
    const acsCode = acsCodes.find((code) => course.value.acsPrefixes.includes(getAcsPrefix(code)));
    const hasFigures = item.questions.every(({ figure }) => isFigureAvailable(context, figure));
    return acsCode && !retired && hasFigures ? [{ ...item, acsCode }] : [];
  });
}

/** The course's units in teaching order, each lesson reduced to the items that the course asks. */
export function buildCourseOutline(context: ContentContext, course: CourseFile): OutlineUnit[] {
  const getOrder = (unit: UnitFile): number => unit.value.courses[course.id] ?? 0;
  return loadUnitFiles(context)
    .filter((unit) => course.id in unit.value.courses)
    .sort((a, b) => getOrder(a) - getOrder(b))
    .map((unit) => ({
      ...unit,
      lessons: unit.value.lessons
        .flatMap((lessonId) => loadLessons(context).get(lessonId) ?? [])
        .map((lesson) => ({ ...lesson, items: selectItems(context, course, lesson.items) })),
    }));
}

export function listOutlineItems(outline: OutlineUnit[]): OutlineItem[] {
  return outline.flatMap((unit) => unit.lessons).flatMap((lesson) => lesson.items);
}
