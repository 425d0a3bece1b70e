// Runs `expo prebuild` on a temporary copy of the project, so ./ios and ./android stay untouched.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, it } from 'node:test';

const API_HOST = 'api.laqta.example';
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'laqta-prebuild-'));

function runCommand(command, args, options) {
  return execFileSync(command, args, { encoding: 'utf8', ...options });
}

function readGeneratedFile(...segments) {
  return fs.readFileSync(path.join(projectDirectory, ...segments), 'utf8');
}

function findLibraryFiles(pattern) {
  return runCommand('find', ['node_modules', '-path', pattern]).trim().split('\n');
}

function readLibraryManifests() {
  return [
    ...findLibraryFiles('*/src/main/AndroidManifest.xml').map((file) =>
      fs.readFileSync(file, 'utf8'),
    ),
    ...findLibraryFiles('*.aar').map((file) =>
      runCommand('unzip', ['-p', file, 'AndroidManifest.xml']),
    ),
  ];
}

/** Applies the manifest merger's rule: every declaration counts unless a manifest removes it. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const parseName = (element) => element.match(/android:name="(?:[\w.]+\.)?(\w+)"/)[1];
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(parseName);
  const declaredNames = [...new Set(elements.map(parseName))];
  return declaredNames.filter((name) => !removedNames.includes(name)).sort();
}

function listUsageDescriptionKeys(text) {
  return text.match(/NS\w+UsageDescription/g).sort();
}

before(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'native']) {
    fs.cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_API_URL: `https://${API_HOST}` },
  });
});

after(() => fs.rmSync(projectDirectory, { recursive: true }));

it('requests only the Android permissions that the app uses', () => {
  const appManifest = readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');

  assert.deepEqual(mergePermissions([appManifest, ...readLibraryManifests()]), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('declares only the expected iOS usage descriptions', () => {
  assert.deepEqual(listUsageDescriptionKeys(readGeneratedFile('ios/Laqta/Info.plist')), [
    'NSCameraUsageDescription',
    // expo-dev-client adds this key, and a build phase that removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it("replaces the libraries' default iOS usage descriptions", () => {
  assert.doesNotMatch(readGeneratedFile('ios/Laqta/Info.plist'), /Allow \$\(PRODUCT_NAME\)/);
});

it('translates every iOS usage description into Arabic', () => {
  const [arabicKeys, englishKeys] = ['ar', 'en'].map((locale) =>
    listUsageDescriptionKeys(
      readGeneratedFile(`ios/Laqta/Supporting/${locale}.lproj/InfoPlist.strings`),
    ),
  );

  assert.deepEqual(arabicKeys, englishKeys);
});

it('names the app in Arabic on both platforms', () => {
  assert.match(
    readGeneratedFile('ios/Laqta/Supporting/ar.lproj/InfoPlist.strings'),
    /CFBundleDisplayName"? = "لقطة"/,
  );
  assert.match(
    readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'res/values-b+ar/strings.xml'),
    /name="app_name">"لقطة"/,
  );
});

it('registers shared links on the API host on both platforms', () => {
  const entitlements = readGeneratedFile('ios/Laqta/Laqta.entitlements');
  const appManifest = readGeneratedFile(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');

  assert.ok(entitlements.includes(`applinks:${API_HOST}`));
  assert.ok(appManifest.includes(`android:host="${API_HOST}" android:pathPrefix="/l/"`));
});

it('adds the notification icon and the Maven repository that Notifee needs', () => {
  const iconPath = `${ANDROID_SOURCE_DIRECTORY}/res/drawable-xxxhdpi/notification_icon.png`;

  assert.ok(fs.existsSync(path.join(projectDirectory, iconPath)));
  assert.match(readGeneratedFile('android/gradle.properties'), /@notifee\/react-native\/android/);
});
