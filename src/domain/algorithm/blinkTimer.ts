import { BLINK, EYES } from '../constants';
import { clamp } from '../numbers';
import { trackOpenLevel, type OpenLevel } from './openLevel';

type Reading = { t: number; openness: number };

export type BlinkTimer = {
  level: OpenLevel | null;
  last: Reading | null;
  /** The lid movement under way. */
  movement: { from: number; lowest: number } | null;
};

export const IDLE_BLINK_TIMER: BlinkTimer = {
  level: null,
  last: null,
  movement: null,
};

function crossingTime(from: Reading, to: Reading, edge: number): number {
  const share = (edge - from.openness) / (to.openness - from.openness || 1);
  return from.t + clamp(share, 0, 1) * (to.t - from.t);
}

/** Takes one sample, and gives the length of the blink that it completes. */
export function timeBlinks(
  timer: BlinkTimer,
  t: number,
  openness: number | null,
): { timer: BlinkTimer; blinkMs: number | null } {
  if (openness === null)
    return {
      timer: { ...IDLE_BLINK_TIMER, level: timer.level },
      blinkMs: null,
    };

  const { last, movement } = timer;
  const now = { t, openness };
  const level = trackOpenLevel(timer.level, t, openness);
  const atRest = { level, last: now, movement: null };
  if (!level || !last || t - last.t > EYES.maxGapMs)
    return { timer: atRest, blinkMs: null };

  const edge = level.value * BLINK.edgeShare;
  if (openness < edge && (movement || last.openness >= edge)) {
    const from = movement?.from ?? crossingTime(last, now, edge);
    const lowest = Math.min(movement?.lowest ?? 1, openness);
    return { timer: { ...atRest, movement: { from, lowest } }, blinkMs: null };
  }
  if (!movement) return { timer: atRest, blinkMs: null };

  const ms = crossingTime(last, now, edge) - movement.from;
  const isBlink =
    ms < BLINK.maxMs && movement.lowest < level.value * BLINK.dipShare;
  return { timer: atRest, blinkMs: isBlink ? ms : null };
}
