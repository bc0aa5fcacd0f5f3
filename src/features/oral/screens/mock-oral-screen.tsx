import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { showSaveError } from '@/components/show-save-error';
import { ErrorView, LoadingView, LockedView } from '@/components/state-views';
import { useBundledData } from '@/content/bundled-data';
import type { OralBank } from '@/content/oral-schema';
import { useProAccess } from '@/features/pro';
import { useProfile } from '@/features/profile';
import { useSaveAttempt } from '@/features/progress';
import { computeScore, isPassingScore, TEST_PASS_PERCENT, toPercent } from '@/study/scores';
import { useLocalValue } from '@/sync';
import type { ScreenProps } from '@/utils/navigation-types';

import { OralBriefing } from '../components/oral-briefing';
import { OralDebrief } from '../components/oral-debrief';
import { OralExam } from '../components/oral-exam';
import { OralPreview } from '../components/oral-preview';
import { convertToAnswer, isResumable, listResults, type OralResult } from '../oral-results';
import type { OralSession } from '../oral-session';
import { sessionInProgress } from '../stored-state';

export function MockOralScreen({ navigation }: ScreenProps<'MockOral'>): ReactElement {
  const { courseId } = useProfile();
  const { isUnlocked, requirePro } = useProAccess('mockOral');
  const { data: bank, isError, refetch } = useBundledData<OralBank>(`oral/${courseId}`);
  const [session, setSession] = useLocalValue(sessionInProgress);
  const [debriefResults, setDebriefResults] = useState<OralResult[]>();
  const [isSaving, setIsSaving] = useState(false);
  const saveAttempt = useSaveAttempt();

  async function finishSession(
    { id, startedAt }: OralSession,
    results: OralResult[],
  ): Promise<void> {
    if (results.length > 0) {
      const answers = results.map(convertToAnswer);
      const score = computeScore(answers);
      await saveAttempt({
        id,
        kind: 'oral',
        courseId,
        startedAt,
        answers,
        passed: isPassingScore(score, TEST_PASS_PERCENT),
        scorePercent: toPercent(score),
        details: { title: 'Mock oral' },
      });
      setDebriefResults(results);
    }
    setSession(null);
  }

  if (!bank || session === undefined) {
    return (
      <Screen title="Mock oral">
        {isError ? (
          <ErrorView message="The questions didn’t load." onRetry={() => void refetch()} />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }
  if (!isUnlocked) {
    return (
      <Screen title="Mock oral">
        <LockedView
          title="Rehearse your oral exam"
          message={`${bank.questions.length} examiner questions for your course. Answer out loud, get a follow-up, and see what you left out.`}
          preview={<OralPreview question={bank.questions[0]} />}
          onUnlock={() => requirePro()}
        />
      </Screen>
    );
  }
  if (debriefResults) {
    return (
      <OralDebrief
        areas={bank.areas}
        results={debriefResults}
        onRestart={() => setDebriefResults(undefined)}
        onDone={() => navigation.goBack()}
      />
    );
  }
  if (!session || !isResumable(session, courseId, bank)) {
    return <OralBriefing courseId={courseId} bank={bank} onStart={setSession} />;
  }
  return (
    <OralExam
      bank={bank}
      session={session}
      isSaving={isSaving}
      onChange={setSession}
      onLeave={() => navigation.goBack()}
      onFinish={() => {
        setIsSaving(true);
        void finishSession(session, listResults(session, bank))
          .catch(showSaveError)
          .finally(() => setIsSaving(false));
      }}
    />
  );
}
