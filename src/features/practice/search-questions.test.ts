import { createTestQuestion } from '@/study/testing/create-test-course';

import { buildSearchEntries, searchQuestions } from './search-questions';

const course = {
  questions: {
    night: createTestQuestion('night', {
      stem: { en: 'Minimum night visibility?', es: '¿Visibilidad mínima?' },
    }),
    preflight: createTestQuestion('preflight', { acsCode: 'PA.II.A.K1' }),
    certificates: createTestQuestion('certificates'),
  },
};

it.each([
  ['VISIBILITY night', ['night']],
  ['minima', ['night']],
  ['pa.ii', ['preflight']],
  ['PA.I', ['night', 'certificates']],
  ['  ', []],
])('a search for %j finds %j', (query, expectedIds) => {
  expect(searchQuestions(buildSearchEntries(course, 'es'), query).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
