import { toDayNumber } from '@/study/question-history';
import { createTestHistory, createTestQuestion } from '@/study/testing/create-test-course';

import { listDrillCandidates } from './drill-filters';

const questions = [
  createTestQuestion('due', { topic: 'weather' }),
  createTestQuestion('missed', { acsCode: 'PA.II.A.K1' }),
  createTestQuestion('unseen', { figure: { type: 'heading-indicator', headingDeg: 90 } }),
];
const course = {
  questions: Object.fromEntries(questions.map((question) => [question.id, question])),
};
const history = {
  ...createTestHistory(['due'], { dueDay: toDayNumber('2027-01-11') }),
  ...createTestHistory(['missed'], { dueDay: toDayNumber('2027-01-12'), isLastCorrect: false }),
};
const context = { course, history, bookmarkedIds: new Set(['missed']), today: '2027-01-11' };

it.each([
  [{ mode: 'review' }, ['due']],
  [{ mode: 'missed' }, ['missed']],
  [{ mode: 'bookmarked' }, ['missed']],
  [{ mode: 'unseen' }, ['unseen']],
  [{ mode: 'figures' }, ['unseen']],
  [{ topic: 'weather' }, ['due']],
  [{ areaCode: 'PA.I' }, ['due', 'unseen']],
])('the drill filter %j selects %j', (filter, expectedIds) => {
  expect(listDrillCandidates(filter, context).map(({ id }) => id)).toEqual(expectedIds);
});
