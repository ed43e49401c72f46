import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { XML } from 'expo/config-plugins';

const ROOT = path.join(__dirname, '../../..');
const INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/images',
  'modules',
  'plugins',
];
const ENV = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** A temporary copy of the project, in which the native projects are generated. */
export function copyProject() {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'nightjar-prebuild-'));
  const at = (...parts) => path.resolve(folder, ...parts);
  INPUTS.forEach((input) =>
    fs.cpSync(path.join(ROOT, input), at(input), { recursive: true }),
  );
  fs.symlinkSync(
    path.join(ROOT, 'node_modules'),
    at('node_modules'),
    'junction',
  );

  async function run(tool, ...args) {
    const command = [require.resolve(tool), ...args];
    return (
      await promisify(execFile)(process.execPath, command, {
        cwd: folder,
        env: ENV,
      })
    ).stdout;
  }
  const autolink = async (command, platform) =>
    JSON.parse(
      await run(
        'expo/bin/autolinking',
        command,
        '--platform',
        platform,
        '--json',
      ),
    );
  const text = (file) => fs.readFileSync(at(file), 'utf8');

  return {
    text,
    xml: (file) => XML.parseXMLAsync(text(file)),
    has: (file) => fs.existsSync(at(file)),
    prebuild: () => run('expo/bin/cli', 'prebuild', '--no-install'),
    remove: () => fs.rmSync(folder, { recursive: true }),

    /** Asks what Gradle and CocoaPods ask. */
    async linkedOn(platform) {
      const { modules } = await autolink(
        'resolve',
        platform === 'ios' ? 'apple' : platform,
      );
      const { dependencies } = await autolink('react-native-config', platform);
      const names = [
        ...modules.map((module) => module.packageName),
        ...Object.keys(dependencies),
      ];
      const projects = [
        ...modules.flatMap((module) => module.projects ?? []),
        ...Object.values(dependencies).map(
          ({ platforms }) => platforms[platform],
        ),
      ];
      return { names: [...new Set(names)].sort(), modules, projects };
    },
  };
}

/** Android's manifest merger, for permissions: the first manifest to name one decides. */
export function mergedPermissions(manifests) {
  const granted = new Map();
  for (const { manifest } of manifests) {
    const entries = ['uses-permission', 'uses-permission-sdk-23'].flatMap(
      (tag) => manifest[tag] ?? [],
    );
    for (const { $ } of entries) {
      const name = $['android:name'].replace('android.permission.', '');
      if (!granted.has(name)) granted.set(name, $['tools:node'] !== 'remove');
    }
  }
  return [...granted.keys()].filter((name) => granted.get(name)).sort();
}
