import { getAcsPrefix } from '@/content/acs-codes';
import { MIN_LESSON_SLOT_COUNT } from '@/content/course-schema';
import type { Question } from '@/content/study-schema';

import type { ContentContext } from '../context';
import { verifyAcsCodes } from '../sources/acs-validation';
import { hasSupplementFigures } from '../sources/figures';
import {
  loadCourseFiles,
  loadLessons,
  loadUnitFiles,
  type BankItem,
  type CourseFile,
} from './bank';
import { buildCourseOutline, isFigureAvailable, listOutlineItems } from './course-outline';
import {
  findNearDuplicates,
  findQuestionViolations,
  isCorrectChoiceLongest,
} from './question-rules';

const MAX_LONGEST_CORRECT_RATIO = 0.4;

function needsOfficialFigure(item: BankItem): boolean {
  return item.questions.some(({ figure }) => figure?.type === 'official');
}

function isUnknownFigure(context: ContentContext, figure: Question['figure']): boolean {
  if (figure?.type !== 'official') return false;
  if (!figure.doc.startsWith('FAA-CT-8080-')) return true;
  return hasSupplementFigures(context, figure.doc) && !isFigureAvailable(context, figure);
}

export function checkQuestions(context: ContentContext): void {
  const items = [...loadLessons(context).values()].flatMap((lesson) => lesson.items);
  const filesById = new Map<string, string>();
  for (const { id, file, questions } of items) {
    if (filesById.has(id)) {
      context.reportError(file, `${id}: the ID is also used in ${filesById.get(id)}`);
      context.reportError(filesById.get(id) ?? file, `${id}: the ID is also used in ${file}`);
    }
    filesById.set(id, file);
    verifyAcsCodes(context, questions[0].acsCodes, { file, itemId: id });
    for (const question of questions) {
      const messages = findQuestionViolations(question);
      if (isUnknownFigure(context, question.figure)) {
        messages.push(`figure ${JSON.stringify(question.figure)} is not in figures.json`);
      }
      for (const message of messages) context.reportError(file, `${question.id}: ${message}`);
    }
  }
  const writtenQuestions = items
    .filter((item) => !item.isTemplate && !item.questions[0].retired)
    .map((item) => item.questions[0]);
  for (const [question, earlier] of findNearDuplicates(writtenQuestions)) {
    context.reportError(
      filesById.get(question.id) ?? '',
      `${question.id}: near-duplicate of ${earlier.id} in ${filesById.get(earlier.id)}`,
    );
  }
}

export function checkUnits(context: ContentContext): void {
  const lessons = loadLessons(context);
  const courseIds = loadCourseFiles(context).map(({ id }) => id);
  const units = loadUnitFiles(context);
  for (const { file, value } of units) {
    for (const courseId of Object.keys(value.courses)) {
      if (!courseIds.includes(courseId))
        context.reportError(file, `course "${courseId}" does not exist`);
    }
    for (const lessonId of value.lessons) {
      if (!lessons.has(lessonId)) context.reportError(file, `lesson "${lessonId}" does not exist`);
    }
  }
  const usedLessonIds = new Set(units.flatMap(({ value }) => value.lessons));
  for (const { id, file } of lessons.values()) {
    if (!usedLessonIds.has(id)) context.reportError(file, 'no unit lists this lesson');
  }
}

export function checkCourse(context: ContentContext, course: CourseFile): void {
  const outline = buildCourseOutline(context, course);
  const seenLessonIds = new Set<string>();
  for (const unit of outline) {
    for (const { id, file, items } of unit.lessons) {
      if (seenLessonIds.has(id))
        context.reportError(unit.file, `${course.id} has lesson "${id}" twice`);
      seenLessonIds.add(id);
      const slotCount = items.filter((item) => !needsOfficialFigure(item)).length;
      if (slotCount < MIN_LESSON_SLOT_COUNT) {
        context.reportError(
          file.replace('/lessons/', '/questions/'),
          `${course.id} gets ${slotCount} questions without an official figure, expected at least ${MIN_LESSON_SLOT_COUNT}`,
        );
      }
    }
  }
  if (!course.value.published) return;
  const items = listOutlineItems(outline);
  const longestCount = items.filter((item) => isCorrectChoiceLongest(item.questions[0])).length;
  if (longestCount > items.length * MAX_LONGEST_CORRECT_RATIO) {
    context.reportError(
      course.file,
      `the correct choice is the longest in ${longestCount} of ${items.length} questions`,
    );
  }
  for (const { testCode, acsPrefix, questionCount } of course.value.tests) {
    const poolSize = items.filter(
      (item) => getAcsPrefix(item.acsCode) === acsPrefix && !needsOfficialFigure(item),
    ).length;
    if (poolSize < questionCount) {
      context.reportError(
        course.file,
        `test ${testCode} needs ${questionCount} questions, found ${poolSize}`,
      );
    }
  }
}
