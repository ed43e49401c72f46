import { AUTO, LEARNING } from '../constants';
import type { Lesson } from '../models';
import { quantile, toSeconds } from '../numbers';
import { IDLE_BLINK_TIMER, timeBlinks, type BlinkTimer } from './blinkTimer';

/** What one trip has shown so far of the driver's fresh blinks. */
export type Study = {
  freshUntil: number;
  timer: BlinkTimer;
  blinksMs: number[];
  seemedTired: boolean;
};

export function beginStudy(t: number): Study {
  return {
    freshUntil: t + LEARNING.freshMs,
    timer: IDLE_BLINK_TIMER,
    blinksMs: [],
    seemedTired: false,
  };
}

export function studyEyes(
  study: Study,
  t: number,
  openness: number | null,
): Study {
  if (t >= study.freshUntil) return study;
  const { timer, blinkMs } = timeBlinks(study.timer, t, openness);
  const blinksMs =
    blinkMs === null ? study.blinksMs : [...study.blinksMs, blinkMs];
  return { ...study, timer, blinksMs };
}

export function noteTiredness(study: Study, t: number): Study {
  return t < study.freshUntil ? { ...study, seemedTired: true } : study;
}

/** The lesson of a trip that the driver ended. */
export function concludeStudy(
  { blinksMs, seemedTired }: Study,
  tripMs: number,
): Lesson {
  if (tripMs < AUTO.minTripMs) return { outcome: 'too_short' };
  if (seemedTired) return { outcome: 'tired' };
  if (blinksMs.length < LEARNING.minBlinks) return { outcome: 'few_blinks' };
  return {
    outcome: 'learned',
    blinkP90Sec: toSeconds(quantile(blinksMs, LEARNING.blinkQuantile)),
  };
}

export function countsAsTrip({ outcome }: Lesson): boolean {
  return outcome !== 'interrupted' && outcome !== 'too_short';
}
