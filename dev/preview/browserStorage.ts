import type {FakeStorage} from '../fakes/storage';

/** Keeps its items in localStorage under `keyPrefix`, so that they survive a reload. */
export function createBrowserStorage(keyPrefix: string): FakeStorage {
  function getKeys(): string[] {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length));
  }

  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
    clear: async () => getKeys().forEach(key => localStorage.removeItem(keyPrefix + key)),
    getKeys,
  };
}
