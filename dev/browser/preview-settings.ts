/** Values in `localStorage` through which the e2e flows steer the browser stand-ins. */
export interface PreviewSettings {
  apiUrl: string;
  hideDevTools: 'true';
  /** Airplane mode. Unlike the browser's own, it leaves bundled assets readable, as on a phone. */
  offline: 'true' | 'false';
  cameraPermission: 'granted' | 'denied';
  notificationPermission: 'granted' | 'denied';
  /** What the microphone hears. While it is unset, the microphone is denied. */
  transcript: string;
}

export const PREVIEW_SETTING_PREFIX = 'runup-preview:';

export function getPreviewSetting<Name extends keyof PreviewSettings>(
  name: Name,
): PreviewSettings[Name] | null {
  return localStorage.getItem(PREVIEW_SETTING_PREFIX + name) as PreviewSettings[Name] | null;
}
