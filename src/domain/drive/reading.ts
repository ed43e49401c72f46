import { EYES } from '../constants';
import type { EyeSample, UnreadableReason } from '../eyeSample';

export type Lids = 'open' | 'half_open' | 'closed';

export type UnseenCause =
  UnreadableReason | 'no_face' | 'eyes_hidden' | 'camera_paused';

/** A sample as the rules see it. Each openness is null when unreadable. */
export type Reading = {
  left: number | null;
  right: number | null;
  /** The more open eye, so that a wink is no closure. */
  openness: number | null;
  /** Applies only when `openness` is null. */
  cause: UnseenCause;
};

export const NO_PICTURE: Reading = {
  left: null,
  right: null,
  openness: null,
  cause: 'camera_paused',
};

export function readSample(sample: EyeSample): Reading {
  const readable = (value: number | null) =>
    sample.faceFound && value !== null && value >= 0 && value <= 1
      ? value
      : null;
  const left = readable(sample.leftOpen);
  const right = readable(sample.rightOpen);
  return {
    left,
    right,
    openness:
      left === null || right === null ? (left ?? right) : Math.max(left, right),
    cause: sample.reason ?? (sample.faceFound ? 'eyes_hidden' : 'no_face'),
  };
}

export function lidsOf(openness: number): Lids {
  if (openness < EYES.closedBelow) return 'closed';
  return openness < EYES.openFrom ? 'half_open' : 'open';
}
