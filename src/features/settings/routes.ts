import type { ScreenMap } from '@/utils/navigation-types';

export type SettingsParamList = { Settings: undefined; SyncStatus: undefined };

export const settingsScreens: ScreenMap<SettingsParamList> = {};
