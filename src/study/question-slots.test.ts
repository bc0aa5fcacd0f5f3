import { createSeededRandom } from '@/utils/random';

import { drawQuestions, takeEvenly } from './question-slots';
import { createTestHistory, createTestQuestion } from './testing/create-test-course';

function drawIds(questions, seenIds: string[]) {
  return drawQuestions(questions, createTestHistory(seenIds), createSeededRandom('draw')).map(
    ({ id }) => id,
  );
}

describe('drawQuestions', () => {
  const variants = ['v1', 'v2', 'v3'].map((id) => createTestQuestion(id, { templateId: 'fuel' }));

  it('draws one variant of a template, an unseen one', () => {
    expect(drawIds(variants, ['v1', 'v3'])).toEqual(['v2']);
  });

  it('draws a seen variant when none is unseen', () => {
    expect(drawIds(variants, ['v1', 'v2', 'v3'])).toHaveLength(1);
  });

  it('puts unseen questions first', () => {
    const questions = ['a', 'b', 'c', 'd'].map((id) => createTestQuestion(id));
    expect(drawIds(questions, ['a', 'b', 'd'])[0]).toBe('c');
  });
});

describe('takeEvenly', () => {
  it('continues with the longer lists when one runs out', () => {
    expect(takeEvenly([['a1'], ['b1', 'b2', 'b3'], ['c1', 'c2']], 5)).toEqual([
      'a1',
      'b1',
      'c1',
      'b2',
      'c2',
    ]);
  });
});
