import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';

import { runExpo } from './expo';

/**
 * Builds the dev entry for production and serves it on a free port, for as
 * long as this process lives. Resolves to its address.
 */
export async function serveExportedSite(): Promise<string> {
  const folder = mkdtempSync(join(tmpdir(), 'nightjar-site-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

  const options = ['--platform', 'web', '--output-dir', folder];
  const expo = runExpo('export', options, ['ignore', 'ignore', 'inherit']);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error('The web export of dev/ failed.');

  const server = createServer(sirv(folder)).listen(0, 'localhost').unref();
  await once(server, 'listening');
  return `http://localhost:${(server.address() as AddressInfo).port}`;
}
