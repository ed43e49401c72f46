import { BOW, INPUT, LIDS } from './constants';
import type { Crop } from './crop';
import { expose } from './light';
import type { MeshedFace } from './mesh';
import { resample } from './resample';
import type { Track } from './track';
import type { GreyFrame, Steps } from './types';
import type { Visibility } from './visibility';
import type { Workspace } from './workspace';

/** Each eye's lid gap, or null where that eye cannot be seen. */
export type LidGaps = { left: number | null; right: number | null };

/** Points of an eye's contour in mid lower lid, each with the one above it. */
const LID_PAIRS = [
  [3, 11],
  [4, 12],
  [5, 13],
];

function gapOf(contour: Float32Array, eye: Crop, face: MeshedFace): number {
  'worklet';
  let sum = 0;
  for (const [lower, upper] of LID_PAIRS) {
    sum += Math.hypot(
      (contour[2 * lower] - contour[2 * upper]) * eye.width,
      (contour[2 * lower + 1] - contour[2 * upper + 1]) * eye.height,
    );
  }
  const gapPx = sum / LID_PAIRS.length / INPUT.eyes;
  return gapPx / (LIDS.eyeWidthSpans * face.spanPx) - BOW.falseGap * face.bow;
}

export function* measureLidGaps(
  { tones, eyes }: Workspace,
  frame: GreyFrame,
  { face, light }: Track,
  visible: Visibility,
): Steps<LidGaps> {
  'worklet';
  expose(tones, light.level, 0);
  resample(frame, face.rightEye, tones, eyes[0]);
  resample(frame, face.leftEye, tones, eyes[1]);
  const contours = yield { model: 'eyes', inputs: eyes };
  const right = gapOf(contours[0], face.rightEye, face);
  const left = gapOf(contours[1], face.leftEye, face);
  if (!visible.left) return { left: null, right };
  if (!visible.right) return { left, right: null };

  // The rules go by the wider eye, and so would always pick the larger error.
  const apart = (left - right) / 2;
  const error = Math.sign(apart) * Math.min(Math.abs(apart), LIDS.errorGap);
  return { left: left - error, right: right + error };
}
