import { lidsOf, readSample } from '~/domain/drive/reading';
import { readDetectedFaces } from '~/vision/detectedFaces';
import { createPipeline, readFrame } from '~/vision/pipeline';

import { drawDriver } from '../../../dev/drawnDriver/drawDriver';
import { infer, runSteps } from '../../../dev/vision/frameReader';
import { loadNodeModels } from '../../../dev/vision/nodeModels';

/** What the rules make of a sample: its lids, or why they are unseen. */
export function stateOf(sample) {
  const { openness, cause } = readSample(sample);
  return openness === null ? cause : lidsOf(openness);
}

/** One drive's pipeline on the real models, at 10 frames a second. */
export async function startCamera(alterMesh = undefined) {
  const models = await loadNodeModels();
  const pipeline = createPipeline();
  const inferences = [];
  const samples = [];

  async function read(frame, detectedFaces = undefined) {
    const t = 100 * samples.length;
    const steps = detectedFaces
      ? readDetectedFaces(pipeline, frame, t, detectedFaces)
      : readFrame(pipeline, frame, t);
    samples.push(
      await runSteps(steps, async (inference) => {
        inferences.push(inference);
        const outputs = await infer(models, inference);
        if (inference.model === 'trunk') alterMesh?.(outputs[0]);
        return outputs;
      }),
    );
    return samples.at(-1);
  }

  /** Shows a look for a while, and gives each state in the order first read. */
  async function show(look, seconds = 0.3, alter = (frame) => frame) {
    const frame = drawDriver(look);
    const states = new Set();
    for (let count = Math.round(10 * seconds); count > 0; count--)
      states.add(stateOf(await read(alter(frame))));
    return [...states].join();
  }

  const runsOf = (name) =>
    inferences.filter(({ model }) => model === name).length;
  return { read, show, samples, inferences, runsOf };
}

/** The states that a driver reads as with eyes open, then shut, then open. */
export async function readClosure(look, alter = undefined) {
  const { show } = await startCamera();
  return [
    await show(look, 0.5, alter),
    await show({ ...look, lidOpen: 0 }, 1.5, alter),
    (await show(look, 0.3, alter)).split(',').at(-1),
  ];
}

export const CLOSURE = ['open', 'closed', 'open'];
