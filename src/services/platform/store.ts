import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '~/services/types';

/** Covers the one memory page, of 4 or 16 KB, to which clearing cuts the file. */
const FILLER_BYTES = 64 * 1024;

export function openStore(): KeyValueStore {
  // By default one bad checksum makes MMKV throw the whole file away.
  const file = createMMKV({
    id: 'nightjar',
    recoveryStrategy: 'recover-on-error',
  });

  return {
    get: (key) => file.getString(key),
    set: (key, value) => file.set(key, value),
    remove(key) {
      // False stands both for a key that was not there and for a failed write.
      if (!file.remove(key) && file.contains(key)) {
        throw new Error(`Could not remove "${key}".`);
      }
    },
    keys: () => file.getAllKeys(),
    wipe() {
      // Clearing leaves the first page's bytes, phone numbers among them.
      file.clearAll();
      file.set('filler', new ArrayBuffer(FILLER_BYTES));
      file.clearAll();
      if (file.getAllKeys().length > 0)
        throw new Error('Could not clear the store.');
    },
  };
}
