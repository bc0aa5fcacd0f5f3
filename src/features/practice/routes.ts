import { type PlacementParamList, placementScreens } from '@/features/placement';
import { type ReadinessParamList, readinessScreens } from '@/features/readiness';
import { type TimedTestsParamList, timedTestsScreens } from '@/features/timed-tests';
import type { ScreenMap } from '@/utils/navigation-types';

import type { DrillFilter } from './drill-filters';
import { AreaDrillsScreen } from './screens/area-drills-screen';
import { DrillScreen } from './screens/drill-screen';
import { QuestionSearchScreen } from './screens/question-search-screen';
import { TestReportScreen } from './screens/test-report-screen';

export type PracticeParamList = PlacementParamList &
  ReadinessParamList &
  TimedTestsParamList & {
    /** Plays `questionIds` when they are given, and otherwise draws questions by the filter. */
    Drill:
      (DrillFilter & { questionIds?: string[]; title?: string; courseId?: string }) | undefined;
    AreaDrills: undefined;
    QuestionSearch: undefined;
    TestReport: undefined;
  };

export const practiceScreens: ScreenMap<PracticeParamList> = {
  ...placementScreens,
  ...readinessScreens,
  ...timedTestsScreens,
  Drill: () => DrillScreen,
  AreaDrills: () => AreaDrillsScreen,
  QuestionSearch: () => QuestionSearchScreen,
  TestReport: () => TestReportScreen,
};
