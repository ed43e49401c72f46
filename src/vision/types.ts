/** A camera's Y plane, as it lies in memory. */
export type GreyFrame = {
  pixels: Uint8Array;
  width: number;
  height: number;
  /** Bytes a row, padding included. */
  stride: number;
  /** Degrees clockwise that turn the stored picture upright. */
  rotation: 0 | 90 | 180 | 270;
  /** Whether the upright picture is a mirror image. */
  mirrored: boolean;
};

export type ModelName = 'detector' | 'trunk' | 'eyes';

export type Inference = {
  model: ModelName;
  inputs: Float32Array<ArrayBuffer>[];
};

/**
 * Work that yields each inference it needs and is resumed with the outputs, in
 * the model's order. One pipeline thus serves a synchronous runtime (the phone)
 * and an asynchronous one (LiteRT.js). Outputs stay valid only until the same
 * model runs again.
 */
export type Steps<Result> = Generator<Inference, Result, Float32Array[]>;

export type Point = { x: number; y: number };

/**
 * A face from the platform's own detector, in pixels of the upright picture.
 * Left and right are the person's own.
 */
export type DetectedFace = {
  box: { x: number; y: number; width: number; height: number };
  leftEye: Point | null;
  rightEye: Point | null;
  leftOpen: number | null;
  rightOpen: number | null;
  yawDegrees: number;
};
