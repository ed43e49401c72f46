import { loadAndCompile, Tensor, type CompiledModel } from '@litertjs/core';
import type { EyeSample } from '~/domain/eyeSample';
import { createPipeline, readFrame } from '~/vision/pipeline';
import type { GreyFrame, Inference, ModelName, Steps } from '~/vision/types';

export type Models = Record<ModelName, CompiledModel>;

/** Compiles the models from URLs or bytes. LiteRT has to be loaded first. */
export async function loadModels(
  sources: Record<ModelName, string | Uint8Array>,
): Promise<Models> {
  const [detector, trunk, eyes] = await Promise.all(
    [sources.detector, sources.trunk, sources.eyes].map((source) =>
      loadAndCompile(source, { accelerator: 'wasm' }),
    ),
  );
  return { detector, trunk, eyes };
}

export async function infer(
  models: Models,
  { model, inputs }: Inference,
): Promise<Float32Array[]> {
  const details = models[model].getInputDetails();
  const tensors = inputs.map(
    (input, index) => new Tensor(input, details[index].shape),
  );
  let outputs: Tensor[] = [];
  try {
    outputs = await models[model].run(tensors);
    return outputs.map((output) => output.toTypedArray() as Float32Array);
  } finally {
    [...tensors, ...outputs].forEach((tensor) => tensor.delete());
  }
}

export async function runSteps<Result>(
  steps: Steps<Result>,
  run: (inference: Inference) => Promise<Float32Array[]>,
): Promise<Result> {
  let step = steps.next();
  while (!step.done) step = steps.next(await run(step.value));
  return step.value;
}

/** A fresh pipeline. Wait for each sample before passing the next frame. */
export function createFrameReader(
  models: Models,
): (frame: GreyFrame, t: number) => Promise<EyeSample> {
  const pipeline = createPipeline();
  return (frame, t) =>
    runSteps(readFrame(pipeline, frame, t), (inference) =>
      infer(models, inference),
    );
}
