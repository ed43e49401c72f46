import { loadLiteRt } from '@litertjs/core';

import detector from '../../../assets/models/detector.tflite';
import eyes from '../../../assets/models/eyes.tflite';
import trunk from '../../../assets/models/trunk.tflite';
import { loadModels, type Models } from '../../vision/frameReader';
import { printErr } from '../../vision/printErr';
import { assetUrl } from '../assetUrl';

// Emscripten reads its settings from this global.
Object.assign(globalThis, { Module: { printErr } });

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
