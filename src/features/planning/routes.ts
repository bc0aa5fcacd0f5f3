import type { ScreenMap } from '@/utils/navigation-types';

import { EditorScreen } from './screens/editor-screen';
import { HandLogScreen } from './screens/hand-log-screen';
import { MapScreen } from './screens/map-screen';
import { MinimumsScreen } from './screens/minimums-screen';
import { PerformanceScreen } from './screens/performance-screen';
import { SavedPlansScreen } from './screens/saved-plans-screen';

/** Routes without parameters show the plan that is open on the Fly tab. */
export type PlanningParamList = {
  /** Without `planId`, a new plan. */
  PlanEditor: { planId?: string } | undefined;
  SavedPlans: undefined;
  PlanMap: undefined;
  PlanPerformance: undefined;
  HandLog: undefined;
  PersonalMinimums: undefined;
};

export const planningScreens: ScreenMap<PlanningParamList> = {
  PlanEditor: () => EditorScreen,
  SavedPlans: () => SavedPlansScreen,
  PlanMap: () => MapScreen,
  PlanPerformance: () => PerformanceScreen,
  HandLog: () => HandLogScreen,
  PersonalMinimums: () => MinimumsScreen,
};
