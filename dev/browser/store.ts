import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { createStore } from 'zustand';

import type { KeyValueStore } from '~/services/types';
import { remember } from './remember';

const PREFIX = 'app/';
const PACKED = 'deflate:';

function pack(value: string): string {
  return PACKED + strFromU8(deflateSync(strToU8(value)), true);
}

function unpack(value: string): string {
  if (!value.startsWith(PACKED)) return value;
  try {
    return strFromU8(inflateSync(strToU8(value.slice(PACKED.length), true)));
  } catch {
    // A damaged value is the app's to deal with, as it is on a phone.
    return value;
  }
}

const plain: KeyValueStore = {
  get(key) {
    const value = localStorage.getItem(PREFIX + key);
    return value === null ? undefined : unpack(value);
  },
  set: (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: (key) => localStorage.removeItem(PREFIX + key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),
  wipe: () => plain.keys().forEach(plain.remove),
};

/** For sample drives: 5,000 of them fit localStorage's quota only when compressed. */
export const packingStore: KeyValueStore = {
  ...plain,
  set: (key, value) => plain.set(key, pack(value)),
};

/** localStorage, which like MMKV has a write safe by the time it returns. */
export function createBrowserStore() {
  const controls = createStore(() => ({ writesFail: false }));
  remember('store', controls, ['writesFail']);

  function writable(): KeyValueStore {
    if (controls.getState().writesFail) throw new Error('The storage is full.');
    return plain;
  }

  const store: KeyValueStore = {
    ...plain,
    set: (key, value) => writable().set(key, value),
    remove: (key) => writable().remove(key),
    wipe: () => writable().wipe(),
  };
  return { ...store, controls };
}
