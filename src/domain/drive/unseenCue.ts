import { UNSEEN_CUE } from '../constants';
import { signal } from './effects';
import { isSeenAt, readingAt, stretchMs } from './sight';
import type { Turn } from './types';

function showCause({ drive, t }: Turn): void {
  const shown = drive.unseenBanner;
  if (shown && t - shown.shownAt < UNSEEN_CUE.bannerHoldMs) return;
  drive.unseenBanner = {
    cause: readingAt(drive.watch.sight, t).cause,
    shownAt: t,
  };
}

function chimeIfDue(turn: Turn): void {
  const { drive, t } = turn;
  const { count, lastAt } = drive.unseenChimes;
  const waitMs =
    count < UNSEEN_CUE.promptChimes
      ? UNSEEN_CUE.repeatMs
      : UNSEEN_CUE.reminderMs;
  if (drive.alarm || drive.slump === 'ringing' || t - lastAt < waitMs) return;
  drive.unseenChimes = { count: count + 1, lastAt: t };
  signal(turn, 'unseen');
}

export function checkUnseen(turn: Turn): void {
  const { drive, t } = turn;
  const { sight, startedAt } = drive.watch;
  const lastedMs = stretchMs(sight, t);

  if (isSeenAt(sight, t)) {
    drive.unseenBanner = null;
    if (lastedMs >= UNSEEN_CUE.forgetAfterMs)
      drive.unseenChimes = { ...drive.unseenChimes, count: 0 };
  } else if (lastedMs > UNSEEN_CUE.afterMs) {
    showCause(turn);
    chimeIfDue(turn);
  } else if (!sight.everSeen && sight.sampledAt > startedAt) {
    // The driver is still aiming the phone, and wants to know what to change.
    showCause(turn);
  }
}
