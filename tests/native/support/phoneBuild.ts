import { readFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';

const SRC = path.join(__dirname, '../../../src');
const compiled = new Map();

function compile(filename, source, platform) {
  const key = [platform, filename, source].join();
  if (!compiled.has(key)) {
    const caller = {
      name: 'metro',
      bundler: 'metro',
      engine: 'hermes',
      isDev: false,
      platform,
    };
    const options = {
      filename,
      caller,
      envName: 'production',
      presets: ['babel-preset-expo'],
    };
    compiled.set(key, transformSync(source, options).code);
  }
  return compiled.get(key);
}

/**
 * Loads a module of the app, and all that it imports, as Babel compiles them for
 * a release. `edit` may change each source first.
 */
export function loadAsOnPhone(
  name,
  { platform, libraries, edit = (source) => source },
) {
  const modules = new Map();

  function load(request, folder) {
    if (!/^[.~]/.test(request))
      return libraries[request] ?? jest.requireActual(request);

    const file = `${path.resolve(folder, request.replace(/^~/, SRC))}.ts`;
    if (!modules.has(file)) {
      modules.set(file, {});
      const code = compile(file, edit(readFileSync(file, 'utf8')), platform);
      new Function('exports', 'require', code)(modules.get(file), (next) =>
        load(next, path.dirname(file)),
      );
    }
    return modules.get(file);
  }

  return load(name, SRC);
}
