import { readFileSync } from 'node:fs';

import type { Services } from '@/services/services';

import { createFakeBilling } from './fake-billing';
import { createFakeDocumentFiles } from './fake-document-files';
import { createFakeFilePicker } from './fake-file-picker';
import { createInMemorySecretStore, createInMemoryStorage } from './in-memory-storage';

const createAsyncMock = (result?: unknown) => jest.fn().mockResolvedValue(result);

export function createConnectivity(isOnline: boolean): Services['connectivity'] {
  return {
    subscribe(onChange) {
      onChange(isOnline);
      return () => undefined;
    },
  };
}

/** An offline phone with empty storage, and with location and microphone denied. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://127.0.0.1',
    fetch: jest.fn().mockRejectedValue(new TypeError('Network request failed')),
    createWebSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    assets: { readJson: async (filePath) => JSON.parse(readFileSync(filePath, 'utf8')) },
    backgroundSync: { register: createAsyncMock() },
    cachedFiles: { deletePersonalFiles: createAsyncMock() },
    createBilling: createFakeBilling,
    connectivity: createConnectivity(false),
    crashReporter: { reportError: jest.fn() },
    documentFiles: createFakeDocumentFiles(),
    exporter: {
      sharePdf: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      shareMessage: createAsyncMock(),
    },
    filePicker: createFakeFilePicker(),
    googleSignIn: undefined,
    haptics: { play: jest.fn() },
    location: { getPosition: createAsyncMock('denied') },
    notifications: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      schedule: createAsyncMock(),
      cancelAll: createAsyncMock(),
      subscribeToTaps: () => () => undefined,
    },
    secretStore: createInMemorySecretStore(),
    speech: { speak: createAsyncMock(), stop: jest.fn() },
    speechRecognition: {
      requestPermission: createAsyncMock(false),
      listen: createAsyncMock(''),
      stop: jest.fn(),
    },
    storage: createInMemoryStorage(),
    storeReview: { requestReview: createAsyncMock() },
    DateTimePicker: () => null,
    PdfViewer: () => null,
    ...overrides,
  };
}
