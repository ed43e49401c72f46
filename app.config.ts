import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.nightjar.drive';
const NIGHT_BLUE = '#0B1020';

const androidPermissions = (...names: string[]) =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Nightjar',
  slug: 'nightjar',
  version,
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        'Nightjar watches your eyes during a drive and sounds an alarm if they stay closed. No picture is saved or sent.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: NIGHT_BLUE,
    },
    permissions: androidPermissions('CAMERA', 'VIBRATE'),
    // Expo's template and the libraries' plugins ask for these.
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ),
  },
  plugins: [
    './plugins/withPrivateAndroid',
    // The face detector needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-audio',
      {
        enableBackgroundPlayback: true,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Nightjar reads the name and number of the one emergency contact that you pick.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nightjar adds your location to the text that it sends to your emergency contacts.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, so the App Store wants this text.
        motionUsagePermission:
          'Nightjar never asks for or uses your motion activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: NIGHT_BLUE,
      },
    ],
  ],
};

export default config;
