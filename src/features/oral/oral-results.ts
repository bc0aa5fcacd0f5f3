import type { Schemas } from '@/api/schemas';
import type { OralBank, OralQuestion } from '@/content/oral-schema';

import { isSatisfactory, type OralSession, type Turn } from './oral-session';

export interface OralResult {
  question: OralQuestion;
  turn: Turn;
}

export function findQuestion(bank: OralBank, turn: Turn): OralQuestion | undefined {
  return bank.questions.find(({ id }) => id === turn.questionId);
}

/** False after a change of course, or an update that removed one of the session's questions. */
export function isResumable(session: OralSession, courseId: string, bank: OralBank): boolean {
  return session.courseId === courseId && session.turns.every((turn) => findQuestion(bank, turn));
}

/** The graded turns only: a session can end early. */
export function listResults({ turns }: OralSession, bank: OralBank): OralResult[] {
  return turns.flatMap((turn) => {
    const question = findQuestion(bank, turn);
    return question && turn.phase === 'graded' ? [{ question, turn }] : [];
  });
}

export function convertToAnswer({ question, turn }: OralResult): Schemas['Answer'] {
  return {
    questionId: question.id,
    acsCode: question.acsCode,
    chosenKey: null,
    correct: isSatisfactory(turn),
  };
}
