import type { ScreenMap } from '@/utils/navigation-types';

export type E6bParamList = { E6b: undefined };

export const e6bScreens: ScreenMap<E6bParamList> = {};
