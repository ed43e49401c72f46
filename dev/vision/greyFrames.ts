import type { GreyFrame } from '~/vision/types';

const LONG_SIDE = 640;

/**
 * Turns a video or a canvas into frames like a phone camera's Y plane. Each
 * frame's pixels are overwritten by the next.
 */
export function createFrameGrabber(): (
  source: CanvasImageSource,
  width: number,
  height: number,
) => GreyFrame {
  const canvas = new OffscreenCanvas(0, 0);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has no 2D canvas.');
  let pixels = new Uint8Array(0);

  return (source, sourceWidth, sourceHeight) => {
    const scale = Math.min(1, LONG_SIDE / Math.max(sourceWidth, sourceHeight));
    const width = Math.round(sourceWidth * scale);
    const height = Math.round(sourceHeight * scale);
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height });
      pixels = new Uint8Array(width * height);
    }
    context.drawImage(source, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    const grey = pixels;
    // BT.601 luma, in 256ths.
    for (let i = 0, at = 0; i < grey.length; i++, at += 4) {
      grey[i] = (77 * data[at] + 150 * data[at + 1] + 29 * data[at + 2]) >> 8;
    }
    return {
      pixels,
      width,
      height,
      stride: width,
      rotation: 0,
      mirrored: false,
    };
  };
}
