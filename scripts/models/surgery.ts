import type { Model, Operator } from './tflite';

/** The operators that compute `outputs` from `inputs`, in their running order. */
function operatorsBetween(
  model: Model,
  inputs: number[],
  outputs: number[],
): Operator[] {
  const needed = new Set(outputs);
  const kept: Operator[] = [];
  for (const operator of [...model.graphs[0].operators].reverse()) {
    const [output] = operator.outputs;
    if (!needed.has(output) || inputs.includes(output)) continue;
    kept.unshift(operator);
    operator.inputs.forEach((input) => needed.add(input));
  }
  return kept;
}

/** Numbers old indices from 0 in order of first use, and lists those used. */
function renumbering() {
  const used: number[] = [];
  const renumber = (old = 0) =>
    used.includes(old) ? used.indexOf(old) : used.push(old) - 1;
  return { used, renumber };
}

/** The part of a model between some of its tensors, with nothing unused. */
export function cut(model: Model, inputs: number[], outputs: number[]): Model {
  const [tensors, buffers, codes] = [
    renumbering(),
    renumbering(),
    renumbering(),
  ];
  // Buffer 0 is, by convention, the empty one that computed tensors share.
  buffers.renumber(0);
  const operators = operatorsBetween(model, inputs, outputs).map(
    (operator) => ({
      ...operator,
      code: codes.renumber(operator.code),
      inputs: operator.inputs.map(tensors.renumber),
      outputs: operator.outputs.map(tensors.renumber),
    }),
  );
  const graph = {
    operators,
    inputs: inputs.map(tensors.renumber),
    outputs: outputs.map(tensors.renumber),
    tensors: tensors.used
      .map((index) => model.graphs[0].tensors[index])
      .map((tensor) => ({
        ...tensor,
        buffer: buffers.renumber(tensor.buffer),
      })),
  };
  return {
    ...model,
    graphs: [graph],
    codes: codes.used.map((index) => model.codes[index]),
    buffers: buffers.used.map((index) => model.buffers[index]),
  };
}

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

/**
 * Computes `target` with a copy of the layers from the model's input to
 * `features`, shrunk to the target's size. The copy shares their weights.
 * Returns its input tensor.
 */
export function feedFromPixels(
  model: Model,
  features: number,
  target: number,
  name: string,
): number {
  const [graph] = model.graphs;
  const { tensors } = graph;
  const scale = tensors[target].shape[1] / tensors[features].shape[1];
  const copies = new Map([[features, target]]);
  const copy = (index: number) => {
    const [batch, height, width, channels] = tensors[index].shape;
    copies.set(index, tensors.length);
    const shape = [batch, height * scale, width * scale, channels];
    return tensors.push({ name: `${name}_${tensors[index].name}`, shape }) - 1;
  };
  const input = copy(graph.inputs[0]);
  const layers = operatorsBetween(model, graph.inputs, [features]).flatMap(
    (operator) =>
      copies.has(operator.inputs[0])
        ? {
            ...operator,
            inputs: operator.inputs.map((index) => copies.get(index) ?? index),
            outputs: operator.outputs.map(
              (index) => copies.get(index) ?? copy(index),
            ),
          }
        : [],
  );
  graph.operators = graph.operators.flatMap((operator) =>
    operator.outputs[0] === target ? layers : operator,
  );
  return input;
}
