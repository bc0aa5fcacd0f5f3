import type { ScreenMap } from '@/utils/navigation-types';

export type PlanningParamList = { PersonalMinimums: undefined };

export const planningScreens: ScreenMap<PlanningParamList> = {};
