import type { ThresholdReading } from '../algorithm/threshold';
import { BREAK_CUE } from '../constants';
import { lidsOf, NO_PICTURE, type UnseenCause } from './reading';
import { readingAt } from './sight';
import type { Drive } from './types';

export type EyeState = 'open' | 'closed' | 'unseen';
export type Banner = UnseenCause | 'slump' | 'break' | 'stopped';

/** What Drive shows. No field changes while the eyes simply stay open. */
export type DriveView = {
  /** `watching` only while the latest sample is fresh and read an eye. */
  status: 'starting' | 'watching' | 'not_watching';
  leftEye: EyeState;
  rightEye: EyeState;
  banner: Banner | null;
  alarmRinging: boolean;
  alertCount: number;
  threshold: ThresholdReading;
  /** Monotonic. The elapsed time runs from the start until the stop, if any. */
  tripStartMs: number;
  tripStopMs: number | null;
};

function bannerOf(drive: Drive, t: number): Banner | null {
  if (drive.slump === 'ringing') return 'slump';
  if (drive.phase !== 'running') return 'stopped';
  if (drive.unseenBanner) return drive.unseenBanner.cause;
  return t - drive.breakAdvisedAt < BREAK_CUE.bannerMs ? 'break' : null;
}

function eyeState(openness: number | null): EyeState {
  if (openness === null) return 'unseen';
  return lidsOf(openness) === 'closed' ? 'closed' : 'open';
}

export function viewOf(drive: Drive, t: number): DriveView {
  const { sight, alertCount, threshold, startedAt } = drive.watch;
  const running = drive.phase === 'running';
  const reading = running ? readingAt(sight, t) : NO_PICTURE;
  const banner = bannerOf(drive, t);
  const blindStatus = sight.everSeen || banner ? 'not_watching' : 'starting';
  return {
    status: reading.openness === null ? blindStatus : 'watching',
    leftEye: eyeState(reading.left),
    rightEye: eyeState(reading.right),
    banner,
    alarmRinging: drive.alarm !== null,
    alertCount,
    threshold,
    tripStartMs: startedAt,
    tripStopMs: running ? null : sight.sampledAt,
  };
}

/** A drive outlasts its last trip for as long as something rings. */
export function isOver({ phase, alarm, slump }: Drive): boolean {
  return (
    (phase === 'ended' || phase === 'failed') && !alarm && slump !== 'ringing'
  );
}
