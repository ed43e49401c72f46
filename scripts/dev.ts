import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';

import { runExpo } from './dev/expo';
import { runCommand } from './runCommand';

const USUAL_PORT = 8081;
const LAST_PORT = 65535;
const POLL_MS = 250;

/** Without a choice, the usual port if it is free. Port 0 is any free port. */
async function choosePort(choice: string | undefined): Promise<number> {
  if (choice === undefined) return getPort({ port: USUAL_PORT });
  const wanted = Number(choice);
  if (!/^\d+$/.test(choice) || wanted > LAST_PORT) {
    throw new Error(
      `--port takes a number up to ${LAST_PORT}, not "${choice}".`,
    );
  }
  const port = await getPort({ port: wanted });
  if (wanted !== 0 && port !== wanted) {
    throw new Error(`Port ${wanted} is not free. Choose another with --port.`);
  }
  return port;
}

/** Metro builds on the first request, which should not be the reader's. */
async function buildOnceUp(address: string): Promise<void> {
  const page = await fetch(address).then(
    (response) => response.text(),
    () => '',
  );
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!bundle) return sleep(POLL_MS).then(() => buildOnceUp(address));
  await (await fetch(address + bundle)).arrayBuffer();
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string' } } });
  const port = await choosePort(values.port);
  const options = ['--web', '--localhost', '--port', String(port)];
  runExpo('start', options, 'inherit').on('exit', (code) =>
    process.exit(code ?? 1),
  );

  const address = `http://localhost:${port}`;
  console.log('Building Nightjar. The first time takes up to a minute.');
  await buildOnceUp(address);
  console.log(`\nNightjar is running at ${address} (Ctrl+C stops it).\n`);
}

runCommand(main);
