import { AUTO, LEARNING, THRESHOLD } from '../constants';
import type { AutoBaseline, Trip } from '../models';
import { median } from '../numbers';
import { countsAsTrip } from './lesson';

export function freshBaseline(now: Date): AutoBaseline {
  return {
    completedTrips: 0,
    blinkP90Sec: THRESHOLD.presetSec.medium / AUTO.blinkMultiple,
    recentP90Secs: [],
    offsetSec: 0,
    lastTripId: null,
    updatedAt: now.toISOString(),
  };
}

/** Returns the same baseline if the trip does not count, or already has. */
export function learnFromTrip(
  baseline: AutoBaseline,
  { id, lesson }: Trip,
  now: Date,
): AutoBaseline {
  if (!lesson || !countsAsTrip(lesson) || id === baseline.lastTripId)
    return baseline;

  const counted = {
    ...baseline,
    completedTrips: baseline.completedTrips + 1,
    lastTripId: id,
    updatedAt: now.toISOString(),
  };
  if (lesson.outcome !== 'learned') return counted;

  const recentP90Secs = [...baseline.recentP90Secs, lesson.blinkP90Sec].slice(
    -LEARNING.rememberedTrips,
  );
  return { ...counted, recentP90Secs, blinkP90Sec: median(recentP90Secs) };
}
