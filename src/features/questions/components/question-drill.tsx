import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { createId } from '@/utils/create-id';

import type { PlayableQuestion } from '../playable-question';
import { createPlayerSession } from '../player-session';
import { type SubmissionOptions, useAttemptSubmission } from '../use-attempt-submission';
import { QuestionPlayer } from './question-player';
import { SavingScreen } from './saving-screen';
import { SessionSummary } from './session-summary';

const CELEBRATION_PERCENT = 70;

interface QuestionDrillProps {
  title: string;
  /** At least one. Only the first render's list is played; change `key` to play another. */
  questions: readonly PlayableQuestion[];
  attempt: SubmissionOptions;
  /** Called from the summary, or when the user closes before the first answer. */
  onExit: () => void;
}

/** A whole screen that plays any list of questions, saves the attempt and shows its summary. */
export function QuestionDrill({
  title,
  attempt,
  onExit,
  ...props
}: QuestionDrillProps): ReactElement {
  const [questions] = useState(props.questions);
  const [session, setSession] = useState(() => createPlayerSession(createId(), questions));
  const submission = useAttemptSubmission(attempt);
  const submitSession = (): void => submission.mutate(session);

  // Leaving early keeps the answers given so far.
  const hasAnswers = session.answers.length > 0;
  usePreventRemove(hasAnswers && submission.isIdle, submitSession);

  if (submission.isIdle) {
    return (
      <QuestionPlayer
        questions={questions}
        session={session}
        onSessionChange={setSession}
        onFinish={submitSession}
        onClose={hasAnswers ? submitSession : onExit}
      />
    );
  }
  if (!submission.data)
    return <SavingScreen hasFailed={submission.isError} onRetry={submitSession} />;

  const isCelebration = (submission.data.scorePercent ?? 0) >= CELEBRATION_PERCENT;
  return (
    <SessionSummary
      attempt={submission.data}
      questions={questions}
      title={isCelebration ? 'Nicely flown!' : 'Good practice'}
      subtitle={title}
      isCelebration={isCelebration}
      onContinue={onExit}
    />
  );
}
