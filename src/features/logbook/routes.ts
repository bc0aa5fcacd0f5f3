import type { ScreenMap } from '@/utils/navigation-types';

export type LogbookParamList = { Logbook: undefined };

export const logbookScreens: ScreenMap<LogbookParamList> = {};
