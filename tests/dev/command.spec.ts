import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

function dev(...args) {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/dev.ts', ...args],
    { encoding: 'utf8', timeout: 50_000 },
  );
  return { status, stderr };
}

test.each(['abc', '70000', '80.5'])('--port %s gets one clear line', (port) => {
  expect(dev('--port', port)).toEqual({
    status: 1,
    stderr: `--port takes a number up to 65535, not "${port}".\n`,
  });
});

test('a port that is taken is refused, not swapped for another', async () => {
  const squatter = createServer().listen(0, 'localhost').unref();
  await once(squatter, 'listening');
  const { port } = squatter.address();

  expect(dev('--port', String(port))).toEqual({
    status: 1,
    stderr: `Port ${port} is not free. Choose another with --port.\n`,
  });
  squatter.close();
});
