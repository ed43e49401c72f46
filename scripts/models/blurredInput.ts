import type { Model } from './tflite';

// Numbers of TensorFlow Lite's schema.
const CONV_2D = { code: 3, optionsType: 1 };
const RESHAPE = { code: 22, optionsType: 17 };

/**
 * Runtimes vectorise over channels, so a one-channel blur is slow. Taking each
 * run of this many pixels for the channels of one makes it several times faster.
 */
const RUN = 8;
/** A run and its two neighbours. */
const RUNS_READ = 3;

/** What so many passes of a 1-2-1 filter add up to. */
function binomial(passes: number): number[] {
  let taps = [1];
  for (let half = 0; half < 2 * passes; half++) {
    const before = taps;
    taps = [...before, 0].map((tap, at) => (tap + (before[at - 1] ?? 0)) / 2);
  }
  return taps;
}

function blurWeights(passes: number): number[] {
  const taps = binomial(passes);
  const across = (out: number) =>
    Array.from(
      { length: RUNS_READ * RUN },
      (_, x) => taps[x - RUN - out + passes] ?? 0,
    );
  return Array.from({ length: RUN }, (_, out) =>
    taps.flatMap((down) => across(out).map((tap) => tap * down)),
  ).flat();
}

/**
 * Makes a model blur each of its grey inputs first, which costs far less there
 * than in JavaScript. The inputs keep their layout in memory.
 */
export function blurInputs(model: Model, passes: number): Model {
  const [graph] = model.graphs;
  const tensor = (name: string, shape: number[], values?: number[]) => {
    const data = values && new Uint8Array(new Float32Array(values).buffer);
    const buffer = data && model.buffers.push({ data }) - 1;
    return graph.tensors.push({ name, shape, buffer }) - 1;
  };
  const declare = ({ code, optionsType }: typeof CONV_2D) => ({
    code: model.codes.push({ shortCode: code, code, version: 1 }) - 1,
    optionsType,
  });
  const [convolve, reshape] = [CONV_2D, RESHAPE].map(declare);
  const kernel = tensor(
    'blur_kernel',
    [RUN, 2 * passes + 1, RUNS_READ, RUN],
    blurWeights(passes),
  );
  const bias = tensor('blur_bias', [RUN], Array(RUN).fill(0));

  graph.inputs = graph.inputs.map((picture) => {
    const { name, shape } = graph.tensors[picture];
    const inRuns = [1, shape[1], shape[2] / RUN, RUN];
    const sharp = tensor(`${name}_sharp`, inRuns);
    const blurred = tensor(`${name}_blurred`, inRuns);
    graph.operators.unshift(
      {
        ...convolve,
        inputs: [sharp, kernel, bias],
        outputs: [blurred],
        options: { strideX: 1, strideY: 1 },
      },
      { ...reshape, inputs: [blurred], outputs: [picture], options: { shape } },
    );
    return sharp;
  });
  return model;
}
