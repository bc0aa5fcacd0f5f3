import { createTestQuestion } from '@/study/testing/create-test-course';
import { assertForAnyText } from '@/testing/assert-for-any-text';

import { parseTestReport } from './test-report';

const ACS_CODE = 'PA.I.C.K2';
const course = {
  acsPrefixes: ['PA'],
  acsTexts: {},
  questions: { first: createTestQuestion('first', { acsCode: ACS_CODE }) },
};

it('finds a code on its own line after any text', () => {
  assertForAnyText(['PA', 'I', 'IV', 'C', 'K', '2', 'a'], (text) => {
    expect(parseTestReport(course, `${text}\n${ACS_CODE}`).coveredCodes).toContain(ACS_CODE);
  });
});
