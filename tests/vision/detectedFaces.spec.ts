import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { startCamera, stateOf } from './support/camera';

/** The platform detector's report of the drawn driver, with eyes wide open. */
const detected = (changes = {}) => ({
  box: { x: 135, y: 180, width: 210, height: 220 },
  leftEye: { x: 282, y: 272 },
  rightEye: { x: 198, y: 272 },
  leftOpen: 0.91,
  rightOpen: 0.87,
  yawDegrees: 0,
  ...changes,
});
const PASSENGER = detected({
  box: { x: 345, y: 165, width: 130, height: 135 },
  leftEye: { x: 434, y: 224 },
  rightEye: { x: 382, y: 224 },
});

test("within its limits, the detector's probabilities are the sample, and no model runs", async () => {
  const { read, inferences } = await startCamera();
  expect(await read(drawDriver(), [detected()])).toEqual({
    t: 0,
    leftOpen: 0.91,
    rightOpen: 0.87,
    faceFound: true,
  });
  expect(inferences).toEqual([]);
});

test.each([
  ['closed', 'for one eye only', {}, { leftOpen: null }],
  ['closed', 'from a side mount', {}, { yawDegrees: -25 }],
  ['closed', 'in poor light', { light: 0.12 }, {}],
  ['too_dark', 'in the dark', { light: 0.02 }, {}],
  ['eyes_hidden', 'through sunglasses', { glasses: 'dark' }, {}],
])(
  'shut eyes are %s when the detector says "open" %s',
  async (state, _, look, changes) => {
    const { read } = await startCamera();
    const sample = await read(drawDriver({ lidOpen: 0, ...look }), [
      detected(changes),
    ]);
    expect(stateOf(sample)).toBe(state);
  },
);

test('the driver is chosen by size and seat, never by order', async () => {
  const { read } = await startCamera();
  const asleep = detected({ leftOpen: 0.02, rightOpen: 0.02 });
  const both = drawDriver({ lidOpen: 0, passenger: {} });
  const alone = drawDriver({ present: false, passenger: {} });
  expect(stateOf(await read(both, [PASSENGER, asleep]))).toBe('closed');
  expect(stateOf(await read(alone, [PASSENGER]))).toBe('no_face');
  expect(stateOf(await read(both, [asleep, PASSENGER]))).toBe('closed');
});
