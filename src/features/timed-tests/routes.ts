import type { ScreenMap } from '@/utils/navigation-types';

import { TestBriefingScreen } from './screens/test-briefing-screen';
import { TestHistoryScreen } from './screens/test-history-screen';
import { TestResultScreen } from './screens/test-result-screen';
import { TestReviewScreen } from './screens/test-review-screen';
import { TimedTestScreen } from './screens/timed-test-screen';
import type { TestKind } from './test-plan';
import type { ResultFilter } from './test-result';

export type TimedTestsParamList = {
  TestBriefing: { kind: TestKind; courseId?: string; unitIds?: string[] };
  TimedTest: undefined;
  TestResult: { attemptId: string; localDate: string };
  TestReview: {
    attemptId: string;
    localDate: string;
    filter?: ResultFilter;
    initialIndex?: number;
  };
  TestHistory: undefined;
};

export const timedTestsScreens: ScreenMap<TimedTestsParamList> = {
  TestBriefing: () => TestBriefingScreen,
  TimedTest: () => TimedTestScreen,
  TestResult: () => TestResultScreen,
  TestReview: () => TestReviewScreen,
  TestHistory: () => TestHistoryScreen,
};
