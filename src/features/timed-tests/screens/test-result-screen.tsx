import type { ReactElement } from 'react';

import type { ScreenProps } from '@/utils/navigation-types';

import { TestAttemptLoader } from '../components/test-attempt-loader';
import { TestResultView } from '../components/test-result-view';

export function TestResultScreen({ route }: ScreenProps<'TestResult'>): ReactElement {
  return (
    <TestAttemptLoader {...route.params}>
      {(attempt, course) => <TestResultView course={course} attempt={attempt} />}
    </TestAttemptLoader>
  );
}
