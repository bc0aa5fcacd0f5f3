import type { SecretStore } from '@/services/secret-store';
import type { KeyValueStorage } from '@/services/storage';

export function createInMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    setMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}

export function createInMemorySecretStore(values = new Map<string, string>()): SecretStore {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
