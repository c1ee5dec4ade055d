import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../..');

function runExpo(binaryName, commandArguments, environment = {}) {
  return promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...commandArguments],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
    },
  );
}

async function readExpoJson(binaryName, ...commandArguments) {
  return JSON.parse((await runExpo(binaryName, [...commandArguments, '--json'])).stdout);
}

const resolveModules = async (platform) =>
  (await readExpoJson('autolinking', 'resolve', '--platform', platform)).modules;

/** Returns the manifests of the Expo modules and React Native libraries that Gradle links. */
async function readLibraryManifests() {
  const { dependencies } = await readExpoJson(
    'autolinking',
    'react-native-config',
    '--platform',
    'android',
  );
  const projects = [
    ...(await resolveModules('android')).flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifestPaths = projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(
    manifestPaths.map((manifestPath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );
}

/** Returns the permissions that remain when Gradle merges `manifests`. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

let ios;
let android;

beforeAll(async () => {
  ({ ios, android } = (
    await readExpoJson('cli', 'config', '--type', 'introspect')
  )._internal.modResults);
});

test('Android requests only the permissions that the app uses', async () => {
  const manifests = [android.manifest, ...(await readLibraryManifests())];

  expect(mergePermissions(manifests)).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android backup is off', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has usage descriptions for the camera and photos only', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('photograph meals'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('estimate a meal'),
  });
});

test('iOS has no entitlement or background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('every image that app.json names exists', () => {
  const imagePaths = readFileSync(path.join(MOBILE_DIRECTORY, 'app.json'), 'utf8').match(
    /[^"]+\.png/g,
  );

  expect(
    imagePaths.filter((imagePath) => !existsSync(path.join(MOBILE_DIRECTORY, imagePath))),
  ).toEqual([]);
});

test.each(['apple', 'android'])('autolinking finds the billing module on %s', async (platform) => {
  const modules = await resolveModules(platform);

  const billingModule = modules.find(({ packageName }) => packageName === 'store-billing');
  expect(JSON.stringify(billingModule)).toContain('StoreBillingModule');
});

test.each([undefined, 'http://example.com'])(
  'a native build stops if EXPO_PUBLIC_SERVER_URL is %s',
  async (serverUrl) => {
    const bundlePath = path.join(tmpdir(), 'weektide-unwritten.bundle');
    const commandArguments = [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--bundle-output',
      bundlePath,
    ];

    const build = runExpo('cli', commandArguments, { EXPO_PUBLIC_SERVER_URL: serverUrl });

    await expect(build).rejects.toThrow(`must start with https://, received ${serverUrl}`);
  },
);
