import type { EyeSample } from '~/domain/eyeSample';

import { LIGHT, MARGIN, PLATFORM_DETECTOR } from './constants';
import { distance, wholeScene, type Crop } from './crop';
import { clarityOf, measureFaceLight } from './light';
import { readFrame, readTrack, unreadable, type Pipeline } from './pipeline';
import { possibleDrivers, seatDriver } from './seats';
import { trackDetected } from './tracker';
import type { DetectedFace, GreyFrame, Point, Steps } from './types';
import { visibilityOf } from './visibility';

/** The eyes' outer corners lie this much further apart than their centres. */
const SPAN_OVER_PUPILS = 1.43;

/** A detected face in the scene's coordinates, as a crop for the mesh. */
type SceneFace = Crop & DetectedFace;

function inScene(frame: GreyFrame, face: DetectedFace): SceneFace {
  'worklet';
  const { width, height } = wholeScene(frame);
  const place = ({ x, y }: Point) => ({
    x: (frame.mirrored ? -1 : 1) * (x - width / 2),
    y: y - height / 2,
  });
  const { box } = face;
  const leftEye = face.leftEye && place(face.leftEye);
  const rightEye = face.rightEye && place(face.rightEye);
  const side = MARGIN.face * box.width;
  return {
    ...face,
    ...place({ x: box.x + box.width / 2, y: box.y + box.height / 2 }),
    width: side,
    height: side,
    angle:
      leftEye && rightEye
        ? Math.atan2(leftEye.y - rightEye.y, leftEye.x - rightEye.x)
        : 0,
    leftEye,
    rightEye,
  };
}

/** Whether the detector has read both eyes of a face that it is made for. */
function isWithinItsLimits(
  { workspace }: Pipeline,
  frame: GreyFrame,
  face: SceneFace,
): boolean {
  'worklet';
  const { leftEye, rightEye, yawDegrees } = face;
  if (!leftEye || !rightEye) return false;
  if (face.leftOpen === null || face.rightOpen === null) return false;
  if (Math.abs(yawDegrees) > PLATFORM_DETECTOR.maxYawDegrees) return false;
  if (face.box.width < PLATFORM_DETECTOR.minFacePx) return false;

  const spanPx = SPAN_OVER_PUPILS * distance(leftEye, rightEye);
  const clarity = clarityOf(
    measureFaceLight(workspace.meter, frame, face),
    spanPx,
  );
  const pose = { leftEye, rightEye, spanPx, yawDegrees };
  const { left, right } = visibilityOf(workspace, frame, pose, clarity);
  return left && right && clarity >= LIGHT.steadyClarity;
}

/**
 * Reads a frame in which the platform's detector has found `faces`. Its
 * probabilities are the sample, and the app's own models read what it cannot.
 */
export function* readDetectedFaces(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
  faces: DetectedFace[],
): Steps<EyeSample> {
  'worklet';
  const seen = faces.map((face) => inScene(frame, face));
  const [driver] = possibleDrivers(pipeline.seats, seen, t);
  if (!driver) return yield* readFrame(pipeline, frame, t);

  seatDriver(pipeline.seats, driver, seen, t);
  if (isWithinItsLimits(pipeline, frame, driver)) {
    pipeline.track = null;
    const { leftOpen, rightOpen } = driver;
    return { t, leftOpen, rightOpen, faceFound: true };
  }
  const track = yield* trackDetected(pipeline, frame, t, driver);
  return track
    ? yield* readTrack(pipeline, frame, t, track)
    : unreadable(t, true);
}
