import { SEARCH, SEATS } from './constants';
import { isSameFace, squareAround, type Crop } from './crop';
import { findFaces, OTHER_VIEWS, PLAIN_VIEW } from './findFaces';
import type { MeshedFace } from './mesh';
import {
  createSeats,
  followDriver,
  possibleDrivers,
  seatDriver,
  type Seats,
} from './seats';
import { follow, trackIn, type Track } from './track';
import type { GreyFrame, Steps } from './types';
import { createWorkspace, type Workspace } from './workspace';

/** Keeps a track on the driver, and on nobody and nothing else. */
export type Tracker = {
  workspace: Workspace;
  seats: Seats;
  track: Track | null;
  /** Set only on success, so that a broken model fails in every frame. */
  detectedAt: number;
  /** Failed searches since the driver was last found. */
  misses: number;
};

export function createTracker(): Tracker {
  'worklet';
  return {
    workspace: createWorkspace(),
    seats: createSeats(),
    track: null,
    detectedAt: -Infinity,
    misses: 0,
  };
}

/** A meshed face on a detector's scale, whose own sizes can be a third out. */
function asDetected({ crop, spanPx }: MeshedFace): Crop {
  'worklet';
  return squareAround(crop, (SEATS.faceSpans * spanPx) / crop.width);
}

function isDriver(seats: Seats, face: MeshedFace, t: number): boolean {
  'worklet';
  const expected = seats.driver && isSameFace(face.crop, seats.driver.face);
  // Both models can half believe in a fold of clothing.
  if (!face.isSure && !expected) return false;
  return possibleDrivers(seats, [asDetected(face)], t).length > 0;
}

/** Tracks the likeliest driver among detected faces that the mesh confirms. */
function* choose(
  tracker: Tracker,
  frame: GreyFrame,
  t: number,
  faces: Crop[],
): Steps<void> {
  'worklet';
  const { workspace, seats, track: current } = tracker;
  for (const face of possibleDrivers(seats, faces, t)) {
    const track =
      current && isSameFace(face, current.face.crop)
        ? current
        : yield* trackIn(workspace, frame, t, face, 'rough');
    if (!track || !isDriver(seats, track.face, t)) continue;
    seatDriver(seats, asDetected(track.face), faces, t);
    tracker.track = track;
    tracker.misses = 0;
    return;
  }
}

/** Looks for other people, and drops a doubtful face that the detector cannot see. */
function* survey(
  tracker: Tracker,
  frame: GreyFrame,
  t: number,
  face: MeshedFace,
): Steps<void> {
  'worklet';
  const faces = yield* findFaces(tracker.workspace, frame, PLAIN_VIEW);
  tracker.detectedAt = t;
  if (faces.some((found) => isSameFace(found, face.crop)))
    yield* choose(tracker, frame, t, faces);
  else if (!face.isSure) tracker.track = null;
}

function surveyGapMs(face: MeshedFace, before: MeshedFace): number {
  'worklet';
  if (face.isSure) return SEARCH.surveyEveryMs;
  return before.isSure ? 0 : SEARCH.vouchEveryMs;
}

function* search(tracker: Tracker, frame: GreyFrame, t: number): Steps<void> {
  'worklet';
  const { workspace, seats, detectedAt, misses } = tracker;
  const justLost = seats.driver && t - seats.driver.seenAt < SEARCH.eagerMs;
  if (!justLost && t - detectedAt < SEARCH.everyMs) return;

  // The first frame gets every view. Later ones take turns with the plain one.
  const turn =
    misses % 2 ? OTHER_VIEWS[(misses >> 1) % OTHER_VIEWS.length] : PLAIN_VIEW;
  const views =
    detectedAt === -Infinity ? [PLAIN_VIEW, ...OTHER_VIEWS] : [turn];
  tracker.misses++;
  for (const view of views) {
    yield* choose(tracker, frame, t, yield* findFaces(workspace, frame, view));
    if (tracker.track) break;
  }
  tracker.detectedAt = t;
}

/** The driver's face in this frame, followed from the last one or found anew. */
export function* trackDriver(
  tracker: Tracker,
  frame: GreyFrame,
  t: number,
): Steps<Track | null> {
  'worklet';
  const { workspace, seats, track: before } = tracker;
  const track = before && (yield* follow(workspace, frame, t, before));
  tracker.track = track;
  if (!track) yield* search(tracker, frame, t);
  else if (t - tracker.detectedAt >= surveyGapMs(track.face, before.face))
    yield* survey(tracker, frame, t, track.face);
  if (tracker.track) followDriver(seats, tracker.track.face.crop, t);
  return tracker.track;
}

/** The mesh of a face that the platform's detector has chosen. */
export function* trackDetected(
  tracker: Tracker,
  frame: GreyFrame,
  t: number,
  face: Crop,
): Steps<Track | null> {
  'worklet';
  const { workspace, track } = tracker;
  tracker.track =
    track && isSameFace(face, track.face.crop)
      ? yield* follow(workspace, frame, t, track)
      : yield* trackIn(workspace, frame, t, face, 'rough');
  return tracker.track;
}
