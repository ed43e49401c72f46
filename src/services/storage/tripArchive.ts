import type { Trip, TripLog } from '~/domain/models';
import { toMs } from '~/domain/numbers';
import { interrupt } from '~/domain/trips/log';
import { durationSec } from '~/domain/trips/measures';

import { LEDGER_KEY, TRIP_KEYS, type Ledger } from './records';
import type { RecordStore } from './recordStore';

const EMPTY_LEDGER: Ledger = { openTripId: null, tripCount: 0, totalMs: 0 };

function tally(ledger: Ledger, trip: Trip, sign: 1 | -1): Ledger {
  return {
    ...ledger,
    tripCount: ledger.tripCount + sign,
    totalMs: ledger.totalMs + sign * toMs(durationSec(trip)),
  };
}

/**
 * The stored trips. Writes are ordered so that the app may die after any one:
 * the ledger names a trip before it exists, and lets go only after `onEnded`.
 * `onEnded` can therefore hear of a trip twice, and must count it once.
 */
export function createTripArchive(
  records: RecordStore,
  onEnded: (trip: Trip) => void,
) {
  const cache = new Map<string, TripLog | null>();
  let ledger = EMPTY_LEDGER;

  function saveLedger(next: Ledger) {
    ledger = next;
    records.write(LEDGER_KEY, ledger);
  }

  function read(id: string): TripLog | null {
    if (!cache.has(id)) cache.set(id, records.read(TRIP_KEYS.key(id)));
    return cache.get(id) ?? null;
  }

  function write(log: TripLog) {
    const { trip } = log;
    cache.set(trip.id, log);
    records.write(TRIP_KEYS.key(trip.id), log);
    if (trip.state === 'active' || trip.id !== ledger.openTripId) return;
    onEnded(trip);
    saveLedger({ ...tally(ledger, trip, 1), openTripId: null });
  }

  function closeAbandoned(log: TripLog) {
    write(log.trip.state === 'active' ? interrupt(log, 'app_closed') : log);
  }

  /** The finished trips, newest first. Reads them only if the ledger is off. */
  function list(): { ids: string[]; totalMs: number } {
    const { openTripId } = ledger;
    const ids = records
      .ids(TRIP_KEYS)
      .filter((id) => id !== openTripId)
      .reverse();
    if (ids.length === ledger.tripCount)
      return { ids, totalMs: ledger.totalMs };

    const logs = ids.flatMap((id) => read(id) ?? []);
    logs.filter(({ trip }) => trip.state === 'active').forEach(closeAbandoned);
    saveLedger(
      logs.reduce((sum, { trip }) => tally(sum, trip, 1), {
        ...EMPTY_LEDGER,
        openTripId,
      }),
    );
    return { ids: logs.map(({ trip }) => trip.id), totalMs: ledger.totalMs };
  }

  return {
    read,
    write,
    list,
    /** Finishes what the last run left open, and names the trip that it died in. */
    load(): string | null {
      cache.clear();
      ledger = records.read(LEDGER_KEY) ?? EMPTY_LEDGER;
      if (!ledger.openTripId) return null;

      const log = read(ledger.openTripId);
      if (log) closeAbandoned(log);
      else saveLedger({ ...ledger, openTripId: null });
      return log?.trip.state === 'active' ? log.trip.id : null;
    },
    open(log: TripLog) {
      saveLedger({ ...ledger, openTripId: log.trip.id });
      write(log);
    },
    remove(id: string) {
      const log = read(id);
      if (!log) return;
      cache.set(id, null);
      records.remove(TRIP_KEYS.key(id));
      saveLedger(tally(ledger, log.trip, -1));
    },
  };
}
