import type { ScreenMap } from '@/utils/navigation-types';

export type ScenariosParamList = { Scenarios: undefined };

export const scenariosScreens: ScreenMap<ScenariosParamList> = {};
