import { MOSTLY_SEEN_SHARE } from '../constants';
import type { Trip } from '../models';
import { clamp, toSeconds } from '../numbers';

export function durationSec(trip: Trip): number {
  return toSeconds(
    Date.parse(trip.endedAt ?? trip.lastKnownAt) - Date.parse(trip.startedAt),
  );
}

/** The share of the trip in which the eyes were read, from 0 to 1. */
export function seenShare(trip: Trip): number {
  const total = durationSec(trip);
  return total > 0 ? clamp(1 - trip.faceLostSec / total, 0, 1) : 0;
}

export type Verdict = 'alerts' | 'slump' | 'break' | 'mostly_unseen' | 'clear';

/** The most serious thing that the trip shows. Only `clear` is good news. */
export function verdictOf(trip: Trip): Verdict {
  if (trip.alertCount > 0) return 'alerts';
  if (trip.cues.some(({ kind }) => kind === 'slump')) return 'slump';
  if (trip.cues.length > 0) return 'break';
  return seenShare(trip) < MOSTLY_SEEN_SHARE ? 'mostly_unseen' : 'clear';
}
