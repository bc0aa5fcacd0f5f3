import type { ReactElement } from 'react';

import { AnswerReviewPager } from '@/features/questions';
import type { ScreenProps } from '@/utils/navigation-types';

import { TestAttemptLoader } from '../components/test-attempt-loader';
import { listResultItems } from '../test-result';

export function TestReviewScreen({ route, navigation }: ScreenProps<'TestReview'>): ReactElement {
  const { attemptId, localDate, filter = 'all', initialIndex = 0 } = route.params;
  return (
    <TestAttemptLoader attemptId={attemptId} localDate={localDate}>
      {(attempt, course) => (
        <AnswerReviewPager
          items={listResultItems(course, attempt)[filter]}
          initialIndex={Number(initialIndex)}
          attemptId={attemptId}
          language="en"
          onClose={() => navigation.goBack()}
        />
      )}
    </TestAttemptLoader>
  );
}
