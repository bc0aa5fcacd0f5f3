import { deviceAssetReader } from './asset-reader';
import { deviceBackgroundSync } from './background-sync';
import { createStoreBilling } from './billing';
import { deviceCachedFiles } from './cached-files';
import { deviceConnectivity } from './connectivity';
import { createSentryReporter } from './crash-reporter';
import { DeviceDateTimePicker } from './device-date-time-picker';
import { deviceDocumentFiles } from './document-files';
import { deviceExporter } from './exporter';
import { deviceFilePicker } from './file-picker';
import { createGoogleSignIn } from './google-sign-in';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { deviceNotifications } from './notifications';
import { deviceSecretStore } from './secret-store';
import type { Services } from './services';
import { deviceSpeech } from './speech';
import { deviceSpeechRecognition } from './speech-recognition';
import { deviceStorage } from './storage';
import { deviceStoreReview } from './store-review';

export function createDeviceServices(
  entryServices: Pick<Services, 'apiUrl' | 'PdfViewer'>,
): Services {
  return {
    ...entryServices,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    assets: deviceAssetReader,
    backgroundSync: deviceBackgroundSync,
    cachedFiles: deviceCachedFiles,
    createBilling: createStoreBilling,
    connectivity: deviceConnectivity,
    crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    documentFiles: deviceDocumentFiles,
    exporter: deviceExporter,
    filePicker: deviceFilePicker,
    googleSignIn: createGoogleSignIn({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    haptics: deviceHaptics,
    location: deviceLocation,
    notifications: deviceNotifications,
    secretStore: deviceSecretStore,
    speech: deviceSpeech,
    speechRecognition: deviceSpeechRecognition,
    storage: deviceStorage,
    storeReview: deviceStoreReview,
    DateTimePicker: DeviceDateTimePicker,
  };
}
