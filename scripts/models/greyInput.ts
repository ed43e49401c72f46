import { operatorsBetween } from './surgery';
import type { Model } from './tflite';

/** One square of weights for each of a convolution's outputs. */
type Kernels = { weights: Float32Array; size: number };

const BLUR = [0.25, 0.5, 0.25];

function fromFloat16(bits: number): number {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  const size =
    exponent === 0
      ? fraction * 2 ** -14
      : (1 + fraction) * 2 ** (exponent - 15);
  return bits >> 15 ? -size : size;
}

function sumColours(colour: Uint16Array): Float32Array {
  const grey = new Float32Array(colour.length / 3);
  colour.forEach(
    (bits, index) => (grey[Math.floor(index / 3)] += fromFloat16(bits)),
  );
  return grey;
}

/** Kernels that give, from a sharp picture, what these give from a blurred one. */
function blurred({ weights, size }: Kernels): Kernels {
  const wider = size + BLUR.length - 1;
  const spread = new Float32Array((weights.length / size ** 2) * wider ** 2);
  weights.forEach((weight, index) => {
    const kernel = Math.floor(index / size ** 2);
    const row = kernel * wider + (Math.floor(index / size) % size);
    BLUR.forEach((down, y) =>
      BLUR.forEach((across, x) => {
        spread[(row + y) * wider + (index % size) + x] +=
          weight * down * across;
      }),
    );
  });
  return { weights: spread, size: wider };
}

/**
 * Makes a colour model take one grey channel, and blur it. Both are folded into
 * the first convolution, where they cost the app no pass over the pixels.
 */
export function takeGrey(model: Model, blurPasses: number): void {
  const [{ tensors, operators, inputs }] = model.graphs;
  const [first] = operators.filter(
    (operator) => operator.inputs[0] === inputs[0],
  );
  const [dequantize] = operatorsBetween(model, [], [first.inputs[1]]);
  const { shape, buffer = 0 } = tensors[dequantize.inputs[0]];
  const colour = new Uint16Array(model.buffers[buffer].data!.buffer);
  let kernels: Kernels = { weights: sumColours(colour), size: shape[1] };
  for (let pass = 0; pass < blurPasses; pass++) kernels = blurred(kernels);

  first.inputs[1] = tensors.length;
  tensors.push({
    name: 'grey_kernel',
    shape: [shape[0], kernels.size, kernels.size, 1],
    buffer: model.buffers.length,
  });
  model.buffers.push({ data: new Uint8Array(kernels.weights.buffer) });
  tensors[inputs[0]].shape[3] = 1;
}
