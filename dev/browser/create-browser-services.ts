import type { Services } from '@/services/services';

import { browserAssetReader } from './asset-reader';
import { browserConnectivity } from './connectivity';
import { BrowserDateTimePicker } from './date-time-picker';
import { browserDocumentFiles } from './document-files';
import { browserExporter } from './exporter';
import { browserFilePicker } from './file-picker';
import { browserLocation } from './location';
import { browserNotifications } from './notifications';
import { browserSpeech, createBrowserSpeechRecognition } from './speech';
import { browserSecretStore, browserStorage } from './storage';

/** Stand-ins for the device services that throw or misbehave in the browser preview. */
export function createBrowserServices(): Partial<Services> {
  return {
    assets: browserAssetReader,
    backgroundSync: { register: async () => undefined },
    cachedFiles: { deletePersonalFiles: async () => undefined },
    connectivity: browserConnectivity,
    crashReporter: { reportError: (error) => console.error(error) },
    documentFiles: browserDocumentFiles,
    exporter: browserExporter,
    filePicker: browserFilePicker,
    googleSignIn: undefined,
    haptics: { play: () => undefined },
    location: browserLocation,
    notifications: browserNotifications,
    secretStore: browserSecretStore,
    speech: browserSpeech,
    speechRecognition: createBrowserSpeechRecognition(),
    storage: browserStorage,
    storeReview: { requestReview: async () => console.info('Store review requested') },
    DateTimePicker: BrowserDateTimePicker,
  };
}
