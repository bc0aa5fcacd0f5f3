import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStorage {
  /** Resolves to one value per key, in the order of `keys`. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export const deviceStorage: KeyValueStorage = {
  async getMany(keys) {
    if (keys.length === 0) return [];
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};
