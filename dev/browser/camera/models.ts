import { loadLiteRt } from '@litertjs/core';

import detector from '../../../assets/models/detector.tflite';
import eyes from '../../../assets/models/eyes.tflite';
import trunk from '../../../assets/models/trunk.tflite';
import { loadModels, type Models } from '../../vision/frameReader';
import { assetUrl } from '../assetUrl';

// Emscripten's settings. LiteRT logs its progress to stderr, which would
// otherwise show over the app as errors. A real failure rejects.
Object.assign(globalThis, { Module: { printErr: console.debug } });

let loading: Promise<Models> | undefined;

/** The same model files as on the phone, compiled once for the page. */
export function browserModels(): Promise<Models> {
  loading ??= loadLiteRt('/wasm/').then(() =>
    loadModels({
      detector: assetUrl(detector),
      trunk: assetUrl(trunk),
      eyes: assetUrl(eyes),
    }),
  );
  return loading;
}
