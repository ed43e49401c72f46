import {
  spawn,
  type ChildProcess,
  type StdioOptions,
} from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

const DEV_ROOT = join(__dirname, '../../dev');

/** Runs an Expo command on dev/, offline, for no longer than this process lives. */
export function runExpo(
  command: 'start' | 'export',
  options: string[],
  stdio: StdioOptions,
): ChildProcess {
  // LiteRT fetches its runtime from a folder that the site has to serve.
  const runtime = join(
    dirname(require.resolve('@litertjs/core/package.json')),
    'wasm',
  );
  cpSync(runtime, join(DEV_ROOT, 'public/wasm'), { recursive: true });

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), command, ...options],
    {
      cwd: DEV_ROOT,
      stdio,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  );
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }
  return expo;
}
