import vectors from '../../../server/testdata/xp.json';
import { createAnswers } from './testing/create-test-attempt';
import { computeXp } from './xp';

describe('computeXp, on the vectors shared with the server', () => {
  it.each(vectors)('$name', ({ kind, passed, correctCount, incorrectCount, expectedXp }) => {
    const answers = createAnswers(correctCount, incorrectCount);
    expect(computeXp({ kind, passed, answers })).toBe(expectedXp);
  });
});
