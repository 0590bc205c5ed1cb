import type {SettingsStorage} from '../../src/platform';

export interface FakeStorage extends SettingsStorage {
  getKeys(): string[];
}

export function createFakeStorage(): FakeStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
    clear: async () => valuesByKey.clear(),
    getKeys: () => [...valuesByKey.keys()],
  };
}
