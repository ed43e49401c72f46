import { drawDriver } from '../../../dev/drawnDriver/drawDriver';

const [WIDTH, HEIGHT, FPS] = [640, 480, 10];

/** The drawn driver as a Y4M video, which Chromium can play as its webcam. */
export function drawnClip(shots: [lidOpen: number, seconds: number][]): Buffer {
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const frames = shots.flatMap(([lidOpen, seconds]) => {
    const { pixels } = drawDriver({ lidOpen, width: WIDTH, height: HEIGHT });
    const frame = Buffer.concat([Buffer.from('FRAME\n'), pixels, noColour]);
    return Array(seconds * FPS).fill(frame);
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FPS}:1 Ip A1:1 C420jpeg\n`;
  return Buffer.concat([Buffer.from(header), ...frames]);
}
