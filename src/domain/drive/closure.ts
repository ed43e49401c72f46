import { CLOSURE } from '../constants';
import type { Lids } from './reading';

export type Closure = {
  /** Seen time from the first closed sample. */
  ms: number;
  /** The part of it since the last dismissal, which the threshold is held to. */
  timedMs: number;
  dismissedAt: number;
  /** The part of `timedMs` that read as closed. */
  closedMs: number;
  /** The half-open time at its end. */
  halfOpenMs: number;
  alerts: number;
};

export const NEW_CLOSURE: Closure = {
  ms: 0,
  timedMs: 0,
  dismissedAt: -Infinity,
  closedMs: 0,
  halfOpenMs: 0,
  alerts: 0,
};

/** Whether it has been closed for too long to be one blink of narrow eyes. */
export function isCertain(closure: Closure): boolean {
  return closure.closedMs >= CLOSURE.certainMs;
}

/** Leaves out a half-open tail that may be no more than narrow eyes. */
export function lengthMs(closure: Closure): number {
  return isCertain(closure) ? closure.ms : closure.ms - closure.halfOpenMs;
}

export function extend(
  closure: Closure,
  lids: Lids,
  from: number,
  to: number,
): Closure {
  const closed = lids === 'closed';
  const timedMs = Math.max(0, to - Math.max(from, closure.dismissedAt));
  return {
    ...closure,
    ms: closure.ms + to - from,
    timedMs: closure.timedMs + timedMs,
    closedMs: closure.closedMs + (closed ? timedMs : 0),
    halfOpenMs: closed ? 0 : closure.halfOpenMs + timedMs,
  };
}

/** Lids that go on to shut or to open were moving, so the tail counts. */
export function settleTail(closure: Closure): Closure {
  return { ...closure, halfOpenMs: 0 };
}

export function wasNarrowBlink(closure: Closure): boolean {
  return !isCertain(closure) && closure.halfOpenMs >= CLOSURE.halfOpenLimitMs;
}

export function reaches(
  closure: Closure,
  lids: Lids,
  thresholdMs: number,
): boolean {
  return (
    closure.timedMs >= thresholdMs && (lids === 'closed' || isCertain(closure))
  );
}

export function restartTimer(
  { ms, alerts }: Closure,
  dismissedAt: number,
): Closure {
  return { ...NEW_CLOSURE, ms, alerts, dismissedAt };
}
