import { loadLiteRt } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { loadModels, type Models } from './frameReader';
import { printErr } from './printErr';

type WasmFactory = (options: { printErr: (line: string) => void }) => unknown;

/** Stands in for a worker's importScripts, through which LiteRT loads its wasm. */
function importScripts(path: string): void {
  const source = `${readFileSync(path, 'utf8')}; return ModuleFactory;`;
  const factory: WasmFactory = new Function('require', '__dirname', source)(
    require,
    dirname(path),
  );
  Object.assign(globalThis, { ModuleFactory: () => factory({ printErr }) });
}

async function load(): Promise<Models> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // LiteRT warns, with a stack trace, that Node has no WebGPU.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(
      join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'),
    );
  } finally {
    console.warn = warn;
  }
  const read = (name: string) =>
    new Uint8Array(
      readFileSync(join(__dirname, `../../assets/models/${name}.tflite`)),
    );
  return loadModels({
    detector: read('detector'),
    trunk: read('trunk'),
    eyes: read('eyes'),
  });
}

let loading: Promise<Models> | undefined;

/** The app's models on LiteRT.js, which can be loaded only once in a process. */
export const loadNodeModels = () => (loading ??= load());
