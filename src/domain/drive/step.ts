import { noteTiredness } from '../algorithm/lesson';
import { explainThreshold } from '../algorithm/threshold';
import { bandAt, localHourKey } from '../algorithm/timeBand';
import { AUTO, DRIVE } from '../constants';
import { toMs } from '../numbers';
import { dismissAlert } from './alert';
import {
  endDrive,
  failDrive,
  interruptTrip,
  resumeDrive,
  soundStopped,
  whyFramesStopped,
} from './lifecycle';
import { takeSample } from './samples';
import { checkSlump, silenceSlump } from './slumpCue';
import type { Drive, DriveEvent, Moment, Outcome, Turn } from './types';
import { checkUnseen } from './unseenCue';

function followClock({ drive, wall }: Turn): void {
  const hourKey = localHourKey(wall);
  if (hourKey === drive.watch.hourKey) return;
  drive.watch.hourKey = hourKey;
  drive.watch.threshold = explainThreshold(
    drive.settings,
    drive.baseline,
    bandAt(wall),
  );
}

function noteUnansweredAlarm({ drive: { alarm, watch }, t }: Turn): void {
  if (alarm && t - alarm.firedAt > toMs(AUTO.quickDismissalSec)) {
    watch.study = noteTiredness(watch.study, alarm.firedAt);
  }
}

/** Runs before every event, since timers stand still in Android's background. */
function checkFrames(turn: Turn, event: DriveEvent): void {
  const { drive, t } = turn;
  const silentMs = t - drive.watch.sight.sampledAt;
  if (drive.phase === 'running' && silentMs >= DRIVE.stopAfterMs) {
    if (event.type !== 'sample') soundStopped(turn);
    interruptTrip(turn, whyFramesStopped(drive.watch));
  }
  if (
    drive.phase === 'stopped' &&
    silentMs > DRIVE.stopAfterMs + DRIVE.resumeWithinMs
  )
    drive.phase = 'failed';
}

function handle(turn: Turn, event: DriveEvent): void {
  const { drive } = turn;
  switch (event.type) {
    case 'sample':
      if (drive.phase === 'stopped') resumeDrive(turn);
      if (drive.phase === 'running') takeSample(turn, event.sample);
      return;
    case 'tick':
      if (drive.phase === 'running') followClock(turn);
      return;
    case 'left_foreground':
      drive.watch.sight = { ...drive.watch.sight, leftForegroundAt: turn.t };
      if (drive.phase === 'running') soundStopped(turn);
      return;
    case 'dismiss':
      return dismissAlert(turn);
    case 'tap':
      return silenceSlump(turn);
    case 'fatal':
      return failDrive(turn);
    case 'end':
      return endDrive(turn);
  }
}

/** The rules of a drive: the next state, and what the controller must do. */
export function step(drive: Drive, event: DriveEvent, now: Moment): Outcome {
  const { sampledAt } = drive.watch.sight;
  const t =
    event.type === 'sample' ? event.sample.t : Math.max(now.t, sampledAt);
  if (!Number.isFinite(t) || t < sampledAt) return { drive, effects: [] };

  const turn: Turn = {
    drive: { ...drive, watch: { ...drive.watch } },
    effects: [],
    t,
    wall: now.wall,
  };
  checkFrames(turn, event);
  noteUnansweredAlarm(turn);
  handle(turn, event);
  if (turn.drive.phase === 'running') {
    checkSlump(turn);
    checkUnseen(turn);
  }
  return { drive: turn.drive, effects: turn.effects };
}
