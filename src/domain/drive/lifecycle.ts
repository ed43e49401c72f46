import { beginStudy, concludeStudy } from '../algorithm/lesson';
import { explainThreshold } from '../algorithm/threshold';
import { bandAt, localHourKey } from '../algorithm/timeBand';
import { EYES } from '../constants';
import { NO_ESCALATION } from '../escalation/window';
import type { Interruption } from '../models';
import { record, signal } from './effects';
import { beginSight } from './sight';
import { silenceSlump } from './slumpCue';
import type {
  DriveEffect,
  DriveSetup,
  Moment,
  Outcome,
  Turn,
  Watch,
} from './types';

function beginTrip(
  { settings, baseline }: DriveSetup,
  { t, wall }: Moment,
): { watch: Watch; effect: DriveEffect } {
  const timeBand = bandAt(wall);
  const threshold = explainThreshold(settings, baseline, timeBand);
  return {
    watch: {
      startedAt: t,
      savedAt: t,
      hourKey: localHourKey(wall),
      threshold,
      sight: beginSight(t),
      closure: null,
      longestClosureMs: 0,
      alertCount: 0,
      study: beginStudy(t),
    },
    effect: {
      type: 'open_trip',
      tripStart: t,
      opening: {
        mode: settings.sensitivity,
        timeBand,
        thresholdSec: threshold.sec,
      },
    },
  };
}

export function startDrive(setup: DriveSetup, moment: Moment): Outcome {
  const { watch, effect } = beginTrip(setup, moment);
  return {
    drive: {
      ...setup,
      phase: 'running',
      watch,
      alarm: null,
      escalation: NO_ESCALATION,
      slump: 'none',
      unseenChimes: { count: 0, lastAt: -Infinity },
      unseenBanner: null,
      slowBlinks: [],
      breakAdvisedAt: -Infinity,
    },
    effects: [effect],
  };
}

export function resumeDrive(turn: Turn): void {
  const { watch, effect } = beginTrip(turn.drive, turn);
  turn.drive.phase = 'running';
  turn.drive.watch = watch;
  turn.drive.unseenBanner = null;
  turn.effects.push(effect);
}

export function soundStopped(turn: Turn): void {
  if (!turn.drive.alarm) signal(turn, 'stopped');
}

export function interruptTrip(turn: Turn, cause: Interruption): void {
  turn.drive.phase = 'stopped';
  record(turn, [{ kind: 'interrupted', cause }]);
}

/** The camera delivers a last frame or two after the app has left. */
export function whyFramesStopped({ sight }: Watch): Interruption {
  return sight.sampledAt - sight.leftForegroundAt <= EYES.maxGapMs
    ? 'left_foreground'
    : 'camera_stopped';
}

export function failDrive(turn: Turn): void {
  if (turn.drive.phase === 'running') {
    soundStopped(turn);
    interruptTrip(turn, 'camera_failed');
  }
  if (turn.drive.phase === 'stopped') turn.drive.phase = 'failed';
}

export function endDrive(turn: Turn): void {
  const { drive, t } = turn;
  silenceSlump(turn);
  if (drive.phase === 'running') {
    const lesson = concludeStudy(drive.watch.study, t - drive.watch.startedAt);
    record(turn, [{ kind: 'completed', lesson }], t);
  }
  drive.phase = 'ended';
}
