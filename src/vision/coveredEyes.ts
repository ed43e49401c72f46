import { VISIBLE } from './constants';
import { pointIn } from './crop';
import { resample } from './resample';
import type { GreyFrame, Point } from './types';
import type { Workspace } from './workspace';

export type EyePair = { leftEye: Point; rightEye: Point; spanPx: number };

// Sizes, and how far below the eyes, in spans.
const SOCKET = { width: 0.38, height: 0.24, drop: 0 };
const CHEEKS = { width: 0.9, height: 0.16, drop: 0.42 };

/**
 * The models invent open eyes behind whatever hides them, so the pixels decide:
 * dark lenses make both sockets dark, a visor makes one blank, and glare white.
 */
export function coveredEyes(
  { meter, patch }: Workspace,
  frame: GreyFrame,
  { leftEye, rightEye, spanPx }: EyePair,
): { left: boolean; right: boolean } {
  'worklet';
  const angle = Math.atan2(leftEye.y - rightEye.y, leftEye.x - rightEye.x);
  const greysAt = (x: number, y: number, part: typeof SOCKET) => {
    const unit = { x, y, width: spanPx, height: spanPx, angle };
    const area = {
      ...pointIn(unit, 0.5, 0.5 + part.drop),
      width: part.width * spanPx,
      height: part.height * spanPx,
      angle,
    };
    resample(frame, area, meter.plain, patch);
    patch.sort();
    const rank = (share: number) => patch[Math.floor(share * patch.length)];
    return { dark: rank(0.03), middle: rank(0.5), bright: rank(0.8) };
  };
  const left = greysAt(leftEye.x, leftEye.y, SOCKET);
  const right = greysAt(rightEye.x, rightEye.y, SOCKET);
  const cheeks = greysAt(
    (leftEye.x + rightEye.x) / 2,
    (leftEye.y + rightEye.y) / 2,
    CHEEKS,
  );

  const darkLenses =
    Math.max(left.bright, right.bright) < VISIBLE.lensShare * cheeks.middle;
  const glareLevel = Math.max(
    VISIBLE.glareLevel,
    VISIBLE.glareTimes * cheeks.middle,
  );
  const isCovered = ({ dark, bright }: typeof left) =>
    darkLenses ||
    bright - dark < VISIBLE.blankShare * bright ||
    bright > glareLevel;
  return { left: isCovered(left), right: isCovered(right) };
}
