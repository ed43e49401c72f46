import { operatorsBetween } from './surgery';
import type { Model } from './tflite';

function fromFloat16(bits: number): number {
  const exponent = (bits >> 10) & 31;
  const fraction = (bits & 1023) / 1024;
  const size =
    exponent === 0
      ? fraction * 2 ** -14
      : (1 + fraction) * 2 ** (exponent - 15);
  return bits >> 15 ? -size : size;
}

/**
 * Makes a colour model take one grey channel. Summing the first convolution's
 * red, green and blue weights gives the same outputs from a third of the input.
 */
export function takeGrey(model: Model): void {
  const [{ tensors, operators, inputs }] = model.graphs;
  const [first] = operators.filter(
    (operator) => operator.inputs[0] === inputs[0],
  );
  const [dequantize] = operatorsBetween(model, [], [first.inputs[1]]);
  const { shape, buffer = 0 } = tensors[dequantize.inputs[0]];
  const colour = new Uint16Array(model.buffers[buffer].data!.buffer);
  const grey = new Float32Array(colour.length / 3);
  colour.forEach(
    (bits, index) => (grey[Math.floor(index / 3)] += fromFloat16(bits)),
  );

  first.inputs[1] = tensors.length;
  tensors.push({
    name: 'grey_kernel',
    shape: [...shape.slice(0, 3), 1],
    buffer: model.buffers.length,
  });
  model.buffers.push({ data: new Uint8Array(grey.buffer) });
  tensors[inputs[0]].shape[3] = 1;
}
