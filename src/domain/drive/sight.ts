import { EYES } from '../constants';
import { NO_PICTURE, type Reading } from './reading';

/** Whether the eyes are being seen. A reading holds until the next sample. */
export type Sight = {
  reading: Reading;
  sampledAt: number;
  /** When the last sample's stretch of seen, or unseen, time began. */
  since: number;
  /** Up to the last sample. */
  unseenMs: number;
  everSeen: boolean;
  leftForegroundAt: number;
};

export function beginSight(t: number): Sight {
  return {
    reading: NO_PICTURE,
    sampledAt: t,
    since: t,
    unseenMs: 0,
    everSeen: false,
    leftForegroundAt: -Infinity,
  };
}

/** What is known at `t`: nothing, once the last sample is stale. */
export function readingAt(sight: Sight, t: number): Reading {
  const stale =
    t - sight.sampledAt > EYES.maxGapMs ||
    sight.leftForegroundAt >= sight.sampledAt;
  return stale ? NO_PICTURE : sight.reading;
}

export function isSeenAt(sight: Sight, t: number): boolean {
  return readingAt(sight, t).openness !== null;
}

function stretchStart(sight: Sight, t: number): number {
  const wentStale = sight.reading.openness !== null && !isSeenAt(sight, t);
  return wentStale ? sight.sampledAt : sight.since;
}

/** How long the eyes have been seen, or unseen, without a break. */
export function stretchMs(sight: Sight, t: number): number {
  return t - stretchStart(sight, t);
}

export function totalUnseenMs(sight: Sight, t: number): number {
  return sight.unseenMs + (isSeenAt(sight, t) ? 0 : t - sight.sampledAt);
}

export function see(sight: Sight, t: number, reading: Reading): Sight {
  const seen = reading.openness !== null;
  return {
    ...sight,
    reading,
    sampledAt: t,
    since: seen === isSeenAt(sight, t) ? stretchStart(sight, t) : t,
    unseenMs: totalUnseenMs(sight, t),
    everSeen: sight.everSeen || seen,
  };
}
