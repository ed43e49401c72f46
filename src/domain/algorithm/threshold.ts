import { AUTO, THRESHOLD, TIME_BANDS } from '../constants';
import type { AutoBaseline, Level, Settings, TimeBand } from '../models';
import { clamp, toMs, toSeconds } from '../numbers';

/** `sec` is `(baseSec + offsetSec) × bandFactor`, unless `limit` held it. */
export type AutoReading = {
  kind: 'learning' | 'learned';
  sec: number;
  /** The driver's Medium value while learning, then their blinks × 5. */
  baseSec: number;
  /** Zero while learning. */
  offsetSec: number;
  band: TimeBand;
  bandFactor: number;
  limit: 'floor' | 'ceiling' | null;
  completedTrips: number;
};

export type ThresholdReading =
  { kind: 'fixed'; sec: number; level: Level } | AutoReading;

/** Auto's threshold with its reasons, whichever sensitivity is selected. */
export function explainAuto(
  settings: Settings,
  baseline: AutoBaseline,
  band: TimeBand,
): AutoReading {
  const learned = baseline.completedTrips >= AUTO.tripsToLearn;
  const baseSec = learned
    ? baseline.blinkP90Sec * AUTO.blinkMultiple
    : settings.customThresholds.medium;
  const offsetSec = learned ? baseline.offsetSec : 0;
  const bandFactor = TIME_BANDS[band].factor;
  const wantedSec = toSeconds(toMs((baseSec + offsetSec) * bandFactor));
  const sec = clamp(wantedSec, THRESHOLD.minSec, THRESHOLD.maxSec);
  const limit = sec > wantedSec ? 'floor' : 'ceiling';

  return {
    kind: learned ? 'learned' : 'learning',
    sec,
    baseSec,
    offsetSec,
    band,
    bandFactor,
    limit: sec === wantedSec ? null : limit,
    completedTrips: baseline.completedTrips,
  };
}

/** The one source of the threshold, for the alarm and for every screen. */
export function explainThreshold(
  settings: Settings,
  baseline: AutoBaseline,
  band: TimeBand,
): ThresholdReading {
  const level = settings.sensitivity;
  return level === 'auto'
    ? explainAuto(settings, baseline, band)
    : { kind: 'fixed', level, sec: settings.customThresholds[level] };
}
