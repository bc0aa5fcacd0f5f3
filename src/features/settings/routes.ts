import type { ScreenMap } from '@/utils/navigation-types';

import { AboutScreen } from './screens/about-screen';
import { DeleteAccountScreen } from './screens/delete-account-screen';
import { SettingsScreen } from './screens/settings-screen';
import { SyncStatusScreen } from './screens/sync-status-screen';

export type SettingsParamList = {
  Settings: undefined;
  SyncStatus: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenMap<SettingsParamList> = {
  Settings: () => SettingsScreen,
  SyncStatus: () => SyncStatusScreen,
  About: () => AboutScreen,
  DeleteAccount: () => DeleteAccountScreen,
};
