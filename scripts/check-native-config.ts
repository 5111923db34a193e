// Generates both native projects from a temporary copy of the app and asserts their configuration.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGES } from '@hereabouts/shared/constants';

const APP_DIRECTORY = 'apps/mobile';
const EXCLUDED_PATHS = ['ios', 'android', 'node_modules', '.expo', 'dist', 'dev'];
const IOS_MAPS_KEY = 'test-ios-maps-key';
const ANDROID_MAPS_KEY = 'test-android-maps-key';
const IOS_USAGE_KEYS = [
  'NSContactsUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];
// The libraries' own permissions are merged in later, by Gradle.
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_CONTACTS',
  'VIBRATE',
];
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
  'WRITE_EXTERNAL_STORAGE',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hereabouts-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, APP_DIRECTORY);

function copyProject(): void {
  cpSync(APP_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (sourcePath) => !EXCLUDED_PATHS.includes(path.relative(APP_DIRECTORY, sourcePath)),
  });
  for (const modulesPath of ['node_modules', `${APP_DIRECTORY}/node_modules`].filter(existsSync)) {
    symlinkSync(path.resolve(modulesPath), path.join(temporaryDirectory, modulesPath), 'junction');
  }
}

function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[]): string {
  const binaryPath = path.resolve('node_modules/expo/bin', binaryName);
  return execFileSync(process.execPath, [binaryPath, ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      GOOGLE_MAPS_IOS_SDK_KEY: IOS_MAPS_KEY,
      GOOGLE_MAPS_ANDROID_SDK_KEY: ANDROID_MAPS_KEY,
    },
  });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), 'utf8');
}

function assertIncludes(filePath: string, expectedText: string): void {
  assert.ok(readProjectFile(filePath).includes(expectedText), `${filePath} lacks ${expectedText}`);
}

/** Compares the first capture group of every match with `expectedValues`, in any order. */
function assertMatches(filePath: string, pattern: RegExp, expectedValues: readonly string[]): void {
  const values = [...readProjectFile(filePath).matchAll(pattern)].map(([, value]) => value);
  assert.deepEqual({ [filePath]: values.toSorted() }, { [filePath]: expectedValues.toSorted() });
}

function buildPlistArrayPattern(key: string): RegExp {
  return new RegExp(`(?<=<key>${key}</key>(?:(?!</array>).)*)<string>(.*?)</string>`, 'gs');
}

function checkIosProject(): void {
  const infoPlist = 'ios/Hereabouts/Info.plist';
  // expo-dev-client removes its local network key from release builds.
  const expectedUsageKeys = [...IOS_USAGE_KEYS, 'NSLocalNetworkUsageDescription'];
  assertMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g, expectedUsageKeys);
  assertMatches(infoPlist, buildPlistArrayPattern('UIBackgroundModes'), ['location']);
  assertMatches(infoPlist, buildPlistArrayPattern('CFBundleLocalizations'), LANGUAGES);
  assertMatches(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<(\w+)\/>/g, ['false']);
  assertIncludes(infoPlist, '<key>UIApplicationSceneManifest</key>');
  assertMatches('ios/Hereabouts/Hereabouts.entitlements', /<key>(.+)<\/key>/g, []);
  assertIncludes('ios/Hereabouts/AppDelegate.swift', `provideAPIKey("${IOS_MAPS_KEY}")`);
  assertIncludes('ios/Podfile', 'react-native-maps/Google');
  for (const language of LANGUAGES) {
    const stringsFile = `ios/Hereabouts/Supporting/${language}.lproj/InfoPlist.strings`;
    // Prebuild does not escape double quotes, so a value that contains one must not match.
    assertMatches(stringsFile, /^"?(\w+)"? = "[^"]+";$/gm, IOS_USAGE_KEYS);
  }
}

function checkAndroidProject(): void {
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  const requestedPattern = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g;
  const blockedPattern = /<uses-permission android:name="[\w.]+\.(\w+)"(?=[^>]*"remove")/g;
  assertMatches(manifest, requestedPattern, ANDROID_PERMISSIONS);
  assertMatches(manifest, blockedPattern, BLOCKED_ANDROID_PERMISSIONS);
  assertIncludes(manifest, `geo.API_KEY" android:value="${ANDROID_MAPS_KEY}"`);
  assertMatches('android/app/src/main/res/xml/locales_config.xml', /name="(.+)"/g, LANGUAGES);
  for (const resourceName of ['backup_rules', 'data_extraction_rules']) {
    assertIncludes(manifest, `"@xml/${resourceName}"`);
    assertIncludes(`android/app/src/main/res/xml/${resourceName}.xml`, 'path="offline-photos"');
  }
  assertIncludes('android/gradle.properties', 'AsyncStorage_db_size_in_MB=200');
}

function checkAutolinking(platform: 'apple' | 'android'): void {
  const modulesJson = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json']);
  assert.ok(
    modulesJson.includes('StoreBillingModule'),
    `store-billing is not linked on ${platform}`,
  );
}

try {
  copyProject();
  runExpoBinary('cli', ['prebuild', '--no-install', '--platform', 'all']);
  checkIosProject();
  checkAndroidProject();
  checkAutolinking('apple');
  checkAutolinking('android');
  console.log('The iOS and Android projects have the expected configuration.');
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
