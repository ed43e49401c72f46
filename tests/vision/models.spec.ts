import { meshFace } from '~/vision/mesh';
import { createWorkspace } from '~/vision/workspace';

import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { infer, runSteps } from '../../dev/vision/frameReader';
import { loadNodeModels } from '../../dev/vision/nodeModels';
import { startCamera } from './support/camera';

// A wrongly cut model gives zeros, and no error.
test('the mesh puts the eyes where they were drawn', async () => {
  const models = await loadNodeModels();
  const area = { x: 10, y: -20, width: 340, height: 340, angle: 0.1 };
  const { leftEye, rightEye, spanPx } = await runSteps(
    meshFace(createWorkspace(), drawDriver(), area, 'rough'),
    (inference) => infer(models, inference),
  );
  expect(Math.hypot(leftEye.x - 42, leftEye.y + 48)).toBeLessThan(10);
  expect(Math.hypot(rightEye.x + 42, rightEye.y + 48)).toBeLessThan(10);
  expect(Math.abs(spanPx - 127)).toBeLessThan(8);
});

test('the lid gap follows the drawn one', async () => {
  const { read } = await startCamera();
  const samples = [];
  for (const lidOpen of [1, 0.6, 0.3, 0])
    samples.push(await read(drawDriver({ lidOpen })));
  const lidGaps = samples.map(({ lidGap }) => lidGap);
  expect(lidGaps).toEqual([...lidGaps].sort((a, b) => b - a));
  expect(samples[0].leftOpen).toBeGreaterThan(0.97);
  expect(samples[3].leftOpen).toBeLessThan(0.03);
});

test('a still face is meshed in one frame of three, and its lids are read in all', async () => {
  const { show, runsOf, inferences } = await startCamera();
  await show({}, 3);
  expect([runsOf('detector'), runsOf('trunk'), runsOf('eyes')]).toEqual([
    1, 11, 30,
  ]);
  expect(new Set(inferences.flatMap(({ inputs }) => inputs)).size).toBe(4);
});

test('an empty seat is searched in every third frame, and the driver is soon found', async () => {
  const { show, runsOf } = await startCamera();
  await show({ present: false }, 1);
  const before = runsOf('detector');
  await show({ present: false }, 3);
  expect(runsOf('detector') - before).toBe(10);
  expect(await show({}, 0.6)).toMatch(/open$/);
});
