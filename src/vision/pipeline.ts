import type { EyeSample, UnreadableReason } from '~/domain/eyeSample';

import { LIDS, LIGHT } from './constants';
import { measureLidGaps, type LidGaps } from './lidGaps';
import {
  createLidScale,
  learnGap,
  opennessOf,
  openShare,
  type LidScale,
} from './lidScale';
import { clarityOf, measureFaceLight, measureHighlights } from './light';
import type { Track } from './track';
import { createTracker, trackDriver, type Tracker } from './tracker';
import type { GreyFrame, Steps } from './types';
import { visibilityOf } from './visibility';

/** All that is remembered from frame to frame during one drive. */
export type Pipeline = Tracker & {
  lidScale: LidScale;
  /** The run of readings in which the eyes were not open, and its last gap. */
  shut: { readings: number; gap: number };
  wasTooDark: boolean;
};

export function createPipeline(): Pipeline {
  'worklet';
  return {
    ...createTracker(),
    lidScale: createLidScale(),
    shut: { readings: 0, gap: 0 },
    wasTooDark: false,
  };
}

export function unreadable(
  t: number,
  faceFound: boolean,
  reason?: UnreadableReason,
): EyeSample {
  'worklet';
  return { t, leftOpen: null, rightOpen: null, faceFound, reason };
}

function sampleOf(
  pipeline: Pipeline,
  t: number,
  { left, right }: LidGaps,
  clarity: number,
  grin: number,
): EyeSample {
  'worklet';
  const { lidScale, shut } = pipeline;
  const wider = Math.max(left ?? 0, right ?? 0);
  learnGap(lidScale, wider);

  // One open reading ends a closure, so in poor light a long one takes two.
  const wary =
    clarity < LIGHT.steadyClarity && shut.readings > LIDS.blinkReadings;
  const limit = wary ? shut.gap : Infinity;
  const isShut = openShare(lidScale, wider, grin) < LIDS.halfOpenShare;
  pipeline.shut = { gap: wider, readings: isShut ? shut.readings + 1 : 0 };

  const openness = (gap: number | null) =>
    gap === null
      ? null
      : opennessOf(openShare(lidScale, Math.min(gap, limit), grin));
  return {
    t,
    leftOpen: openness(left),
    rightOpen: openness(right),
    faceFound: true,
    lidGap: openShare(lidScale, wider, 0),
  };
}

export function* readTrack(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
  track: Track,
): Steps<EyeSample> {
  'worklet';
  const { workspace, wasTooDark } = pipeline;
  const clarity = clarityOf(track.light, track.face.spanPx);
  const margin = wasTooDark ? LIGHT.recoveryMargin : 1;
  const visible = visibilityOf(workspace, frame, track.face, clarity / margin);
  pipeline.wasTooDark = visible.reason === 'too_dark';
  if (!visible.left && !visible.right)
    return unreadable(t, true, visible.reason);
  const gaps = yield* measureLidGaps(workspace, frame, track, visible);
  return sampleOf(pipeline, t, gaps, clarity, track.face.grin);
}

/** Reads the driver's eyes in the next frame of a drive, taken at `t` ms. */
export function* readFrame(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
): Steps<EyeSample> {
  'worklet';
  const track = yield* trackDriver(pipeline, frame, t);
  if (track) return yield* readTrack(pipeline, frame, t, track);

  const { meter } = pipeline.workspace;
  const { driver } = pipeline.seats;
  const level = driver
    ? measureFaceLight(meter, frame, driver.face).level
    : measureHighlights(meter, frame);
  return unreadable(t, false, level < LIGHT.darkLevel ? 'too_dark' : undefined);
}
