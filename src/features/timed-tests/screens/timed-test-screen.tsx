import { type ReactElement, useEffect } from 'react';

import { Screen } from '@/components/screen';
import { EmptyView, LoadingView } from '@/components/state-views';
import { CourseLoader, SavingScreen } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { RunningTestView } from '../components/running-test-view';
import { useRunningTest } from '../queries';
import type { RunningTest } from '../running-test';
import { useTestSubmission } from '../use-test-submission';

interface OpenTestProps {
  test: RunningTest;
  onChange: (test: RunningTest) => void;
}

function OpenTest({ test, onChange }: OpenTestProps): ReactElement {
  const { isOver, hasFailed, retrySubmission } = useTestSubmission(test);
  if (isOver) return <SavingScreen hasFailed={hasFailed} onRetry={retrySubmission} />;
  return (
    <CourseLoader header="close" courseId={test.courseId}>
      {({ course }) => <RunningTestView course={course} test={test} onChange={onChange} />}
    </CourseLoader>
  );
}

export function TimedTestScreen({ navigation }: ScreenProps<'TimedTest'>): ReactElement {
  const [test, setTest] = useRunningTest();

  useEffect(() => {
    if (test?.savedDate === undefined) return;
    navigation.replace('TestResult', { attemptId: test.attemptId, localDate: test.savedDate });
    setTest(null);
  }, [navigation, setTest, test]);

  if (test) return <OpenTest test={test} onChange={setTest} />;
  return (
    <Screen header="close">
      {test === null ? (
        <EmptyView
          title="No test is running"
          action={{ label: 'See past tests', onPress: () => navigation.replace('TestHistory') }}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
