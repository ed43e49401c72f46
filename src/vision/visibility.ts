import type { UnreadableReason } from '~/domain/eyeSample';

import { LIGHT, VISIBLE } from './constants';
import { coveredEyes, type EyePair } from './coveredEyes';
import { wholeScene } from './crop';
import type { GreyFrame, Point } from './types';
import type { Workspace } from './workspace';

/** What both the mesh and the platform's detector know about a face. */
export type FacePose = EyePair & { yawDegrees: number };

/** Which eyes can be read, and if neither can, the cause where one is known. */
export type Visibility = {
  left: boolean;
  right: boolean;
  reason?: UnreadableReason;
};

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
  const covered = coveredEyes(workspace, frame, face);
  return { left: left && !covered.left, right: right && !covered.right };
}
