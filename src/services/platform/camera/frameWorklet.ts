import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import type { EyeSample } from '~/domain/eyeSample';
import { readDetectedFaces } from '~/vision/detectedFaces';
import { createPipeline, readFrame, type Pipeline } from '~/vision/pipeline';

import { detectFaces } from './detectFaces';
import { greyFrameOf } from './greyFrame';
import type { Readers } from './readers';

export const FRAMES_A_SECOND = 10;
const FRAME_GAP_MS = 1000 / FRAMES_A_SECOND;
/** Frames arrive unevenly, and skipping one that is a little early halves the rate. */
const EARLY_MS = 30;

export type FrameListener = {
  /** `t` is on the worklet runtime's clock. */
  onSample(sample: EyeSample): void;
  onError(message: string): void;
};

type Watch = { id: number; pipeline: Pipeline; dueAt: number };

declare global {
  /** On the camera's runtime. What a worklet captures is only a copy. */
  var nightjarWatch: Watch | undefined;
}

// A worklet captures what it calls when it is defined, so helpers come first.

function watchOf(id: number): Watch {
  'worklet';
  if (globalThis.nightjarWatch?.id !== id) {
    globalThis.nightjarWatch = { id, pipeline: createPipeline(), dueAt: 0 };
  }
  return globalThis.nightjarWatch;
}

/** Android may give 15 or 30 frames a second whatever was asked. */
function takeTurn(watch: Watch, t: number): boolean {
  'worklet';
  if (t < watch.dueAt - EARLY_MS) return false;
  const onSchedule = t < watch.dueAt + FRAME_GAP_MS / 2;
  watch.dueAt = (onSchedule ? watch.dueAt : t) + FRAME_GAP_MS;
  return true;
}

function read(
  { models, faceDetector }: Readers,
  pipeline: Pipeline,
  frame: Frame,
  t: number,
): EyeSample {
  'worklet';
  const grey = greyFrameOf(frame);
  const steps = faceDetector
    ? readDetectedFaces(pipeline, grey, t, detectFaces(faceDetector, frame))
    : readFrame(pipeline, grey, t);

  let step = steps.next();
  while (!step.done) {
    const { model, inputs } = step.value;
    const outputs = models[model].runSync(inputs.map((input) => input.buffer));
    step = steps.next(outputs.map((output) => new Float32Array(output)));
  }
  return step.value;
}

let watches = 0;

/** The function that runs on the camera's thread, with a pipeline of its own. */
export function createFrameWorklet(
  readers: Readers,
  { onSample, onError }: FrameListener,
) {
  const id = ++watches;

  return (frame: Frame) => {
    'worklet';
    try {
      // A frame's own timestamp has another unit and origin on each platform.
      const t = performance.now();
      const watch = watchOf(id);
      if (takeTurn(watch, t))
        scheduleOnRN(onSample, read(readers, watch.pipeline, frame, t));
    } catch (error) {
      // VisionCamera would only log it.
      scheduleOnRN(onError, String(error));
    } finally {
      // The camera stalls as soon as its few buffers are all held.
      frame.dispose();
    }
  };
}
