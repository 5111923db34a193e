const { existsSync } = require('node:fs');
const path = require('node:path');
const { getConfig } = require('expo/config');

const appDirectory = path.join(__dirname, '..');

// Expo reads `.env` from this directory, but the Maps SDK keys of the installed development build
// are in the app's.
const environmentFile = path.join(appDirectory, '.env');
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

// Plugins configure the native projects, which are generated from the app's directory.
const { exp: appConfig } = getConfig(appDirectory, { skipPlugins: true });
const icon = path.posix.join('..', appConfig.icon);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  icon,
  platforms: [...appConfig.platforms, 'web'],
  ios: { bundleIdentifier: appConfig.ios.bundleIdentifier },
  android: { package: appConfig.android.package },
  web: { output: 'single', favicon: icon },
};
