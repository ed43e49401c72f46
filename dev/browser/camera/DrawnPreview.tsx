import type { CSSProperties } from 'react';

import type { GreyFrame } from '~/vision/types';
import { drawDriver } from '../../drawnDriver/drawDriver';
import { restedLids } from './blinking';
import { cameraControls, DARKNESS } from './controls';
import { eyesAreShut } from './dozing';

const LID_STEPS = 10;
const drawings = new Map<string, GreyFrame>();

/** Drawing costs more than the models do, so each look is drawn once. */
function drawingAt(t: number, landscape: boolean): GreyFrame {
  const { fault } = cameraControls.getState();
  const look = {
    lidOpen: eyesAreShut()
      ? 0
      : Math.round(restedLids(t) * LID_STEPS) / LID_STEPS,
    light: fault === 'dark' ? DARKNESS : 1,
    present: fault !== 'face_gone',
    size: 0.8,
    ...(landscape && {
      width: 640,
      height: 480,
      x: 0.36,
      y: 0.5,
    }),
  };
  const key = JSON.stringify(look);
  const frame = drawings.get(key) ?? drawDriver(look);
  drawings.set(key, frame);
  return frame;
}

function paint(
  canvas: HTMLCanvasElement,
  { pixels, width, height }: GreyFrame,
): void {
  const image = new ImageData(width, height);
  const rgba = new Uint32Array(image.data.buffer);
  for (let at = 0; at < rgba.length; at++)
    rgba[at] = 0xff000000 | (pixels[at] * 0x010101);
  Object.assign(canvas, { width, height })
    .getContext('2d')
    ?.putImageData(image, 0, 0);
}

function film(canvas: HTMLCanvasElement): () => void {
  let painted: GreyFrame | null = null;
  cameraControls.setState({
    capture(t) {
      const frame = drawingAt(t, canvas.clientWidth > canvas.clientHeight);
      if (frame !== painted) paint(canvas, frame);
      painted = frame;
      return frame;
    },
  });
  return () => cameraControls.setState({ capture: null });
}

export function DrawnPreview({ style }: { style: CSSProperties }) {
  return <canvas ref={film} style={style} aria-hidden />;
}
