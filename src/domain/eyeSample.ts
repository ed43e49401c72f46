/** Why a frame gave no readable eye, when the picture shows the cause. */
export type UnreadableReason =
  'too_dark' | 'too_small' | 'turned_away' | 'out_of_frame';

/** One reading of the driver's eyes. Left and right are the driver's own. */
export type EyeSample = {
  /** When the frame was taken, in monotonic milliseconds. */
  t: number;
  /** From 0 (shut) to 1 (open), or null when the eye is unreadable. */
  leftOpen: number | null;
  rightOpen: number | null;
  faceFound: boolean;
  reason?: UnreadableReason;
  /**
   * The wider lid gap, from 0 (shut) to about 1 (this driver's usual), where it
   * was measured. Openness is a steep curve of it that hides the start and end
   * of a blink, so blinks are timed on this.
   */
  lidGap?: number;
};
