import type { ScreenMap } from '@/utils/navigation-types';

import { GameScreen } from './screens/game-screen';

export type GameParamList = { RegulationsGame: undefined };

export const gameScreens: ScreenMap<GameParamList> = { RegulationsGame: () => GameScreen };
