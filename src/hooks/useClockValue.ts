import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from '~/services/types';

import { useRuntime } from './useRuntime';

/**
 * Reads the clock every `everyMs` and renders only when the result changes.
 * One long timer would miss a clock that is set, or a phone that slept.
 */
export function useClockValue(
  read: (clock: Clock) => number,
  everyMs: number,
): number {
  const { clock } = useRuntime().services;
  const subscribe = useCallback(
    (notify: () => void) => {
      let cancel = clock.after(everyMs, function tick() {
        cancel = clock.after(everyMs, tick);
        notify();
      });
      return () => cancel();
    },
    [clock, everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}
