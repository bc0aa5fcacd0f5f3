import { useState } from 'react';

import { showSaveError } from '@/components/show-save-error';
import type { SpinDrillQuestion } from '@/content/maneuver-schema';
import { choiceKeySchema } from '@/content/study-schema';
import { type Answer, useSaveAttempt } from '@/features/progress';
import { useServices } from '@/services/services-context';
import { computeScore, toPercent } from '@/study/scores';
import { createId } from '@/utils/create-id';
import { createSeededRandom, shuffleItems } from '@/utils/random';

interface SpinDrill {
  /** Undefined when the drill is finished. */
  question: SpinDrillQuestion | undefined;
  choices: string[];
  chosenText: string | undefined;
  answers: Answer[];
  selectChoice: (text: string) => void;
  showNextQuestion: () => void;
}

export function useSpinDrill(questions: SpinDrillQuestion[]): SpinDrill {
  const { haptics } = useServices();
  const saveAttempt = useSaveAttempt();
  const [attempt] = useState(() => ({ id: createId(), startedAt: new Date() }));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [chosenText, setChosenText] = useState<string>();
  const question = questions[answers.length];
  const texts = question ? [question.answer, ...question.distractors] : [];

  function saveDrill(finalAnswers: Answer[]): void {
    const score = computeScore(finalAnswers);
    saveAttempt({
      ...attempt,
      kind: 'trainer',
      subjectId: 'spin-recovery',
      answers: finalAnswers,
      passed: score.correctCount === questions.length,
      scorePercent: toPercent(score),
      details: { title: 'Spin recovery drill' },
    }).catch(showSaveError);
  }

  return {
    question,
    choices: shuffleItems(createSeededRandom(`${attempt.id}-${answers.length}`), texts),
    chosenText,
    answers,
    selectChoice: (text) => {
      haptics.play(text === question?.answer ? 'success' : 'error');
      setChosenText(text);
    },
    showNextQuestion: () => {
      if (!question || chosenText === undefined) return;
      const nextAnswers = [
        ...answers,
        {
          questionId: `spin-${question.id}`,
          chosenKey: choiceKeySchema.options[texts.indexOf(chosenText)] ?? null,
          correct: chosenText === question.answer,
        },
      ];
      setAnswers(nextAnswers);
      setChosenText(undefined);
      if (nextAnswers.length === questions.length) saveDrill(nextAnswers);
    },
  };
}
