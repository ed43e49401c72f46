import * as fc from 'fast-check';

import { EYES } from '~/domain/constants';
import {
  createLidScale,
  learnGap,
  opennessOf,
  openShare,
} from '~/vision/lidScale';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { check } from '../support/property';
import { CLOSURE, readClosure, startCamera } from './support/camera';

const NARROW = { lidHeight: 0.28 };

test('narrow eyes read as open within half a second, and still close', async () => {
  const { show } = await startCamera();
  await show(NARROW, 0.5);
  expect(await show(NARROW, 2)).toBe('open');
  expect(await show({ ...NARROW, lidOpen: 0 })).toBe('closed');
});

test('a driver who starts with eyes shut reads as closed for as long as they are', async () => {
  const { show } = await startCamera();
  expect(await show({ lidOpen: 0 }, 15)).toBe('closed');
  expect(await show({})).toBe('open');
});

const gaps = (min, max) => fc.double({ min, max, noNaN: true });

function opennessAfter(history, gap, grin = 0) {
  const scale = createLidScale();
  history.forEach((seen) => learnGap(scale, seen));
  return opennessOf(openShare(scale, gap, grin));
}

test('a gap that is open for narrow eyes, or in a grin, is closed for wide ones', () => {
  const [narrow, wide] = [0.17, 0.33].map((gap) => Array(100).fill(gap));
  expect(opennessAfter(narrow, 0.155)).toBeGreaterThan(EYES.openFrom);
  expect(opennessAfter(wide, 0.155, 1)).toBeGreaterThan(EYES.openFrom);
  expect(opennessAfter(wide, 0.155)).toBeLessThan(EYES.closedBelow);
});

test('lids that sink over an hour read as if they had sunk at once', () =>
  check(
    fc.property(gaps(0.18, 0.45), gaps(0.05, 0.17), (usual, sunk) => {
      const awake = Array(100).fill(usual);
      const hour = Array.from(
        { length: 36_000 },
        (_, frame) => usual + ((sunk - usual) * frame) / 36_000,
      );
      expect(opennessAfter([...awake, ...hour], sunk)).toBe(
        opennessAfter(awake, sunk),
      );
    }),
    20,
  ));

test('whatever was seen before, lids that touch are closed and ordinary ones open', () =>
  check(
    fc.property(
      fc.array(gaps(0, 0.6), { maxLength: 300, size: 'max' }),
      gaps(0, 1),
      (history, grin) => {
        expect(opennessAfter(history, 0.11, grin)).toBeLessThan(
          EYES.closedBelow,
        );
        expect(opennessAfter(history, 0.19, grin)).toBeGreaterThan(
          EYES.openFrom,
        );
      },
    ),
  ));

test('a laughing squint is open', async () => {
  const { show } = await startCamera();
  await show({}, 10);
  expect(await show({ laugh: 1, lidOpen: 0.26 }, 3)).toBe('open');
});

test.each([
  ['a yawn', { yawn: 1 }],
  ['a grin', { laugh: 1 }],
  ['glasses', { glasses: 'clear' }],
])('eyes that shut with %s are closed', async (_, look) => {
  expect(await readClosure(look)).toEqual(CLOSURE);
});

test('on a bowed head a slit is closed, and eyes that look up at the road are open', async () => {
  // The drawing is flat, so the mesh is given the depth of a bow.
  const { show } = await startCamera((mesh) => {
    for (let y = 1; y < mesh.length; y += 3) mesh[y + 1] += 0.7 * mesh[y];
  });
  expect(await show({}, 1)).toBe('open');
  expect(await show({ lidOpen: 0.33 }, 2)).toBe('closed');
});

test('a head that nods off to the side stays closed all the way', async () => {
  const { show } = await startCamera();
  await show({});
  for (let step = 0; step <= 12; step++) {
    const nodding = { lidOpen: 0, tilt: 4 * step, y: 0.44 + 0.02 * step };
    expect(await show(nodding, 0.1)).toBe('closed');
  }
});

test.each([false, true])(
  "a wink names the driver's own eye (mirrored: %s)",
  async (mirrored) => {
    const [open, shut] = [1, 0].map((lidOpen) => drawDriver({ lidOpen }));
    const pixels = open.pixels.map((grey, at) =>
      at % open.width < open.width / 2 ? shut.pixels[at] : grey,
    );
    const { leftOpen, rightOpen } = await (
      await startCamera()
    ).read({ ...open, pixels, mirrored });
    const [winking, other] = mirrored
      ? [leftOpen, rightOpen]
      : [rightOpen, leftOpen];
    expect(winking).toBeLessThan(EYES.closedBelow);
    expect(other).toBeGreaterThan(EYES.openFrom);
  },
);
