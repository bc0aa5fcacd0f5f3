import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';

import type { CourseQuestion } from '@/content/course-schema';
import type { ChoiceKey } from '@/content/study-schema';
import { type PlacementDetails, type SavedAttempt, useSaveAttempt } from '@/features/progress';
import { gradeAnswer, type LoadedCourse, playerSessionSchema } from '@/features/questions';
import { computeScore, toPercent } from '@/study/scores';
import { defineLocalValue, useLocalValue } from '@/sync';
import { createId } from '@/utils/create-id';

import { pickNextQuestion, placeUnits } from './placement';

const placementSessionSchema = playerSessionSchema
  .pick({ attemptId: true, answers: true })
  .extend({ courseId: z.string(), startedAt: z.string(), questionId: z.string() });

type PlacementSession = z.infer<typeof placementSessionSchema>;

const placementSession = defineLocalValue({
  name: 'placementSession',
  schema: placementSessionSchema,
});

interface PlacementTest {
  isLoading: boolean;
  /** `undefined` until the test is started. A test in progress survives a kill. */
  step?: { question: CourseQuestion; questionIndex: number; attemptId: string };
  submission: UseMutationResult<SavedAttempt, Error, PlacementSession>;
  startTest: () => void;
  /** `null` means that the student does not know. */
  answerQuestion: (chosenKey: ChoiceKey | null) => void;
}

export function usePlacementTest({ course, history }: LoadedCourse): PlacementTest {
  const saveAttempt = useSaveAttempt();
  const [session, setSession] = useLocalValue(placementSession);
  const question =
    session?.courseId === course.id ? course.questions[session.questionId] : undefined;

  const submission = useMutation({
    mutationFn: ({ attemptId, startedAt, answers }: PlacementSession) => {
      const details: PlacementDetails = {
        skippedUnitIds: placeUnits(course, answers)
          .filter(({ isSkipped }) => isSkipped)
          .map(({ unit }) => unit.id),
      };
      const scorePercent = toPercent(computeScore(answers));
      return saveAttempt({
        id: attemptId,
        kind: 'placement',
        courseId: course.id,
        passed: true,
        startedAt,
        answers,
        scorePercent,
        details,
      });
    },
    onSuccess: () => setSession(null),
  });

  function startTest(): void {
    const firstQuestion = pickNextQuestion(course, [], history, Math.random);
    if (!firstQuestion) throw new Error(`Course "${course.id}" has no questions`);
    setSession({
      attemptId: createId(),
      courseId: course.id,
      startedAt: new Date().toISOString(),
      answers: [],
      questionId: firstQuestion.id,
    });
  }

  function answerQuestion(chosenKey: ChoiceKey | null): void {
    if (!session || !question) return;
    const answers = [...session.answers, gradeAnswer(question, chosenKey)];
    const nextQuestion = pickNextQuestion(course, answers, history, Math.random);
    if (nextQuestion) setSession({ ...session, answers, questionId: nextQuestion.id });
    else submission.mutate({ ...session, answers });
  }

  const step =
    session && question
      ? { question, questionIndex: session.answers.length, attemptId: session.attemptId }
      : undefined;
  return { isLoading: session === undefined, step, submission, startTest, answerQuestion };
}
