import { loadLiteRt } from '@litertjs/core';

import detector from '../../../assets/models/detector.tflite';
import eyes from '../../../assets/models/eyes.tflite';
import trunk from '../../../assets/models/trunk.tflite';
import { loadModels, type Models } from '../../vision/frameReader';
import { assetUrl } from '../assetUrl';

/** LiteRT logs its progress to stderr too, which would show over the app as errors. */
function printErr(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) console.error(line);
}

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
