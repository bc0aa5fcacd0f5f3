import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import type { ChoiceKey } from '@/content/study-schema';
import { useProfile } from '@/features/profile';
import { useServices } from '@/services/services-context';

import { gradeAnswer, localizeText, type PlayableQuestion } from '../playable-question';
import {
  addAnswer,
  getQuestionQueue,
  isSessionComplete,
  type PlayerSession,
} from '../player-session';
import { QUESTION_LABELS } from '../question-labels';
import { FeedbackSheet } from './feedback-sheet';
import { QuestionScreen } from './question-screen';
import { QuestionTags } from './question-tags';
import { QuestionView } from './question-view';

/** A longer pause on one question means that the phone was put down. */
const MAX_ANSWER_DURATION_MS = 5 * 60_000;

interface QuestionPlayerProps {
  /** Must hold every ID of `session.questionIds`. */
  questions: readonly PlayableQuestion[];
  session: PlayerSession;
  onSessionChange: (session: PlayerSession) => void;
  /** Called when the user continues from the last feedback. */
  onFinish: (session: PlayerSession) => void;
  onClose: () => void;
}

/** Plays `session` from its first unanswered question, with feedback after each answer. */
export function QuestionPlayer({
  questions,
  session,
  onSessionChange,
  onFinish,
  onClose,
}: QuestionPlayerProps): ReactElement {
  const { language } = useProfile();
  const { haptics } = useServices();
  const queue = getQuestionQueue(session);
  // A session that was killed on its last feedback resumes there.
  const [questionIndex, setQuestionIndex] = useState(
    Math.min(session.answers.length, queue.length - 1),
  );
  const [selectedKey, setSelectedKey] = useState<ChoiceKey | null>(null);
  const shownAtMs = useRef(0);

  useEffect(() => {
    shownAtMs.current = Date.now();
  }, [questionIndex]);

  const question = questions.find(({ id }) => id === queue[questionIndex]);
  if (!question) throw new Error(`questions lacks the ID "${queue[questionIndex]}" of the session`);
  const answer = session.answers[questionIndex];

  const checkAnswer = (): void => {
    const newAnswer = gradeAnswer(question, selectedKey);
    const durationMs = Math.min(Date.now() - shownAtMs.current, MAX_ANSWER_DURATION_MS);
    haptics.play(newAnswer.correct ? 'success' : 'error');
    onSessionChange(addAnswer(session, newAnswer, durationMs));
  };

  const showNextQuestion = (): void => {
    if (isSessionComplete(session)) return onFinish(session);
    setSelectedKey(null);
    setQuestionIndex(session.answers.length);
  };

  const isRepeat = questionIndex >= session.questionIds.length;
  return (
    <View className="flex-1 overflow-hidden bg-page">
      <QuestionScreen
        questionIndex={questionIndex}
        questionCount={isRepeat ? queue.length : session.questionIds.length}
        scrollsToEnd={answer !== undefined}
        onClose={onClose}
        footer={
          !answer && (
            <Button
              label={localizeText(QUESTION_LABELS.check, language)}
              disabled={selectedKey === null}
              onPress={checkAnswer}
            />
          )
        }
      >
        <QuestionTags question={question} language={language} isRepeat={isRepeat} />
        <QuestionView
          key={questionIndex}
          question={question}
          language={language}
          shuffleSeed={isRepeat ? `${session.attemptId}:repeat` : session.attemptId}
          chosenKey={answer?.chosenKey ?? selectedKey}
          isGraded={answer !== undefined}
          onChoose={setSelectedKey}
        />
      </QuestionScreen>
      {answer && (
        <FeedbackSheet
          question={question}
          chosenKey={answer.chosenKey}
          language={language}
          onContinue={showNextQuestion}
        />
      )}
    </View>
  );
}
