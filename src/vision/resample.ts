import { pointIn, storedPoint, type Crop } from './crop';
import type { GreyFrame } from './types';

// The pipeline's one hot loop. Hermes has no JIT, so it steps in 16.16 fixed
// point, calls nothing and checks no bounds. The models do the smoothing.
const ONE = 1 << 16;

/** How many steps bring a position to between 0 and `max`. */
function stepsToEnter(start: number, step: number, max: number): number {
  'worklet';
  if (start >= 0 && start <= max) return 0;
  const steps = ((start < 0 ? 0 : max) - start) / step;
  return steps > 0 ? Math.ceil(steps) : Infinity;
}

/**
 * Fills the square `out` with the nearest pixels of a crop, each looked up in
 * `tones`. Beyond the frame's edge it is black.
 */
export function resample(
  frame: GreyFrame,
  crop: Crop,
  tones: Float32Array,
  out: Float32Array,
): void {
  'worklet';
  const { pixels, stride } = frame;
  const size = Math.sqrt(out.length) | 0;
  const half = 0.5 / size;
  const first = storedPoint(frame, pointIn(crop, half, half));
  const next = storedPoint(frame, pointIn(crop, 3 * half, half));
  const below = storedPoint(frame, pointIn(crop, half, 3 * half));
  const stepX = ((next.x - first.x) * ONE) | 0;
  const stepY = ((next.y - first.y) * ONE) | 0;
  const maxX = frame.width * ONE - 1;
  const maxY = frame.height * ONE - 1;

  out.fill(tones[0]);
  for (let row = 0; row < size; row++) {
    let x = ((first.x + row * (below.x - first.x)) * ONE) | 0;
    let y = ((first.y + row * (below.y - first.y)) * ONE) | 0;
    const before = Math.max(
      stepsToEnter(x, stepX, maxX),
      stepsToEnter(y, stepY, maxY),
    );
    const after = Math.max(
      stepsToEnter(x + (size - 1) * stepX, -stepX, maxX),
      stepsToEnter(y + (size - 1) * stepY, -stepY, maxY),
    );
    if (before + after >= size) continue;

    x = (x + before * stepX) | 0;
    y = (y + before * stepY) | 0;
    const end = ((row + 1) * size - after) | 0;
    for (let at = (row * size + before) | 0; at < end; at++) {
      out[at] = tones[pixels[(y >> 16) * stride + (x >> 16)]];
      x += stepX;
      y += stepY;
    }
  }
}
