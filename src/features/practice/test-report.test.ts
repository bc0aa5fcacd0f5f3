import { createTestQuestion } from '@/study/testing/create-test-course';
import { createSeededRandom } from '@/utils/random';

import { drawReportQuestions, parseTestReport } from './test-report';

const BANK_CODES = [
  'PA.I.C.K2',
  'PA.I.C.K3a',
  'PA.I.C.K3b',
  'PA.II.A.K1',
  'PA.II.A.K10',
  'ATH.I.A',
];
const course = {
  acsPrefixes: ['PA', 'ATH'],
  acsTexts: { 'PA.I.A.K1': 'Certification requirements' },
  questions: Object.fromEntries(
    BANK_CODES.map((acsCode) => [acsCode, createTestQuestion(acsCode, { acsCode })]),
  ),
};

describe('parseTestReport', () => {
  it.each([
    'PA.I.C.K3a PA.II.A.K1',
    'pa.i.c.k3A,pa.ii.a.k1',
    'PA I C K3a PA II A K1',
    'PA-I-C-K3a;\nPA_II_A_K1.',
    'paick3a / paiiak1',
    'PA. I. C. K 3 a, PA.II.A.K1, PA.II.A.K1',
  ])('reads %j', (text) => {
    expect(parseTestReport(course, text)).toEqual({
      coveredCodes: ['PA.I.C.K3a', 'PA.II.A.K1'],
      uncoveredCodes: [],
      unknownCodes: [],
    });
  });

  it('reads a code that ends at its task', () => {
    expect(parseTestReport(course, 'ath.i.a').coveredCodes).toEqual(['ATH.I.A']);
  });

  it.each(['PA.I.Z.K9', 'PA.I.C.X2', 'IR.I.A.K1', 'PLT012'])('names %s as unknown', (code) => {
    expect(parseTestReport(course, `PA.I.C.K2 ${code}`)).toMatchObject({
      coveredCodes: ['PA.I.C.K2'],
      unknownCodes: [code],
    });
  });

  it('tells a real code without questions from an unknown one', () => {
    expect(parseTestReport(course, 'PA.I.A.K1')).toMatchObject({
      uncoveredCodes: ['PA.I.A.K1'],
      unknownCodes: [],
    });
  });
});

describe('drawReportQuestions', () => {
  function drawCodes(acsCodes: string[]) {
    return drawReportQuestions(course, acsCodes, {}, createSeededRandom('report'))
      .map(({ acsCode }) => acsCode)
      .sort();
  }

  it('does not take K10 for K1', () => {
    expect(drawCodes(['PA.II.A.K1'])).toEqual(['PA.II.A.K1']);
  });

  it("takes an element's sub-elements, each question once", () => {
    expect(drawCodes(['PA.I.C.K3', 'PA.I.C.K3a'])).toEqual(['PA.I.C.K3a', 'PA.I.C.K3b']);
  });
});
