import type { ScreenMap } from '@/utils/navigation-types';

import { BotScreen } from './screens/bot-screen';

/** `question` is sent as soon as the chat opens. */
export type BotParamList = { Bot: { question?: string } | undefined };

export const botScreens: ScreenMap<BotParamList> = { Bot: () => BotScreen };
