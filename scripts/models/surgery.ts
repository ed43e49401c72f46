import type { Model, Operator } from './tflite';

/** The operators that compute `outputs` from `inputs`, in their running order. */
export function operatorsBetween(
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
