import { once } from 'node:events';

import { runExpo } from './expo';
import { serveFolder } from './serveFolder';

/**
 * Builds the dev entry for production and serves it on a free port, for as
 * long as this process lives. Resolves to its address.
 */
export async function serveExportedSite(): Promise<string> {
  const { folder, address } = await serveFolder();
  const options = ['--platform', 'web', '--output-dir', folder];
  const expo = runExpo('export', options, ['ignore', 'ignore', 'inherit']);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error('The web export of dev/ failed.');
  return address;
}
