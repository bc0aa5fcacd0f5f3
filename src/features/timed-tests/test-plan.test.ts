import { createTestCourse } from '@/study/testing/create-test-course';

import { listDefaultStageUnitIds } from './test-plan';

const course = createTestCourse();

it('offers a stage check on the units with a finished lesson', () => {
  expect(listDefaultStageUnitIds(course, ['lesson-1-0', 'lesson-2-1'])).toEqual([
    'unit-1',
    'unit-2',
  ]);
});

it('offers a new student a stage check on the first unit', () => {
  expect(listDefaultStageUnitIds(course, [])).toEqual(['unit-0']);
});
