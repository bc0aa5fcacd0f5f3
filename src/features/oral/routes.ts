import type { ScreenMap } from '@/utils/navigation-types';

export type OralParamList = { MockOral: undefined };

export const oralScreens: ScreenMap<OralParamList> = {};
