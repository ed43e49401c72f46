import { noteTiredness } from '../algorithm/lesson';
import { BREAK_CUE } from '../constants';
import { record, signal } from './effects';
import type { Turn } from './types';

/** Weighs a closure that raised no alert. Slow blinks come before microsleeps. */
export function checkBreak(
  turn: Turn,
  closure: { endedAt: number; ms: number },
): void {
  const { drive, t } = turn;
  if (closure.ms < BREAK_CUE.slowBlinkMs) return;

  drive.slowBlinks = [...drive.slowBlinks, closure].filter(
    ({ endedAt }) => t - endedAt <= BREAK_CUE.windowMs,
  );
  const totalMs = drive.slowBlinks.reduce((sum, { ms }) => sum + ms, 0);
  if (
    drive.slowBlinks.length < BREAK_CUE.minBlinks ||
    totalMs < BREAK_CUE.totalMs
  )
    return;

  drive.watch.study = noteTiredness(drive.watch.study, t);
  if (drive.alarm || t - drive.breakAdvisedAt < BREAK_CUE.repeatMs) return;

  drive.breakAdvisedAt = t;
  signal(turn, 'break');
  record(turn, [{ kind: 'cue', cue: 'break' }]);
}
