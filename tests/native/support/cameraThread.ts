import { createHash } from 'node:crypto';

import { detectFaces } from '~/services/platform/camera/detectFaces';
import { greyFrameOf } from '~/services/platform/camera/greyFrame';
import { readDetectedFaces } from '~/vision/detectedFaces';
import { createPipeline, readFrame } from '~/vision/pipeline';

import { infer, runSteps } from '../../../dev/vision/frameReader';
import { loadNodeModels } from '../../../dev/vision/nodeModels';
import { createBareRuntime, scheduleOnRN, shared } from './bareRuntime';
import { loadAsOnPhone } from './phoneBuild';

const timeOf = (frameIndex) => 5_000 + 100 * frameIndex;

/** A test hangs ML Kit's answer on the frame. */
const faceDetector = shared({ detectFaces: (frame) => frame.faces ?? [] });

// LiteRT.js is asynchronous and a worklet cannot wait, so the real models'
// outputs are recorded first, under the exact bytes that went in.
const recorded = new Map();
const keyOf = (model, buffers) =>
  model +
  buffers.map((bytes) =>
    createHash('sha1').update(new Uint8Array(bytes)).digest('hex'),
  );

/** Runs the uncompiled pipeline on the real models, and gives its samples. */
export async function record(frames, platform = 'ios') {
  const models = await loadNodeModels();
  const pipeline = createPipeline();
  const samples = [];

  for (const [index, frame] of frames.entries()) {
    const read = platform === 'android' ? readDetectedFaces : readFrame;
    const steps = read(
      pipeline,
      greyFrameOf(frame),
      timeOf(index),
      detectFaces(faceDetector, frame),
    );
    const sample = await runSteps(steps, async (inference) => {
      const outputs = await infer(models, inference);
      const inputs = inference.inputs.map((input) => input.buffer);
      recorded.set(keyOf(inference.model, inputs), outputs);
      return outputs;
    });
    samples.push(sample);
    frame.faces?.forEach((face) => face.dispose.mockClear());
  }
  return samples;
}

/** Like fast-tflite, it hands back the same output buffers on every run. */
function recordedModel(name, runs) {
  let buffers;
  return shared({
    runSync(inputs) {
      const outputs = recorded.get(keyOf(name, inputs));
      if (!outputs)
        throw new Error(
          `The ${name} model got an input that was not recorded.`,
        );
      runs.push(name);
      buffers ??= outputs.map((output) => new ArrayBuffer(output.byteLength));
      outputs.forEach((output, index) =>
        new Float32Array(buffers[index]).set(output),
      );
      return buffers;
    },
  });
}

/** The frame worklet as the phone runs it. */
export function startCameraThread(platform = 'ios', edit = undefined) {
  const { createFrameWorklet } = loadAsOnPhone(
    '~/services/platform/camera/frameWorklet',
    {
      platform,
      edit,
      libraries: { 'react-native-worklets': { scheduleOnRN } },
    },
  );
  let now = 0;
  const runtime = createBareRuntime(() => now);

  return function drive(frames, timeAt = timeOf) {
    const [samples, errors, runs] = [[], [], []];
    const models = Object.fromEntries(
      ['detector', 'trunk', 'eyes'].map((name) => [
        name,
        recordedModel(name, runs),
      ]),
    );
    const onFrame = runtime.copy(
      createFrameWorklet(
        { models, faceDetector: platform === 'android' ? faceDetector : null },
        {
          onSample: (sample) => samples.push({ ...sample }),
          onError: (error) => errors.push(error),
        },
      ),
    );

    frames.forEach((frame, index) => {
      now = timeAt(index);
      onFrame(frame);
    });
    const undisposed = frames
      .flatMap((frame) => [frame, ...(frame.faces ?? [])])
      .filter(({ dispose }) => dispose.mock.calls.length !== 1).length;
    return { samples, errors, runs, undisposed };
  };
}
