import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import type { LoadedCourse } from '@/features/questions';
import { createId } from '@/utils/create-id';

import { drawTestQuestions } from '../draw-test';
import { useRecentKnowledgeTests, useRunningTest } from '../queries';
import { createRunningTest } from '../running-test';
import type { TestPlan } from '../test-plan';

export function StartTestButton({
  course,
  history,
  plan,
}: LoadedCourse & { plan: TestPlan }): ReactElement {
  const navigation = useNavigation();
  const [runningTest, setRunningTest] = useRunningTest();
  const recentTests = useRecentKnowledgeTests();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsavedTest = Boolean(runningTest) && runningTest?.savedDate === undefined;

  function startTest(): void {
    const recentQuestionIds = new Set(plan.kind === 'knowledge' ? recentTests?.flat() : []);
    const questions = drawTestQuestions(plan, history, Math.random, recentQuestionIds);
    setIsConfirming(false);
    setRunningTest(
      createRunningTest({
        attemptId: createId(),
        courseId: course.id,
        plan,
        questions,
        nowMs: Date.now(),
      }),
    );
    navigation.dispatch(StackActions.replace('TimedTest'));
  }

  return (
    <>
      <Button
        label="Start test"
        disabled={runningTest === undefined || plan.questionCount === 0}
        onPress={hasUnsavedTest ? () => setIsConfirming(true) : startTest}
      />
      <Dialog
        visible={isConfirming}
        tone="danger"
        title="Discard your other test?"
        message="It is still running. Its answers won't be scored."
        confirmLabel="Discard and start"
        onConfirm={startTest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
