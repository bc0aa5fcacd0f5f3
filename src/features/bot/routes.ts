import type { ScreenMap } from '@/utils/navigation-types';

export type BotParamList = { Bot: { question?: string } | undefined };

export const botScreens: ScreenMap<BotParamList> = {};
