import * as fc from 'fast-check';

import { greyFrameOf } from '~/services/platform/camera/greyFrame';
import { pointIn } from '~/vision/crop';
import { resample } from '~/vision/resample';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { cameraFrame } from '../native/support/frames';
import { check } from '../support/property';
import { CLOSURE, readClosure, startCamera } from './support/camera';
import { blur, shake } from './support/hardships';

const MOUNTS = ['up', 'left', 'down', 'right'].flatMap((orientation) =>
  [false, true].map((mirrorImage) => ({ orientation, mirrorImage })),
);
const stored = (picture, mount) => greyFrameOf(cameraFrame(picture, mount));

test.each(MOUNTS)(
  'a padded frame stored as %j reads as the upright one',
  async (mount) => {
    const [upright, mounted] = [await startCamera(), await startCamera()];
    for (const lidOpen of [1, 0.3, 0]) {
      const picture = drawDriver({ lidOpen, x: 0.42, tilt: 7 });
      const expected = await upright.read(picture);
      const { leftOpen, rightOpen } = await mounted.read(
        stored(picture, mount),
      );
      expect(leftOpen).toBeCloseTo(expected.leftOpen);
      expect(rightOpen).toBeCloseTo(expected.rightOpen);
    }
  },
);

test.each([
  ['a phone tilted by 30°', { tilt: 30 }],
  ['a phone tilted by −45°', { tilt: -45 }],
  ['a phone on its side that says it is upright', { tilt: 90 }],
  ['a landscape picture', { width: 640, height: 480 }],
  ['a small face', { size: 0.3 }],
  ['a face that fills the picture', { size: 2.4 }],
])('a closure is read from %s', async (_, look) => {
  expect(await readClosure(look)).toEqual(CLOSURE);
});

test.each([
  ['shake', shake()],
  ['blur', blur()],
])('a closure is read through %s', async (_, alter) => {
  expect(await readClosure({}, alter)).toEqual(CLOSURE);
});

test('a phone that is turned upside down mid-drive reads a closure once it says so', async () => {
  const { show } = await startCamera();
  for (let tilt = 0; tilt <= 180; tilt += 15) await show({ tilt, y: 0.5 }, 0.1);
  await show({ y: 0.5 }, 1);
  expect(await show({ y: 0.5, lidOpen: 0 }, 1)).toBe('closed');
});

test('any crop takes the nearest pixels, is black beyond the edge and reads no padding', () => {
  const [width, height, side] = [15, 12, 8];
  const pixels = Uint8Array.from({ length: width * height }, (_, at) => 1 + at);
  const tones = Float32Array.from({ length: 256 }, (_, grey) => grey);
  const real = (min, max) =>
    fc.integer({ min: min * 97, max: max * 97 }).map((count) => count / 97);
  const crops = fc.record({
    x: real(-20, 20),
    y: real(-20, 20),
    width: real(1, 40),
    height: real(1, 40),
    angle: real(-4, 4),
  });
  const isOnABorder = (position) =>
    Math.abs(position - Math.round(position)) < 0.01;

  check(
    fc.property(crops, fc.constantFrom(...MOUNTS), (crop, mount) => {
      const out = new Float32Array(side * side);
      resample(
        stored({ pixels, width, height, stride: width }, mount),
        crop,
        tones,
        out,
      );
      const expected = out.map((found, at) => {
        const point = pointIn(
          crop,
          ((at % side) + 0.5) / side,
          (Math.floor(at / side) + 0.5) / side,
        );
        const [x, y] = [point.x + width / 2, point.y + height / 2];
        if (isOnABorder(x) || isOnABorder(y)) return found;
        const inside = x > 0 && x < width && y > 0 && y < height;
        return inside ? pixels[Math.floor(y) * width + Math.floor(x)] : 0;
      });
      expect(out).toEqual(expected);
    }),
    500,
  );
});
