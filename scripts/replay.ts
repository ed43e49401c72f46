import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { playScenario } from './replay/playScenario';
import { parseScenario } from './replay/scenario';
import { timelineOf } from './replay/timeline';
import { footageOfTrace } from './replay/trace';
import { runCommand } from './runCommand';

/** Puts the file's name before whatever is wrong with it. */
function readAs<Value>(path: string, parse: (bytes: Buffer) => Value): Value {
  try {
    return parse(readFileSync(path));
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new Error(
      `${path}: ${code === 'ENOENT' ? 'no such file' : message}`,
      { cause },
    );
  }
}

runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0)
    throw new Error('usage: npm run replay -- [--json] FILE...');

  for (const file of files) {
    const scenario = readAs(file, (bytes) =>
      parseScenario(JSON.parse(new TextDecoder().decode(bytes))),
    );
    const results = await playScenario(scenario, (trace) =>
      readAs(resolve(dirname(file), trace), footageOfTrace),
    );
    console.log(
      values.json
        ? JSON.stringify(results)
        : [file, ...results.map(timelineOf), ''].join('\n'),
    );
  }
});
