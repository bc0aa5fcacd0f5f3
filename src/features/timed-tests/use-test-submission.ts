import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSaveAttempt } from '@/features/progress';
import { useClock } from '@/utils/use-clock';

import { useRunningTest } from './queries';
import { gradeTest, isTestOver, type RunningTest } from './running-test';
import { readTestClock } from './test-clock';

const SUBMIT_TEST = { mutationKey: ['submit-test'] };

interface TestSubmission {
  isOver: boolean;
  hasFailed: boolean;
  retrySubmission: () => void;
}

/**
 * Saves `test` as soon as it is over, which can be at launch. The test screen and the cards on
 * the tabs can be mounted together, so they share one mutation through its key.
 */
export function useTestSubmission(test: RunningTest): TestSubmission {
  const queryClient = useQueryClient();
  const saveAttempt = useSaveAttempt();
  const [, setTest] = useRunningTest();
  const isOver = useClock(() => isTestOver(test, readTestClock(test.attemptId)));
  const statuses = useMutationState({ filters: SUBMIT_TEST, select: ({ state }) => state.status });
  const { mutate: submitTest } = useMutation({
    ...SUBMIT_TEST,
    mutationFn: (finishedTest: RunningTest) => saveAttempt(gradeTest(finishedTest)),
    onSuccess: (attempt, finishedTest) =>
      setTest({ ...finishedTest, savedDate: attempt.localDate }),
  });

  useEffect(() => {
    const isUnsaved = isOver && test.savedDate === undefined;
    if (isUnsaved && queryClient.isMutating(SUBMIT_TEST) === 0) submitTest(test);
  }, [isOver, queryClient, submitTest, test]);

  return {
    isOver,
    hasFailed: statuses.at(-1) === 'error',
    retrySubmission: () => submitTest(test),
  };
}
