const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

/** Laid over the generated android/app/src, folder for folder. */
const SOURCES = 'plugins/privateAndroid';

const withSources = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await fs.cp(
        path.join(projectRoot, SOURCES),
        path.join(platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return mod;
    },
  ]);

const withExtractionRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

/** No network in a release build, and no copy of the records on another device. */
module.exports = (config) => withExtractionRules(withSources(config));
