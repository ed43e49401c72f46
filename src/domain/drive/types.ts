import type { Study } from '../algorithm/lesson';
import type { ThresholdReading } from '../algorithm/threshold';
import type { Escalation } from '../escalation/window';
import type { EyeSample } from '../eyeSample';
import type { AutoBaseline, Settings } from '../models';
import type { TripEntry, TripOpening } from '../trips/log';
import type { Closure } from './closure';
import type { UnseenCause } from './reading';
import type { Sight } from './sight';

/** Monotonic milliseconds, and the wall time, which only picks the time band. */
export type Moment = { t: number; wall: Date };

export type DriveSetup = {
  settings: Settings;
  baseline: AutoBaseline;
  contactCount: number;
};

/** One trip's watching. A drive that stops and resumes has several in turn. */
export type Watch = {
  startedAt: number;
  savedAt: number;
  hourKey: string;
  threshold: ThresholdReading;
  sight: Sight;
  closure: Closure | null;
  longestClosureMs: number;
  alertCount: number;
  study: Study;
};

export type Drive = DriveSetup & {
  /** A `stopped` drive can resume. `failed` and `ended` are final. */
  phase: 'running' | 'stopped' | 'failed' | 'ended';
  watch: Watch;
  /** The ringing alert, which may belong to a trip that has since stopped. */
  alarm: { firedAt: number; tripStart: number } | null;
  escalation: Escalation;
  /** `noted` keeps one loss of sight from counting as a second slump. */
  slump: 'none' | 'ringing' | 'noted';
  unseenChimes: { count: number; lastAt: number };
  unseenBanner: { cause: UnseenCause; shownAt: number } | null;
  slowBlinks: { endedAt: number; ms: number }[];
  breakAdvisedAt: number;
};

export type DriveEvent =
  | { type: 'sample'; sample: EyeSample }
  | { type: 'tick' | 'dismiss' | 'tap' | 'left_foreground' | 'fatal' | 'end' };

export type Signal =
  'alarm' | 'slump' | 'unseen' | 'break' | 'stopped' | 'silence';

/** `tripStart`, the trip's monotonic start, says which trip is meant. */
export type DriveEffect =
  | { type: 'signal'; signal: Signal }
  | { type: 'open_trip'; tripStart: number; opening: TripOpening }
  | { type: 'record'; tripStart: number; entries: TripEntry[] }
  | { type: 'store_offset'; offsetSec: number }
  | { type: 'escalate'; tripStart: number };

export type Outcome = { drive: Drive; effects: DriveEffect[] };

/**
 * One step in the making. `drive` and `drive.watch` are the step's own copies,
 * so a rule may assign their fields; anything deeper is replaced, not changed.
 */
export type Turn = Outcome & Moment;
