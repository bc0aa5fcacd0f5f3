import { createAttempt } from '@/testing/fixtures';

import { applyAttempt, listStudentHomework } from './homework-progress';
import { describeDueDate } from './labels';

const ASSIGNED_AT = '2027-01-11T20:00:00Z';
const LATER = '2027-01-11T21:00:00.000Z';
const LESSON = {
  kind: 'lesson',
  title: 'Class B',
  courseId: 'private-airplane',
  subjectId: 'class-b',
};

function createHomework(item: object, dueDate = '2027-01-12') {
  return {
    id: dueDate,
    linkId: 'link',
    title: 'Homework',
    note: '',
    dueDate,
    tasks: [{ item, assignedAt: ASSIGNED_AT }],
  } as Parameters<typeof listStudentHomework>[0][number];
}

function computeState(
  item: object,
  attempt?: Parameters<typeof createAttempt>[0],
  today = '2027-01-12',
) {
  const latestAttempts = {};
  if (attempt)
    applyAttempt(
      latestAttempts,
      createAttempt({ courseId: 'private-airplane', finishedAt: LATER, ...attempt }),
    );
  return listStudentHomework([createHomework(item)], latestAttempts, today)[0]?.state;
}

it('is not overdue on the due date', () => {
  expect(computeState(LESSON)).toBe('assigned');
});

it('is overdue on the day after the due date', () => {
  expect(computeState(LESSON, undefined, '2027-01-13')).toBe('overdue');
});

it('completes from an attempt that is only on the device', () => {
  expect(computeState(LESSON, { kind: 'lesson', subjectId: 'class-b' })).toBe('done');
});

it('ignores an attempt from before the assignment', () => {
  expect(
    computeState(LESSON, {
      kind: 'lesson',
      subjectId: 'class-b',
      finishedAt: '2027-01-11T19:59:00.000Z',
    }),
  ).toBe('assigned');
});

it.each([
  [['airspace'], 'assigned'],
  [['airspace', 'weather'], 'done'],
])('with a stage check of %j, a weather stage check is %s', (unitIds, expectedState) => {
  const item = {
    kind: 'stage',
    title: 'Weather',
    courseId: 'private-airplane',
    unitIds: ['weather'],
  };

  expect(computeState(item, { kind: 'stage', details: { unitIds } })).toBe(expectedState);
});

it('lists the soonest due homework first', () => {
  const rows = [createHomework(LESSON, '2027-01-20'), createHomework(LESSON, '2027-01-13')];

  expect(listStudentHomework(rows, {}, '2027-01-12').map(({ dueDate }) => dueDate)).toEqual([
    '2027-01-13',
    '2027-01-20',
  ]);
});

it.each([
  ['2027-01-10', 'Was due Jan 10'],
  ['2027-01-11', 'Due today'],
  ['2027-01-15', 'Due Friday'],
  ['2027-01-18', 'Due Jan 18'],
])('describes %s on Monday January 11 as "%s"', (dueDate, expectedText) => {
  expect(describeDueDate(dueDate, '2027-01-11')).toBe(expectedText);
});
