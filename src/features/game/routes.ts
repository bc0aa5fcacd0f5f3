import type { ScreenMap } from '@/utils/navigation-types';

export type GameParamList = { RegulationsGame: undefined };

export const gameScreens: ScreenMap<GameParamList> = {};
