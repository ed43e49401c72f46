import type { StoreApi } from 'zustand/vanilla';

import { idAt } from '~/domain/ids';
import {
  addEntry,
  openLog,
  type TripEntry,
  type TripOpening,
} from '~/domain/trips/log';
import type { Services } from '~/services/types';

import type { TripsState } from '../trips';

/** Writes one drive's trips, which the rules know only by their monotonic start. */
export function createRecorder(
  trips: StoreApi<TripsState>,
  { clock, device }: Services,
) {
  const idsByStart = new Map<number, string>();
  const newId = (time = clock.now()) => idAt(time, device.randomBytes);

  return {
    open(tripStart: number, opening: TripOpening) {
      const now = clock.now();
      const id = newId(now);
      idsByStart.set(tripStart, id);
      trips.getState().open(openLog(id, now, opening));
    },
    record(tripStart: number, entries: TripEntry[]) {
      const id = idsByStart.get(tripStart);
      if (!id) return;
      trips
        .getState()
        .amend(id, (stored) =>
          entries.reduce((log, entry) => addEntry(log, entry, newId), stored),
        );
    },
    lastTripId: () => [...idsByStart.values()].at(-1) ?? null,
  };
}
