import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { SecretStore } from '@/services/secret-store';
import type { KeyValueStorage } from '@/services/storage';

/** IndexedDB, because AsyncStorage's browser build stops at the 5 MB of `localStorage`. */
export const browserStorage: KeyValueStorage = {
  getMany: async (storageKeys) =>
    (await getMany<string | undefined>(storageKeys)).map((value) => value ?? null),
  setMany: (entries) => setMany(entries),
  removeMany: (storageKeys) => delMany(storageKeys),
  listKeys: () => keys<string>(),
};

export const browserSecretStore: SecretStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
