import { BOW, GRIN, INPUT, MARGIN, TRACK } from './constants';
import { distance, pointIn, squareAround, type Crop } from './crop';
import {
  LEFT_EYE,
  MIDLINE,
  MOUTH,
  RIGHT_EYE,
  WHOLE_FACE,
  type Outline,
} from './landmarks';
import { expose, measureFaceLight } from './light';
import { resample } from './resample';
import type { GreyFrame, Steps } from './types';
import type { Workspace } from './workspace';

export type MeshedFace = {
  /** Where to look for it next. */
  crop: Crop;
  leftEye: Crop;
  rightEye: Crop;
  /** In three dimensions, so that a turn of the head does not shorten it. */
  spanPx: number;
  /** Positive when the left eye is the further one. */
  yawDegrees: number;
  /** From 0 for a level head to 1 for a chin on the chest. */
  bow: number;
  /** From 0 for no smile to 1 for a full grin. A yawn leaves the mouth narrow. */
  grin: number;
  /** The mesh half believes in a headrest, as it does in a turned head. */
  isSure: boolean;
};

/** The scene's crop around some landmarks of a mesh that was read from `area`. */
function cropAround(
  mesh: Float32Array,
  area: Crop,
  { points, from, to }: Outline,
  margin: number,
): Crop {
  'worklet';
  const angle = Math.atan2(
    mesh[3 * to + 1] - mesh[3 * from + 1],
    mesh[3 * to] - mesh[3 * from],
  );
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const x = mesh[3 * point] / INPUT.trunk;
    const y = mesh[3 * point + 1] / INPUT.trunk;
    const across = x * cos + y * sin;
    const down = y * cos - x * sin;
    left = Math.min(left, across);
    right = Math.max(right, across);
    top = Math.min(top, down);
    bottom = Math.max(bottom, down);
  }
  const u = (left + right) / 2;
  const v = (top + bottom) / 2;
  return {
    ...pointIn(area, u * cos - v * sin, u * sin + v * cos),
    width: margin * (right - left) * area.width,
    height: margin * (bottom - top) * area.height,
    angle: area.angle + angle,
  };
}

function progress(
  value: number,
  range: { from: number; full: number },
): number {
  'worklet';
  const share = (value - range.from) / (range.full - range.from);
  return Math.min(1, Math.max(0, share));
}

function faceOf(mesh: Float32Array, area: Crop, logit: number): MeshedFace {
  'worklet';
  const offset = (from: number, to: number, axis: number) =>
    mesh[3 * to + axis] - mesh[3 * from + axis];
  const length = (from: number, to: number) =>
    Math.hypot(offset(from, to, 0), offset(from, to, 1), offset(from, to, 2));
  const slant = (from: number, to: number) =>
    (Math.asin(offset(from, to, 2) / length(from, to)) * 180) / Math.PI;
  const { from, to } = WHOLE_FACE;
  const span = length(from, to);
  return {
    crop: squareAround(cropAround(mesh, area, WHOLE_FACE, MARGIN.face), 1),
    leftEye: cropAround(mesh, area, LEFT_EYE, MARGIN.eye),
    rightEye: cropAround(mesh, area, RIGHT_EYE, MARGIN.eye),
    spanPx: (span * area.width) / INPUT.trunk,
    yawDegrees: slant(from, to),
    bow: progress(slant(MIDLINE.forehead, MIDLINE.chin), BOW.degrees),
    grin: progress(
      length(MOUTH.rightCorner, MOUTH.leftCorner) / span,
      GRIN.mouthSpans,
    ),
    isSure: logit >= TRACK.sureLogit,
  };
}

function* meshOnce(
  { meter, tones, face }: Workspace,
  frame: GreyFrame,
  area: Crop,
): Steps<MeshedFace | null> {
  'worklet';
  expose(tones, measureFaceLight(meter, frame, area).level, 0);
  resample(frame, area, tones, face);
  const [mesh, [logit]] = yield { model: 'trunk', inputs: [face] };
  return logit > 0 ? faceOf(mesh, area, logit) : null;
}

/**
 * The face in `area`, or null if none is there. The mesh is exact only in a
 * well-centred crop, which a detector's `rough` one never is.
 */
export function* meshFace(
  workspace: Workspace,
  frame: GreyFrame,
  area: Crop,
  fit: 'rough' | 'tracked',
): Steps<MeshedFace | null> {
  'worklet';
  const first = yield* meshOnce(workspace, frame, area);
  if (!first) return null;
  const centred =
    fit === 'tracked' &&
    distance(first.crop, area) < TRACK.offCentreShare * area.width;
  const face = centred ? first : yield* meshOnce(workspace, frame, first.crop);
  if (!face || Math.abs(face.crop.angle) > TRACK.maxLeanRadians) return null;
  return face.crop.width >= TRACK.minShrink * area.width ? face : null;
}
