import type { KeyValueStore } from '~/services/types';

export function createMemoryStore(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
    wipe: () => values.clear(),
  };
}
