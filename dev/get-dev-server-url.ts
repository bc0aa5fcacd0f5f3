import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getPreviewSetting } from './browser/preview-settings';

const DEV_SERVER_PORT = 8080;

/** The Go dev server runs on the same host as Metro. */
export function getDevServerUrl(): string {
  if (Platform.OS === 'web')
    return getPreviewSetting('apiUrl') ?? `http://${location.hostname}:${DEV_SERVER_PORT}`;
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}
