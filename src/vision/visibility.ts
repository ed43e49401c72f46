import type { UnreadableReason } from '~/domain/eyeSample';

import { LIGHT, VISIBLE } from './constants';
import { pointIn, wholeScene, type Crop } from './crop';
import { resample } from './resample';
import type { GreyFrame, Point } from './types';
import type { Workspace } from './workspace';

/** What both the mesh and the platform's detector know about a face. */
export type FacePose = {
  leftEye: Point;
  rightEye: Point;
  spanPx: number;
  yawDegrees: number;
};

/** Which eyes can be read, and if neither can, the cause where one is known. */
export type Visibility = {
  left: boolean;
  right: boolean;
  reason?: UnreadableReason;
};

// In spans. A socket's brighter part is skin, unless a lens darkens it.
const SOCKET = { width: 0.38, height: 0.24, drop: 0, rank: 0.8 };
const CHEEKS = { width: 0.9, height: 0.16, drop: 0.42, rank: 0.5 };

/** The models invent open eyes behind sunglasses, so their word is no use here. */
function wearsDarkLenses(
  { meter, patch }: Workspace,
  frame: GreyFrame,
  { leftEye, rightEye, spanPx }: FacePose,
): boolean {
  'worklet';
  const angle = Math.atan2(leftEye.y - rightEye.y, leftEye.x - rightEye.x);
  const brightness = (x: number, y: number, part: typeof SOCKET) => {
    const unit: Crop = { x, y, width: spanPx, height: spanPx, angle };
    const area = {
      ...pointIn(unit, 0.5, 0.5 + part.drop),
      width: part.width * spanPx,
      height: part.height * spanPx,
      angle,
    };
    resample(frame, area, meter.plain, patch);
    return patch.sort()[Math.floor(part.rank * patch.length)];
  };
  const sockets = Math.max(
    brightness(leftEye.x, leftEye.y, SOCKET),
    brightness(rightEye.x, rightEye.y, SOCKET),
  );
  const cheeks = brightness(
    (leftEye.x + rightEye.x) / 2,
    (leftEye.y + rightEye.y) / 2,
    CHEEKS,
  );
  return sockets < VISIBLE.lensShare * cheeks;
}

export function visibilityOf(
  workspace: Workspace,
  frame: GreyFrame,
  face: FacePose,
  clarity: number,
): Visibility {
  'worklet';
  const neither = (reason?: UnreadableReason) => ({
    left: false,
    right: false,
    reason,
  });
  const { spanPx, yawDegrees } = face;
  if (spanPx < VISIBLE.minSpanPx) return neither('too_small');
  if (clarity < LIGHT.readableClarity) return neither('too_dark');
  if (Math.abs(yawDegrees) > VISIBLE.turnedAwayDegrees)
    return neither('turned_away');

  const { width, height } = wholeScene(frame);
  const edge = VISIBLE.edgeSpans * spanPx;
  const inFrame = ({ x, y }: Point) =>
    Math.abs(x) + edge < width / 2 && Math.abs(y) + edge < height / 2;
  const left = inFrame(face.leftEye) && yawDegrees < VISIBLE.farEyeDegrees;
  const right = inFrame(face.rightEye) && -yawDegrees < VISIBLE.farEyeDegrees;
  if (!left && !right) return neither('out_of_frame');
  return wearsDarkLenses(workspace, frame, face) ? neither() : { left, right };
}
