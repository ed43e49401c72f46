import { BLINK, EYES } from '../constants';
import { clamp } from '../numbers';
import { trackOpenLevel, type OpenLevel } from './openLevel';

type Point = { t: number; openness: number };

/** `area` is openness summed over time, from which its average follows. */
type LidMovement = { from: number; lowest: number; area: number };

export type BlinkTimer = {
  level: OpenLevel | null;
  last: Point | null;
  movement: LidMovement | null;
};

export const IDLE_BLINK_TIMER: BlinkTimer = {
  level: null,
  last: null,
  movement: null,
};

function crossing(from: Point, to: Point, edge: number): Point {
  const share = (edge - from.openness) / (to.openness - from.openness || 1);
  return { t: from.t + clamp(share, 0, 1) * (to.t - from.t), openness: edge };
}

function move(
  movement: LidMovement | null,
  from: Point,
  to: Point,
): LidMovement {
  const sofar = movement ?? { from: from.t, lowest: from.openness, area: 0 };
  return {
    from: sofar.from,
    lowest: Math.min(sofar.lowest, to.openness),
    area: sofar.area + ((from.openness + to.openness) / 2) * (to.t - from.t),
  };
}

/**
 * In a look down the lids hover about half open, and one noisy reading takes
 * them below half. So a movement long enough to show its shape must be below
 * half on average.
 */
function blinkLength(
  movement: LidMovement,
  until: number,
  openLevel: number,
): number | null {
  const ms = until - movement.from;
  const depth = ms < BLINK.shapeSeenMs ? movement.lowest : movement.area / ms;
  return ms < BLINK.maxMs && depth < openLevel * BLINK.dipShare ? ms : null;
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
    const from = movement ? last : crossing(last, now, edge);
    return {
      timer: { ...atRest, movement: move(movement, from, now) },
      blinkMs: null,
    };
  }
  if (!movement) return { timer: atRest, blinkMs: null };

  const end = crossing(last, now, edge);
  return {
    timer: atRest,
    blinkMs: blinkLength(move(movement, last, end), end.t, level.value),
  };
}
