import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';

const ROOT = path.join(__dirname, '..');
const OUT = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const NEEDED = [
  ...['detector', 'trunk', 'eyes'].map(
    (name) => `assets/models/${name}.tflite`,
  ),
  ...['alarm', 'chime', 'stopped'].map((name) => `assets/sounds/${name}.wav`),
];
const NOT_FOR_PHONES =
  /^\/?(dev|scripts|tests)\/|node_modules\/(@litertjs|@mediapipe|react-native-web)\//;
const ML_KIT = 'react-native-vision-camera-face-detector';

type Platform = (typeof PLATFORMS)[number];
type Metadata = {
  fileMetadata: Record<
    Platform,
    { bundle: string; assets: { path: string }[] }
  >;
};

const read = (...parts: string[]) => readFileSync(path.join(ROOT, ...parts));

function exportBundles() {
  const args = ['export', '--output-dir', OUT, '--source-maps'];
  // Hermes's compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64')
    args.push('--no-bytecode');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function check(platform: Platform) {
  const { fileMetadata }: Metadata = JSON.parse(
    read(OUT, 'metadata.json').toString(),
  );
  const { bundle, assets } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(
    read(OUT, `${bundle}.map`).toString(),
  );

  const shipped = assets.map((asset) => read(OUT, asset.path));
  const missing = NEEDED.find(
    (file) => !shipped.some((bytes) => bytes.equals(read(file))),
  );
  if (missing) throw new Error(`The ${platform} bundle lacks ${missing}.`);

  const stray = sources.find((source) => NOT_FOR_PHONES.test(source));
  if (stray) throw new Error(`The ${platform} bundle holds ${stray}.`);

  const hasMlKit = sources.some((source) => source.includes(ML_KIT));
  if (hasMlKit !== (platform === 'android')) {
    throw new Error(
      `The ${platform} bundle ${hasMlKit ? 'holds' : 'lacks'} the face detector.`,
    );
  }

  const megabytes = (read(OUT, bundle).length / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of code, with the models and sounds and nothing from dev/.`,
  );
}

runCommand(async () => {
  exportBundles();
  PLATFORMS.forEach(check);
});
