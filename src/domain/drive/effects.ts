import type { TripEntry, TripFact } from '../trips/log';
import { lengthMs } from './closure';
import { totalUnseenMs } from './sight';
import type { Signal, Turn } from './types';

export function signal(turn: Turn, name: Signal): void {
  turn.effects.push({ type: 'signal', signal: name });
}

/**
 * Stores facts about the running trip in one write, with its progress up to
 * `knownUntil`, which is the last sample unless the driver ends the trip.
 */
export function record(
  turn: Turn,
  facts: TripFact[],
  knownUntil = turn.drive.watch.sight.sampledAt,
): void {
  const { watch } = turn.drive;
  const atMs = turn.t - watch.startedAt;
  const entries: TripEntry[] = [
    {
      kind: 'progress',
      atMs: knownUntil - watch.startedAt,
      thresholdSec: watch.threshold.sec,
      longestClosureMs: watch.longestClosureMs,
      unseenMs: totalUnseenMs(watch.sight, knownUntil),
    },
    ...facts.map((fact) => ({ ...fact, atMs })),
  ];
  if (watch.closure?.alerts) {
    entries.push({
      kind: 'closure',
      atMs,
      ms: lengthMs(watch.closure),
      alerts: watch.closure.alerts,
    });
  }
  watch.savedAt = knownUntil;
  turn.effects.push({ type: 'record', tripStart: watch.startedAt, entries });
}
