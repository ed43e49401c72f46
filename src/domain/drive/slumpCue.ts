import { SLUMP_MIN_UNSEEN_MS } from '../constants';
import { toMs } from '../numbers';
import { isCertain } from './closure';
import { record, signal } from './effects';
import { isSeenAt, stretchMs } from './sight';
import type { Turn } from './types';

export function silenceSlump(turn: Turn): void {
  if (turn.drive.slump !== 'ringing') return;
  turn.drive.slump = 'noted';
  signal(turn, 'silence');
}

export function clearSlump(turn: Turn): void {
  silenceSlump(turn);
  turn.drive.slump = 'none';
}

/** Closed eyes that then drop out of view. */
export function checkSlump(turn: Turn): void {
  const { drive, t } = turn;
  const { closure, sight, threshold } = drive.watch;
  if (
    drive.slump !== 'none' ||
    !closure ||
    !isCertain(closure) ||
    isSeenAt(sight, t)
  )
    return;

  const neededMs = Math.max(
    SLUMP_MIN_UNSEEN_MS,
    toMs(threshold.sec) - closure.timedMs,
  );
  if (stretchMs(sight, t) < neededMs) return;

  drive.slump = drive.alarm ? 'noted' : 'ringing';
  if (!drive.alarm) signal(turn, 'slump');
  record(turn, [{ kind: 'cue', cue: 'slump' }]);
}
