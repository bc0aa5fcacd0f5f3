import type { AssetReader } from './asset-reader';
import type { BackgroundSync } from './background-sync';
import type { Billing } from './billing';
import type { CachedFiles } from './cached-files';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerComponent } from './date-time-picker';
import type { DocumentFiles } from './document-files';
import type { Exporter } from './exporter';
import type { FilePicker } from './file-picker';
import type { GoogleSignIn } from './google-sign-in';
import type { Haptics } from './haptics';
import type { LocationProvider } from './location';
import type { Notifications } from './notifications';
import type { PdfViewerComponent } from './pdf-viewer';
import type { SecretStore } from './secret-store';
import type { Speech } from './speech';
import type { SpeechRecognition } from './speech-recognition';
import type { KeyValueStorage } from './storage';
import type { StoreReview } from './store-review';
import type { ApiClient } from '@/api/client';

/** Everything outside the app's own code. An entry point builds one and passes it to `App`. */
export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  createWebSocket(url: string): WebSocket;
  assets: AssetReader;
  backgroundSync: BackgroundSync;
  cachedFiles: CachedFiles;
  createBilling(account: { api: ApiClient; userId: string }): Billing;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  documentFiles: DocumentFiles;
  exporter: Exporter;
  filePicker: FilePicker;
  /** `undefined` when this platform has no Google client ID. */
  googleSignIn: GoogleSignIn | undefined;
  haptics: Haptics;
  location: LocationProvider;
  notifications: Notifications;
  secretStore: SecretStore;
  speech: Speech;
  speechRecognition: SpeechRecognition;
  storage: KeyValueStorage;
  storeReview: StoreReview;
  DateTimePicker: DateTimePickerComponent;
  PdfViewer: PdfViewerComponent;
}
