import {
  addAnswer,
  createPlayerSession,
  getQuestionQueue,
  getScoredAnswers,
  isSessionComplete,
} from './player-session';

function playSession(results: boolean[], { repeatsMisses = true } = {}) {
  let session = createPlayerSession('attempt', [{ id: 'first' }, { id: 'second' }], {
    repeatsMisses,
  });
  for (const correct of results) {
    const questionId = getQuestionQueue(session)[session.answers.length];
    session = addAnswer(session, { questionId, chosenKey: 'A', correct }, 1000);
  }
  return session;
}

describe('a player session', () => {
  it('asks a missed question again at the end', () => {
    expect(getQuestionQueue(playSession([false, true]))).toEqual(['first', 'second', 'first']);
  });

  it('scores only the first answer to a repeated question', () => {
    const answers = getScoredAnswers(playSession([false, true, true]));
    expect(answers.map(({ correct }) => correct)).toEqual([false, true]);
  });

  it('ends after a repeat is missed again', () => {
    expect(isSessionComplete(playSession([false, true, false]))).toBe(true);
  });

  it('ends with the list when it does not repeat misses', () => {
    expect(isSessionComplete(playSession([false, true], { repeatsMisses: false }))).toBe(true);
  });
});
