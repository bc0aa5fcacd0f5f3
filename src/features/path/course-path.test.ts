import { createTestCourse } from '@/study/testing/create-test-course';

import { buildCoursePath } from './course-path';

const course = createTestCourse({ lessonsPerUnit: 1 });
const bestScore = { correctCount: 7, questionCount: 10 };
const lessonResult = { bestScore, firstFinishedDate: '2027-01-11' };

function findCurrentId(progress) {
  return buildCoursePath(course, { lessons: {}, unitCheckrides: {}, ...progress }).currentNode
    ?.subjectId;
}

describe('the current node', () => {
  it('is the first lesson for a new student', () => {
    expect(findCurrentId({})).toBe('lesson-0-0');
  });

  it('stays on an earlier lesson when the student jumps ahead', () => {
    expect(findCurrentId({ lessons: { 'lesson-2-0': lessonResult } })).toBe('lesson-0-0');
  });

  it('stays on a failed unit checkride', () => {
    const unitCheckrides = { 'unit-0': { bestScore, passed: false } };
    expect(findCurrentId({ lessons: { 'lesson-0-0': lessonResult }, unitCheckrides })).toBe(
      'unit-0',
    );
  });

  it('passes over skipped units', () => {
    expect(findCurrentId({ skippedUnitIds: ['unit-0'] })).toBe('lesson-1-0');
  });

  it('is absent when nothing remains', () => {
    expect(findCurrentId({ skippedUnitIds: ['unit-0', 'unit-1', 'unit-2'] })).toBeUndefined();
  });
});
