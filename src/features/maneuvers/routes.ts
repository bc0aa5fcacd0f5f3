import type { ScreenMap } from '@/utils/navigation-types';

export type ManeuversParamList = { Maneuvers: undefined; SpinAwareness: undefined };

export const maneuversScreens: ScreenMap<ManeuversParamList> = {};
