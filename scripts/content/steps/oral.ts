import type { OralBank, OralQuestion } from '@/content/oral-schema';
import { createKeyPointGrader } from '@/study/grade-key-points';

import { loadGlossary } from '../bot/glossary';
import { findCourseCode, formatModelAnswer, loadOralItems } from '../bot/oral-bank';
import type { ContentContext, ContentStep } from '../context';
import { verifyAcsCodes } from '../sources/acs-validation';
import { loadCourseFiles, type CourseFile } from '../study/bank';

const MIN_COURSE_QUESTION_COUNT = 25;

function listCourseQuestions(context: ContentContext, course: CourseFile): OralQuestion[] {
  return loadOralItems(context).flatMap((item) => {
    const { id, question, keyPoints, followUp, source } = item;
    const acsCode = findCourseCode(item, course);
    return acsCode ? [{ id, acsCode, question, keyPoints, followUp, source }] : [];
  });
}

function checkItems(context: ContentContext): void {
  const gradeAnswer = createKeyPointGrader(loadGlossary(context).equivalents);
  const ids = new Set<string>();
  for (const item of loadOralItems(context)) {
    const { id, file, keyPoints } = item;
    if (ids.has(id)) context.reportError(file, `${id}: duplicate id`);
    ids.add(id);
    verifyAcsCodes(context, item.acsCodes, { file, itemId: id });
    const missedIndex = gradeAnswer(formatModelAnswer(item), keyPoints).indexOf(false);
    if (missedIndex >= 0) {
      context.reportError(file, `${id}: the model answer misses keyPoints.${missedIndex}`);
    }
    if (!gradeAnswer(item.question, keyPoints).includes(false)) {
      context.reportError(file, `${id}: repeating the question makes every key point`);
    }
  }
}

const step: ContentStep = {
  compile(context) {
    for (const course of loadCourseFiles(context).filter(({ value }) => value.published)) {
      const bank: OralBank = {
        areas: Object.entries(course.value.areas).map(([code, title]) => ({ code, title })),
        questions: listCourseQuestions(context, course),
        equivalents: loadGlossary(context).equivalents,
      };
      context.outputs.writeAppData(`oral/${course.id}`, bank);
    }
  },

  check(context) {
    checkItems(context);
    const counts = loadCourseFiles(context).map((course) => {
      const questionCount = listCourseQuestions(context, course).length;
      if (questionCount < MIN_COURSE_QUESTION_COUNT) {
        context.reportError(
          'content/oral',
          `${course.id} has ${questionCount} questions, expected at least ${MIN_COURSE_QUESTION_COUNT}`,
        );
      }
      return `${course.id} ${questionCount}`;
    });
    context.reportLines.push(
      `Oral questions: ${loadOralItems(context).length} (${counts.join(', ')})`,
    );
  },
};

export default step;
