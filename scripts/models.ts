// Cuts the app's three models out of @mediapipe/face_mesh. Runs at install.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ModelName } from '~/vision/types';
import { blurInputs } from './models/blurredInput';
import { takeGrey } from './models/greyInput';
import { cut, feedFromPixels } from './models/surgery';
import { readModel, writeModel, type Model } from './models/tflite';

const FOLDER = join(__dirname, '../assets/models');

/** Byte ranges in the package's asset file, as its loader lists them. */
const ATTENTION_MESH = [0, 2495952];
const BLAZE_FACE = [3757224, 3986256];

/** Tensors of the attention mesh. */
const MESH = {
  picture: 0,
  features: 35,
  landmarks: 186,
  faceLogit: 710,
  rightEyeFeatures: 200,
  leftEyeFeatures: 201,
  rightEyeContour: 687,
  leftEyeContour: 693,
};

/** In dim light, sensor noise hides a face and makes a shut lid look open. */
const BLUR_PASSES = { detector: 2, trunk: 1, eyes: 3 };

const packed = readFileSync(
  require.resolve('@mediapipe/face_mesh/face_mesh_solution_packed_assets.data'),
);

function greyModel(range: number[]): Model {
  const model = readModel(new Uint8Array(packed.subarray(...range)));
  takeGrey(model);
  return model;
}

const detector = greyModel(BLAZE_FACE);
const mesh = greyModel(ATTENTION_MESH);
// The mesh crops each eye from its features with custom operators that no stock
// runtime has. Here the eye heads get those features from crops of the frame.
const eyeCrops = [
  feedFromPixels(mesh, MESH.features, MESH.rightEyeFeatures, 'right_eye'),
  feedFromPixels(mesh, MESH.features, MESH.leftEyeFeatures, 'left_eye'),
];

const [{ inputs, outputs }] = detector.graphs;
const models: Record<ModelName, Model> = {
  detector: blurInputs(cut(detector, inputs, outputs), BLUR_PASSES.detector),
  trunk: blurInputs(
    cut(mesh, [MESH.picture], [MESH.landmarks, MESH.faceLogit]),
    BLUR_PASSES.trunk,
  ),
  eyes: blurInputs(
    cut(mesh, eyeCrops, [MESH.rightEyeContour, MESH.leftEyeContour]),
    BLUR_PASSES.eyes,
  ),
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, model] of Object.entries(models)) {
  writeFileSync(join(FOLDER, `${name}.tflite`), writeModel(model));
}
