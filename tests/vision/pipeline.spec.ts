import { drawDriver } from '../../dev/drawnDriver/drawDriver';
import { createFrameReader } from '../../dev/vision/frameReader';
import { loadNodeModels } from '../../dev/vision/nodeModels';

test('the first frame with shut eyes reads as closed', async () => {
  const read = createFrameReader(await loadNodeModels());
  expect((await read(drawDriver(), 0)).leftOpen).toBeGreaterThan(0.9);
  expect((await read(drawDriver({ lidOpen: 0 }), 100)).leftOpen).toBeLessThan(
    0.1,
  );
});
