import { visibilityOf } from '~/vision/visibility';
import { createWorkspace } from '~/vision/workspace';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { startCamera } from './support/camera';

test.each([
  ['too_small', { size: 0.18 }],
  ['too_dark', { light: 0.02 }],
  ['eyes_hidden', { glasses: 'dark' }],
  ['no_face', { present: false }],
])('from the first frame it says %s', async (cause, look) => {
  expect(await (await startCamera()).show(look, 1)).toBe(cause);
});

test.each([
  ['glare', 255],
  ['a visor', 150],
])('shut eyes behind %s are hidden, not open', async (_, grey) => {
  const { show } = await startCamera();
  await show({});
  const cover = (frame) => {
    for (let row = 245; row < 295; row++)
      frame.pixels.fill(grey, row * frame.width + 160, row * frame.width + 320);
    return frame;
  };
  expect(await show({ lidOpen: 0 }, 2, cover)).toBe('eyes_hidden');
});

test('an eye beyond the edge is unreadable, and the other is still read', async () => {
  const { show, samples } = await startCamera();
  for (const x of [0.7, 0.78, 0.86]) await show({ x });
  expect(await show({ x: 0.92 })).toBe('open');
  expect(samples.at(-1).leftOpen).toBeNull();
});

test('a face that rises out of the picture says so', async () => {
  const { show } = await startCamera();
  for (const y of [0.2, 0.14, 0.08]) await show({ y });
  expect(await show({ y: 0.03 })).toBe('out_of_frame');
});

test.each([0.6, 0.8, 1])(
  'the headrest is never read for a head that has dropped (size %d)',
  async (size) => {
    const { show } = await startCamera();
    await show({ size, lidOpen: 0 }, 1);
    expect(await show({ size, present: false }, 4)).toBe('no_face');
  },
);

test.each([
  [20, { left: true, right: true }],
  [35, { left: false, right: true }],
  [-35, { left: true, right: false }],
  [70, { left: false, right: false, reason: 'turned_away' }],
  [-70, { left: false, right: false, reason: 'turned_away' }],
])('a head turned by %d° shows %j', (yawDegrees, visible) => {
  const pose = {
    leftEye: { x: 42, y: -48 },
    rightEye: { x: -42, y: -48 },
    spanPx: 120,
    yawDegrees,
  };
  expect(visibilityOf(createWorkspace(), drawDriver(), pose, 1000)).toEqual(
    visible,
  );
});
