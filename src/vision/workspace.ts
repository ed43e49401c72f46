import { INPUT } from './constants';
import { createMeter, type Meter } from './light';

type Input = Float32Array<ArrayBuffer>;

/** Every buffer of the pipeline, so that a frame allocates none. */
export type Workspace = {
  meter: Meter;
  tones: Float32Array;
  scene: Input;
  face: Input;
  /** Right, then left, as the model takes them. */
  eyes: [Input, Input];
  /** The face's thumbnail when it was last meshed. */
  meshed: Float32Array;
  patch: Float32Array;
};

const PATCH_SIDE = 12;

export function createWorkspace(): Workspace {
  'worklet';
  const square = (side: number) => new Float32Array(side * side);
  const meter = createMeter();
  return {
    meter,
    tones: meter.plain.slice(),
    scene: square(INPUT.detector),
    face: square(INPUT.trunk),
    eyes: [square(INPUT.eyes), square(INPUT.eyes)],
    meshed: meter.thumbnail.slice(),
    patch: square(PATCH_SIDE),
  };
}
