import { isSlowDismissal, offsetAfterDismissal } from '../algorithm/dismissal';
import { explainAuto } from '../algorithm/threshold';
import { openWindow, shouldEscalate } from '../escalation/window';
import { toSeconds } from '../numbers';
import type { TripFact } from '../trips/log';
import { restartTimer, type Closure } from './closure';
import { record, signal } from './effects';
import type { Turn } from './types';

export function raiseAlert(turn: Turn, closure: Closure): void {
  const { drive, t } = turn;
  const { watch, contactCount } = drive;
  const tripStart = watch.startedAt;
  const escalates = shouldEscalate(drive.escalation, drive.settings, t);

  drive.alarm = { firedAt: t, tripStart };
  watch.closure = { ...closure, alerts: closure.alerts + 1 };
  watch.alertCount += 1;
  signal(turn, 'alarm');
  record(turn, [
    { kind: 'alert', smsRecipients: escalates ? contactCount : null },
  ]);

  if (!escalates) return;
  drive.escalation = { ...drive.escalation, batchClaimed: true };
  turn.effects.push({ type: 'escalate', tripStart });
}

/** Returns how far the stored offset moved. */
function heedDismissal({ drive, effects }: Turn, delaySec: number): number {
  const { baseline, watch } = drive;
  const { threshold } = watch;
  if (threshold.kind === 'fixed') return 0;

  if (isSlowDismissal(delaySec)) {
    // From the offset in use: the stored one may hold quick dismissals that are
    // waiting for the full hour, and those would relax the threshold now.
    const inUse = offsetAfterDismissal(threshold.offsetSec, delaySec);
    watch.threshold = explainAuto(
      drive.settings,
      { ...baseline, offsetSec: inUse },
      threshold.band,
    );
  }

  const offsetSec = offsetAfterDismissal(baseline.offsetSec, delaySec);
  if (offsetSec !== baseline.offsetSec) {
    drive.baseline = { ...baseline, offsetSec };
    effects.push({ type: 'store_offset', offsetSec });
  }
  return offsetSec - baseline.offsetSec;
}

export function dismissAlert(turn: Turn): void {
  const { drive, t } = turn;
  const { alarm, watch } = drive;
  if (!alarm) return;

  drive.alarm = null;
  drive.escalation = openWindow(drive.escalation, drive.settings, t);
  watch.closure = watch.closure && restartTimer(watch.closure, t);
  signal(turn, 'silence');
  // The alarm drowned the news that watching has stopped.
  if (drive.phase === 'stopped' || drive.phase === 'failed')
    signal(turn, 'stopped');

  const { firedAt, tripStart } = alarm;
  const delaySec = toSeconds(Math.max(0, t - firedAt));
  const dismissal: TripFact = {
    kind: 'dismissal',
    delaySec,
    offsetChangeSec: heedDismissal(turn, delaySec),
  };
  if (drive.phase === 'running' && tripStart === watch.startedAt) {
    record(turn, [dismissal]);
  } else {
    turn.effects.push({
      type: 'record',
      tripStart,
      entries: [{ ...dismissal, atMs: t - tripStart }],
    });
  }
}
