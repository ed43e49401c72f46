import { decode, encode, type Layout } from './flatTable';

export type Tensor = {
  shape: number[];
  type?: number;
  buffer?: number;
  name: string;
};

export type Operator = {
  code?: number;
  inputs: number[];
  outputs: number[];
  optionsType?: number;
  options?: Record<string, unknown>;
};

export type Graph = {
  tensors: Tensor[];
  inputs: number[];
  outputs: number[];
  operators: Operator[];
};

export type Model = {
  version: number;
  codes: {
    shortCode?: number;
    custom?: string;
    version?: number;
    code?: number;
  }[];
  graphs: [Graph];
  description?: string;
  buffers: { data?: Uint8Array }[];
};

const strides: Layout = { padding: 'int8', strideX: 'int32', strideY: 'int32' };
const dilation: Layout = { dilationX: 'int32', dilationY: 'int32' };

/** The members of the schema's BuiltinOptions union that these models use. */
const OPTIONS: Record<number, Layout> = {
  1: { ...strides, activation: 'int8', ...dilation },
  2: { ...strides, multiplier: 'int32', activation: 'int8', ...dilation },
  5: { ...strides, width: 'int32', height: 'int32', activation: 'int8' },
  10: { axis: 'int32', activation: 'int8' },
  11: { activation: 'int8' },
  17: { shape: 'ints' },
  21: { activation: 'int8' },
  22: {},
  32: { beginMask: 'int32', endMask: 'int32' },
};

/** The leading fields of each table in TensorFlow Lite's schema.fbs. */
const MODEL: Layout = {
  version: 'int32',
  codes: [
    { shortCode: 'int8', custom: 'string', version: 'int32', code: 'int32' },
  ],
  graphs: [
    {
      tensors: [
        { shape: 'ints', type: 'int8', buffer: 'int32', name: 'string' },
      ],
      inputs: 'ints',
      outputs: 'ints',
      operators: [
        {
          code: 'int32',
          inputs: 'ints',
          outputs: 'ints',
          optionsType: 'int8',
          options: ({ optionsType }) => OPTIONS[optionsType as number],
        },
      ],
    },
  ],
  description: 'string',
  buffers: [{ data: 'bytes' }],
};

export const readModel = (bytes: Uint8Array) => decode(bytes, MODEL) as Model;

export const writeModel = (model: Model) => encode(model, MODEL, 'TFL3');
