import type { ScreenMap } from '@/utils/navigation-types';

export type ApproachesParamList = { Approaches: undefined };

export const approachesScreens: ScreenMap<ApproachesParamList> = {};
