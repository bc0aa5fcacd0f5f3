import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import type { Course, CourseQuestion } from '@/content/course-schema';
import type { SavedAttempt } from '@/features/progress';
import {
  createPlayerSession,
  type PlayerSession,
  QuestionPlayer,
  SavingScreen,
  useAttemptSubmission,
} from '@/features/questions';
import { findQuestions } from '@/study/question-slots';
import { createId } from '@/utils/create-id';

import type { PathNode } from '../course-path';
import { UNIT_CHECKRIDE_PASS_PERCENT } from '../path-questions';
import { useStoredSession } from '../use-stored-session';

interface NodeSessionProps extends Pick<PathNode, 'kind' | 'subjectId'> {
  course: Course;
  renderBriefing: (startSession: (questions: CourseQuestion[]) => void) => ReactElement;
  renderSummary: (attempt: SavedAttempt, questions: CourseQuestion[]) => ReactElement;
}

/** Runs a lesson or unit checkride: briefing, questions, save, summary. It resumes after a kill. */
export function NodeSession({
  course,
  kind,
  subjectId,
  renderBriefing,
  renderSummary,
}: NodeSessionProps): ReactElement {
  const navigation = useNavigation();
  const [session, setSession] = useStoredSession(course, { kind, subjectId });
  const passPercent = kind === 'unitCheckride' ? UNIT_CHECKRIDE_PASS_PERCENT : undefined;
  const submission = useAttemptSubmission({ kind, courseId: course.id, subjectId, passPercent });

  function startSession(questions: CourseQuestion[]): void {
    setSession(createPlayerSession(createId(), questions, { repeatsMisses: kind === 'lesson' }));
  }

  function submitSession(finishedSession: PlayerSession): void {
    submission.mutate(finishedSession, { onSuccess: () => setSession(null) });
  }

  if (submission.isSuccess) {
    return renderSummary(submission.data, findQuestions(course, submission.variables.questionIds));
  }
  if (!submission.isIdle) {
    return (
      <SavingScreen
        hasFailed={submission.isError}
        onRetry={() => submitSession(submission.variables)}
      />
    );
  }
  if (session === undefined) {
    return (
      <Screen header="close">
        <LoadingView />
      </Screen>
    );
  }
  if (session === null) return renderBriefing(startSession);
  return (
    <QuestionPlayer
      questions={findQuestions(course, session.questionIds)}
      session={session}
      onSessionChange={setSession}
      onFinish={submitSession}
      onClose={() => navigation.goBack()}
    />
  );
}
