import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';

/** The native settings as the plugins leave them. This needs no SDK and writes no files. */
const introspect = (env: Record<string, string>) =>
  spawnSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });

let config, native;
beforeAll(() => {
  config = JSON.parse(
    introspect({ FAM_APP_ID: 'com.example.assets', FAM_SERVER_URL: 'https://assets.example.com/' }).stdout,
  );
  native = config._internal.modResults;
});

test('iOS asks for the camera, photos and Face ID in our words, and has no push or plain HTTP', () => {
  const { infoPlist, entitlements } = native.ios;
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: expect.stringContaining('asset tags'),
    NSFaceIDUsageDescription: expect.stringContaining('app lock'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('asset'),
  });
  expect(entitlements).toEqual({
    'com.apple.developer.associated-domains': ['webcredentials:assets.example.com'],
  });
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android declares only the permissions that are used', () => {
  const declared = native.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(declared.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // Android 9 and older take a photo only with this.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("both platforms build SQLCipher, and the app's data stays out of Android's backups", () => {
  expect(native.ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  expect(native.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.sqlite.useSQLCipher',
    value: 'true',
  });
  expect(native.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the icons are 1024 pixels square, and the splash picture exists', () => {
  const sizeOf = (path: string) =>
    [16, 20].map((at) => readFileSync(join(import.meta.dirname, path)).readUInt32BE(at));
  expect(sizeOf(config.icon)).toEqual([1024, 1024]);
  expect(sizeOf(config.android.adaptiveIcon.foregroundImage)).toEqual([1024, 1024]);
  expect(sizeOf(config.plugins.find((plugin) => plugin?.[0] === 'expo-splash-screen')[1].image)).toEqual([
    512, 512,
  ]);
});

test("the build's id and server come from the environment, and a plain-text server is refused", () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'com.example.assets' },
    android: { package: 'com.example.assets' },
    extra: { serverUrl: 'https://assets.example.com' },
  });
  expect(introspect({ FAM_SERVER_URL: 'http://assets.example.com' }).stderr).toContain(
    'must start with https://',
  );
});
