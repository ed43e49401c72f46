import type { KeyValueStore } from '../types';
import {
  decode,
  encode,
  SET_ASIDE_PREFIX,
  type RecordFault,
  type RecordKey,
} from './records';

export type RecordStore = {
  /** Null if the record is absent, or was unreadable and is now set aside. */
  read<Value>(key: RecordKey<Value>): Value | null;
  write<Value>(key: RecordKey<Value>, value: Value): void;
  remove(key: RecordKey<unknown>): void;
  /** Oldest first, since ids begin with their time. */
  ids(collection: { prefix: string }): string[];
  wipe(): void;
};

export function createRecordStore(
  store: KeyValueStore,
  onFault: (fault: RecordFault) => void,
): RecordStore {
  function setAside(name: string, text: string) {
    let copy = 1;
    const asideName = () => `${SET_ASIDE_PREFIX}${copy}:${name}`;
    while (store.get(asideName()) !== undefined) copy += 1;
    store.set(asideName(), text);
    store.remove(name);
  }

  return {
    read(key) {
      const text = store.get(key.name);
      // A value that is not text is listed, yet reads as undefined.
      if (text === undefined && !store.keys().includes(key.name)) return null;

      const decoded = decode(key, text ?? '');
      if ('value' in decoded) return decoded.value;
      setAside(key.name, text ?? '');
      onFault(decoded.fault);
      return null;
    },
    write: (key, value) => store.set(key.name, encode(value)),
    remove: (key) => store.remove(key.name),
    ids: ({ prefix }) =>
      store
        .keys()
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length))
        .sort(),
    wipe: () => store.wipe(),
  };
}
