import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';

/** A new folder, served on a free port, for as long as this process lives. */
export async function serveFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'nightjar-site-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

  // `dev` makes sirv look for each file when it is asked for.
  const server = createServer(sirv(folder, { dev: true }));
  await once(server.listen(0, 'localhost').unref(), 'listening');
  const { port } = server.address() as AddressInfo;
  return { folder, address: `http://localhost:${port}` };
}
