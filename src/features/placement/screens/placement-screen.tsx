import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { LoadingView } from '@/components/state-views';
import { CourseLoader, type LoadedCourse, SavingScreen } from '@/features/questions';

import { PlacementIntro } from '../components/placement-intro';
import { PlacementQuestion } from '../components/placement-question';
import { PlacementResult } from '../components/placement-result';
import { usePlacementTest } from '../use-placement-test';

function PlacementTest(loadedCourse: LoadedCourse): ReactElement {
  const navigation = useNavigation();
  const { isLoading, step, submission, startTest, answerQuestion } = usePlacementTest(loadedCourse);

  if (submission.isSuccess) {
    return (
      <PlacementResult
        course={loadedCourse.course}
        attempt={submission.data}
        onContinue={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Path' }))}
      />
    );
  }
  if (!submission.isIdle) {
    return (
      <SavingScreen
        hasFailed={submission.isError}
        onRetry={() => submission.mutate(submission.variables)}
      />
    );
  }
  if (isLoading) {
    return (
      <Screen header="close">
        <LoadingView />
      </Screen>
    );
  }
  if (!step) return <PlacementIntro onStart={startTest} onDecline={() => navigation.goBack()} />;
  return (
    <PlacementQuestion {...step} onAnswer={answerQuestion} onClose={() => navigation.goBack()} />
  );
}

export function PlacementScreen(): ReactElement {
  return (
    <CourseLoader header="close">
      {(loadedCourse) => <PlacementTest {...loadedCourse} />}
    </CourseLoader>
  );
}
