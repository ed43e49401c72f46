import { createStore } from 'zustand/vanilla';

import type { Trip, TripLog } from '~/domain/models';
import { toSeconds } from '~/domain/numbers';
import type { RecordStore } from '~/services/storage/recordStore';
import { createTripArchive } from '~/services/storage/tripArchive';

/** The trips in History's chart. They are read, and so checked, at launch. */
export const RECENT_TRIP_COUNT = 20;

export type TripsState = {
  /** Finished trips, newest first. `timeOfId` gives each one's start. */
  ids: string[];
  totalSec: number;
  /** The trip that the app died in, for this launch only. */
  killedTripId: string | null;
  acknowledgeKilledTrip(): void;
  /** Fit for a selector: the same object until the trip changes. Null if gone. */
  read(id: string): TripLog | null;
  remove(id: string): void;
  open(log: TripLog): void;
  /** Does nothing to a trip that has been deleted meanwhile. */
  amend(id: string, change: (log: TripLog) => TripLog): void;
  reload(): void;
};

export function createTripsStore(
  records: RecordStore,
  onEnded: (trip: Trip) => void,
) {
  const archive = createTripArchive(records, onEnded);

  function listing() {
    const { ids, totalMs } = archive.list();
    return { ids, totalSec: toSeconds(totalMs) };
  }

  function load() {
    const killedTripId = archive.load();
    const listed = listing();
    const lostAny = listed.ids
      .slice(0, RECENT_TRIP_COUNT)
      .map(archive.read)
      .includes(null);
    return { ...(lostAny ? listing() : listed), killedTripId };
  }

  return createStore<TripsState>((set, get) => ({
    ...load(),
    acknowledgeKilledTrip: () => set({ killedTripId: null }),
    read(id) {
      const log = archive.read(id);
      // It has just been set aside. A render may be under way, so tell later.
      if (!log && get().ids.includes(id)) queueMicrotask(() => set(listing()));
      return log;
    },
    remove(id) {
      archive.remove(id);
      const { killedTripId } = get();
      set({
        ...listing(),
        killedTripId: killedTripId === id ? null : killedTripId,
      });
    },
    open: archive.open,
    amend(id, change) {
      const log = archive.read(id);
      if (!log) return;
      const amended = change(log);
      archive.write(amended);
      if (amended.trip.state !== 'active') set(listing());
    },
    reload: () => set(load()),
  }));
}
