import { createStore } from 'zustand/vanilla';

import { freshBaseline, learnFromTrip } from '~/domain/algorithm/baseline';
import type { AutoBaseline, Trip } from '~/domain/models';
import { BASELINE_KEY } from '~/services/storage/records';
import type { RecordStore } from '~/services/storage/recordStore';
import type { Clock } from '~/services/types';

export type BaselineState = {
  baseline: AutoBaseline;
  learn(trip: Trip): void;
  setOffset(offsetSec: number): void;
  /** "Reset Auto learning". */
  reset(): void;
};

export function createBaselineStore(records: RecordStore, clock: Clock) {
  return createStore<BaselineState>((set, get) => {
    function save(baseline: AutoBaseline) {
      if (baseline === get().baseline) return;
      records.write(BASELINE_KEY, baseline);
      set({ baseline });
    }

    return {
      baseline: records.read(BASELINE_KEY) ?? freshBaseline(clock.now()),
      learn: (trip) => save(learnFromTrip(get().baseline, trip, clock.now())),
      setOffset: (offsetSec) =>
        save({
          ...get().baseline,
          offsetSec,
          updatedAt: clock.now().toISOString(),
        }),
      reset: () => save(freshBaseline(clock.now())),
    };
  });
}
