import type { EyeSample } from '~/domain/eyeSample';
import { pointIn, sceneSize, storedPoint, type Crop } from './crop';
import type { DetectedFace, GreyFrame, Steps } from './types';

const RIGHT = [
  33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173,
  130, 25, 110, 24, 23, 22, 26, 112, 243, 247, 30, 29, 27, 28, 56, 190, 226, 31,
  228, 229, 230, 231, 232, 233, 244, 113, 225, 224, 223, 222, 221, 189, 35, 124,
  46, 53, 52, 65, 143, 111, 117, 118, 119, 120, 121, 128, 245, 156, 70, 63, 105,
  66, 107, 55, 193,
];
const LEFT = [
  263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384,
  398, 359, 255, 339, 254, 253, 252, 256, 341, 463, 467, 260, 259, 257, 258,
  286, 414, 446, 261, 448, 449, 450, 451, 452, 453, 464, 342, 445, 444, 443,
  442, 441, 413, 265, 353, 276, 283, 282, 295, 372, 340, 346, 347, 348, 349,
  350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417,
];
const ALL = Array.from({ length: 468 }, (_, index) => index);

type Pixels = Float32Array<ArrayBuffer>;
export type Pipeline = {
  crop: Crop | null;
  scene: Pixels;
  face: Pixels;
  eyes: Pixels[];
};

export function createPipeline(): Pipeline {
  'worklet';
  return {
    crop: null,
    scene: new Float32Array(128 * 128),
    face: new Float32Array(192 * 192),
    eyes: [new Float32Array(64 * 64), new Float32Array(64 * 64)],
  };
}

function sample(
  frame: GreyFrame,
  crop: Crop,
  out: Pixels,
  black: number,
): void {
  'worklet';
  const size = Math.sqrt(out.length);
  const first = storedPoint(frame, pointIn(crop, 0.5 / size, 0.5 / size));
  const right = storedPoint(frame, pointIn(crop, 1.5 / size, 0.5 / size));
  const below = storedPoint(frame, pointIn(crop, 0.5 / size, 1.5 / size));
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const x = Math.floor(
        first.x + column * (right.x - first.x) + row * (below.x - first.x),
      );
      const y = Math.floor(
        first.y + column * (right.y - first.y) + row * (below.y - first.y),
      );
      const inside = x >= 0 && y >= 0 && x < frame.width && y < frame.height;
      out[row * size + column] =
        black +
        (inside ? (frame.pixels[y * frame.stride + x] * (1 - black)) / 255 : 0);
    }
  }
}

function around(
  crop: Crop,
  mesh: Float32Array,
  points: number[],
  from: number,
  to: number,
): Crop {
  'worklet';
  const angle = Math.atan2(
    mesh[3 * to + 1] - mesh[3 * from + 1],
    mesh[3 * to] - mesh[3 * from],
  );
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const us = points.map(
    (p) => (mesh[3 * p] * cos + mesh[3 * p + 1] * sin) / 192,
  );
  const vs = points.map(
    (p) => (mesh[3 * p + 1] * cos - mesh[3 * p] * sin) / 192,
  );
  const u = (Math.min(...us) + Math.max(...us)) / 2;
  const v = (Math.min(...vs) + Math.max(...vs)) / 2;
  return {
    ...pointIn(crop, u * cos - v * sin, u * sin + v * cos),
    width: 3 * (Math.max(...us) - u) * crop.width,
    height: 3 * (Math.max(...vs) - v) * crop.width,
    angle: crop.angle + angle,
  };
}

function* read(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
  start: Crop,
  passes: number,
): Steps<EyeSample> {
  'worklet';
  let crop = start;
  let next = start;
  let mesh: Float32Array = pipeline.face;
  pipeline.crop = null;
  for (let pass = 0; pass < passes; pass++) {
    crop = next;
    sample(frame, crop, pipeline.face, 0);
    const outputs = yield { model: 'trunk', inputs: [pipeline.face] };
    if (outputs[1][0] < 0)
      return { t, leftOpen: null, rightOpen: null, faceFound: false };
    mesh = outputs[0];
    next = around(crop, mesh, ALL, 33, 263);
    next.width = next.height = Math.max(next.width, next.height);
  }
  pipeline.crop = next;
  const crops = [
    around(crop, mesh, RIGHT, 33, 133),
    around(crop, mesh, LEFT, 362, 263),
  ];
  const span =
    (Math.hypot(
      mesh[99] - mesh[789],
      mesh[100] - mesh[790],
      mesh[101] - mesh[791],
    ) *
      crop.width) /
    192;
  crops.forEach((eye, index) => sample(frame, eye, pipeline.eyes[index], 0));
  const contours = yield { model: 'eyes', inputs: pipeline.eyes };
  const open = contours.map((c, index) => {
    let gap = 0;
    for (let p = 6; p <= 10; p += 2)
      gap +=
        Math.hypot(
          (c[p] - c[p + 16]) * crops[index].width,
          (c[p + 1] - c[p + 17]) * crops[index].height,
        ) / 192;
    return 1 / (1 + Math.exp(-36 * (gap / (0.3 * span) - 0.2)));
  });
  return { t, leftOpen: open[1], rightOpen: open[0], faceFound: true };
}

export function* readFrame(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
): Steps<EyeSample> {
  'worklet';
  if (pipeline.crop) return yield* read(pipeline, frame, t, pipeline.crop, 1);
  const { width, height } = sceneSize(frame);
  const side = Math.max(width, height);
  const view = {
    x: width / 2,
    y: height / 2,
    width: side,
    height: side,
    angle: 0,
  };
  sample(frame, view, pipeline.scene, -1);
  const [boxes, logits] = yield { model: 'detector', inputs: [pipeline.scene] };
  let best = -1;
  for (let i = 0; i < 896; i++)
    if (logits[i] > 0 && (best < 0 || boxes[16 * i + 2] > boxes[16 * best + 2]))
      best = i;
  if (best < 0) return { t, leftOpen: null, rightOpen: null, faceFound: false };
  const cells = best < 512 ? 16 : 8;
  const cell = Math.floor(best < 512 ? best / 2 : (best - 512) / 6);
  const at = 16 * best;
  const size = (1.5 * boxes[at + 2] * side) / 128;
  const centre = pointIn(
    view,
    ((cell % cells) + 0.5) / cells + boxes[at] / 128,
    (Math.floor(cell / cells) + 0.5) / cells + boxes[at + 1] / 128,
  );
  const angle = Math.atan2(
    boxes[at + 7] - boxes[at + 5],
    boxes[at + 6] - boxes[at + 4],
  );
  return yield* read(
    pipeline,
    frame,
    t,
    { ...centre, width: size, height: size, angle },
    2,
  );
}

export function* readDetectedFaces(
  pipeline: Pipeline,
  frame: GreyFrame,
  t: number,
  faces: DetectedFace[],
): Steps<EyeSample> {
  'worklet';
  const [face] = [...faces].sort((a, b) => b.box.width - a.box.width);
  if (
    !face ||
    face.leftOpen === null ||
    face.rightOpen === null ||
    Math.abs(face.yawDegrees) > 18
  )
    return yield* readFrame(pipeline, frame, t);
  return {
    t,
    leftOpen: face.leftOpen,
    rightOpen: face.rightOpen,
    faceFound: true,
  };
}
