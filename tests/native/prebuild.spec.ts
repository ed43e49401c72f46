import { version } from '../../package.json';
import { copyProject, mergedPermissions } from './support/prebuild';

// A new name here is new native code in the app: read it for what it sends.
const LINKED_ON_BOTH = `
  @expo/dom-webview @expo/log-box @react-native-community/slider expo expo-asset
  expo-audio expo-constants expo-contacts expo-crypto expo-file-system expo-font
  expo-haptics expo-keep-awake expo-linking expo-localization expo-location
  expo-modules-core expo-sms expo-splash-screen expo-system-ui
  react-native-fast-tflite react-native-gesture-handler react-native-mmkv
  react-native-nitro-image react-native-nitro-modules react-native-reanimated
  react-native-safe-area-context react-native-screens react-native-svg
  react-native-vision-camera react-native-vision-camera-worklets
  react-native-volume-manager react-native-worklets
`
  .trim()
  .split(/\s+/);

const project = copyProject();
let android;
let ios;

beforeAll(async () => {
  await project.prebuild();
  [android, ios] = await Promise.all(['android', 'ios'].map(project.linkedOn));
}, 240_000);
afterAll(project.remove);

describe('Android', () => {
  const APP = 'android/app/src';

  async function permissionsOf(buildType) {
    const libraries = android.projects.map(
      ({ sourceDir }) => `${sourceDir}/src`,
    );
    const files = [APP, ...libraries]
      .flatMap((folder) =>
        [buildType, 'main'].map(
          (set) => `${folder}/${set}/AndroidManifest.xml`,
        ),
      )
      .filter(project.has);
    return mergedPermissions(await Promise.all(files.map(project.xml)));
  }

  it('gives a release exactly these permissions, and so no network', async () => {
    expect(await permissionsOf('release')).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'SEND_SMS',
      'VIBRATE',
    ]);
  });

  it('lets a debug build reach Metro', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  it('keeps its files out of backups and transfers', async () => {
    const { manifest } = await project.xml(`${APP}/main/AndroidManifest.xml`);
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });

    const noFiles = [
      {
        exclude: expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]),
      },
    ];
    expect(
      await project.xml(`${APP}/main/res/xml/data_extraction_rules.xml`),
    ).toEqual({
      'data-extraction-rules': {
        'cloud-backup': noFiles,
        'device-transfer': noFiles,
      },
    });
  });

  it('has its version, its themed icon and the Android that the camera needs', () => {
    expect(project.text('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
    expect(
      project.text(`${APP}/main/res/mipmap-anydpi-v26/ic_launcher.xml`),
    ).toContain('<monochrome');
    expect(project.text('android/gradle.properties')).toContain(
      'android.minSdkVersion=26',
    );
  });

  it('links exactly these modules', () => {
    const own = [
      'expo-status-bar',
      'react-native-vision-camera-face-detector',
      'unattended-sms',
    ];
    expect(android.names).toEqual([...LINKED_ON_BOTH, ...own].sort());
  });

  it('finds the Kotlin SMS module, which has the names that TypeScript calls', () => {
    const { sourceDir, modules } = android.projects.find(
      ({ name }) => name === 'unattended-sms',
    );
    const kotlin = project.text(
      `${sourceDir}/src/main/java/${modules[0].classifier.replaceAll('.', '/')}.kt`,
    );
    const adapter = project.text(
      require.resolve('~/services/platform/sms/unattendedSms'),
    );
    const namesIn = (source, pattern) =>
      [...source.matchAll(pattern)].map((match) => match[1]).sort();

    const offered = namesIn(kotlin, /(?:Name|AsyncFunction\S*)\("(\w+)"\)/g);
    expect(offered).toContain('sendAsync');
    expect(namesIn(adapter, /(?:Module>\('|radio\s*\.)(\w+)/g)).toEqual(
      offered,
    );
  });
});

describe('iOS', () => {
  const plist = () =>
    project.text('ios/Nightjar/Info.plist').replace(/>\s+</g, '><');

  it('explains exactly these permissions, each in its own words', () => {
    const texts = [
      ...plist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(\S+)/g),
    ];
    expect(texts.map(([, name, firstWord]) => [name, firstWord])).toEqual(
      ['Camera', 'Contacts', 'LocationWhenInUse', 'Motion'].map((name) => [
        name,
        'Nightjar',
      ]),
    );
  });

  it('has its version, turns with the mount, and does nothing in the background but sound', () => {
    expect(plist()).toContain(
      `<key>CFBundleShortVersionString</key><string>${version}<`,
    );
    expect(plist()).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(plist()).toContain(
      '<key>UIBackgroundModes</key><array><string>audio</string></array>',
    );
  });

  it('links exactly these modules, and so no ML Kit', () => {
    expect(ios.names).toEqual(
      [...LINKED_ON_BOTH, 'expo-modules-jsi', 'no-backup'].sort(),
    );
  });

  it('keeps the records out of backups from launch', () => {
    const { pods, appDelegateSubscribers } = ios.modules.find(
      ({ packageName }) => packageName === 'no-backup',
    );
    const swift = project.text(
      `${pods[0].podspecDir}/${appDelegateSubscribers[0]}.swift`,
    );
    expect(swift).toContain(
      `public class ${appDelegateSubscribers[0]}: ExpoAppDelegateSubscriber`,
    );
    expect(swift).toContain('isExcludedFromBackup = true');
  });
});
