import { DRIVE } from '~/domain/constants';

import type { Cancel, Clock, KeyValueStore } from '../types';

/**
 * A store whose writes never throw. One that fails waits, with those after it,
 * and they are retried in order. Reads see the waiting writes.
 */
export function withWriteQueue(
  store: KeyValueStore,
  clock: Clock,
  onHealth: (failing: boolean) => void,
): KeyValueStore {
  // Undefined stands for a removal.
  const waiting = new Map<string, string | undefined>();
  let cancelRetry: Cancel | null = null;

  function flush() {
    const wasFailing = cancelRetry !== null;
    cancelRetry?.();
    cancelRetry = null;
    try {
      for (const [key, value] of waiting) {
        if (value === undefined) store.remove(key);
        else store.set(key, value);
        waiting.delete(key);
      }
    } catch {
      cancelRetry = clock.after(DRIVE.saveEveryMs, flush);
    }
    const failing = cancelRetry !== null;
    if (failing !== wasFailing) onHealth(failing);
  }

  function enqueue(key: string, value?: string) {
    waiting.delete(key);
    waiting.set(key, value);
    flush();
  }

  return {
    get: (key) => (waiting.has(key) ? waiting.get(key) : store.get(key)),
    set: enqueue,
    remove: (key) => enqueue(key),
    keys: () => [
      ...store.keys().filter((key) => !waiting.has(key)),
      ...[...waiting.keys()].filter((key) => waiting.get(key) !== undefined),
    ],
    wipe() {
      store.wipe();
      waiting.clear();
      flush();
    },
  };
}
