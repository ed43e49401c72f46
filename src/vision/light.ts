import { LIGHT, TRACK } from './constants';
import { squareAround, wholeScene, type Crop } from './crop';
import { resample } from './resample';
import type { GreyFrame } from './types';

const GRID = 20;
const LEVELS = 256;
/** The mean size of a − 2b + c, when each has a noise of 1. */
const CURVATURE_OF_NOISE = 1.954;

/** In grey levels. `contrast` is the spread that is not noise. */
export type Light = { level: number; contrast: number; noise: number };

export type Meter = {
  /** Tones that leave grey levels as they are. */
  plain: Float32Array;
  /** A thumbnail of what was last metered, and two more a pixel to each side. */
  thumbnail: Float32Array;
  sides: [Float32Array, Float32Array];
};

export function createMeter(): Meter {
  'worklet';
  const thumbnail = new Float32Array(GRID * GRID);
  return {
    plain: new Float32Array(LEVELS).map((_, level) => level),
    thumbnail,
    sides: [thumbnail.slice(), thumbnail.slice()],
  };
}

function measureLight(
  { plain, thumbnail, sides: [left, right] }: Meter,
  frame: GreyFrame,
  crop: Crop,
): Light {
  'worklet';
  resample(frame, crop, plain, thumbnail);
  resample(frame, { ...crop, x: crop.x - 1 }, plain, left);
  resample(frame, { ...crop, x: crop.x + 1 }, plain, right);

  const count = thumbnail.length;
  let sum = 0;
  let squares = 0;
  let curvature = 0;
  for (let at = 0; at < count; at++) {
    const grey = thumbnail[at];
    sum += grey;
    squares += grey * grey;
    curvature += Math.abs(left[at] - 2 * grey + right[at]);
  }
  const level = sum / count;
  const noise = curvature / count / CURVATURE_OF_NOISE;
  const variance = squares / count - level * level;
  return {
    level,
    contrast: Math.sqrt(Math.max(0, variance - noise * noise)),
    noise,
  };
}

export function measureFaceLight(
  meter: Meter,
  frame: GreyFrame,
  face: Crop,
): Light {
  'worklet';
  return measureLight(meter, frame, squareAround(face, LIGHT.meteredShare));
}

/** The level of the scene's brighter parts. In a dark cab the face is one. */
export function measureHighlights(meter: Meter, frame: GreyFrame): number {
  'worklet';
  const { level, contrast } = measureLight(meter, frame, wholeScene(frame));
  return level + 2 * contrast;
}

/** How well lids can be told from noise. More pixels average more of it away. */
export function clarityOf(light: Light, spanPx: number): number {
  'worklet';
  return (spanPx * light.contrast) / Math.max(light.noise, LIGHT.minNoise);
}

/** Fills `tones` so that they brighten `level` and run from `black` to 1. */
export function expose(
  tones: Float32Array,
  level: number,
  black: number,
): void {
  'worklet';
  const gain = Math.max(1, LIGHT.targetLevel / Math.max(1, level));
  const step = ((1 - black) * gain) / (LEVELS - 1);
  for (let grey = 0; grey < LEVELS; grey++)
    tones[grey] = Math.min(1, black + grey * step);
}

/** Whether two thumbnails differ by little more than their noise. */
export function looksTheSame(
  now: Float32Array,
  before: Float32Array,
  { contrast, noise }: Light,
): boolean {
  'worklet';
  let squares = 0;
  for (let at = 0; at < now.length; at++) {
    const change = now[at] - before[at];
    squares += change * change;
  }
  const allowed = TRACK.stillShare * contrast;
  return squares / now.length < allowed * allowed + 2 * noise * noise;
}
