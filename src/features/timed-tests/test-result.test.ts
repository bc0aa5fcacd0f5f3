import { listAreaResults, listMissedCodes } from './test-result';

it('lists the weakest area first', () => {
  const answers = [
    { acsCode: 'PA.I.A.K1', correct: true },
    { acsCode: 'PA.II.A.K1', correct: true },
    { acsCode: 'PA.II.A.K2', correct: false },
  ];
  expect(listAreaResults([], answers)).toMatchObject([
    { code: 'PA.II', percent: 50 },
    { code: 'PA.I', percent: 100 },
  ]);
});

it('lists each missed code once', () => {
  const answers = ['PA.II.A.K1', 'PA.I.C.K2', 'PA.II.A.K1'].map((acsCode) => ({
    acsCode,
    correct: false,
  }));
  expect(listMissedCodes(answers)).toEqual(['PA.I.C.K2', 'PA.II.A.K1']);
});
