const { withEntitlementsPlist } = require('expo/config-plugins');
const { version } = require('../../package.json');
const { APP_NAME, PALETTES } = require('tailwindcss/loadConfig')(require.resolve('./theme.ts'));

const appId = process.env.FAM_APP_ID || 'org.example.fixedassets';
const server = process.env.FAM_SERVER_URL ? new URL(process.env.FAM_SERVER_URL) : undefined;
if (server && server.protocol !== 'https:') throw new Error('FAM_SERVER_URL must start with https://.');

const cameraPermission = 'The camera scans asset tags and takes photos of assets.';
const faceIDPermission = 'Face ID unlocks the app when the app lock is on.';
const android = (...names) => names.map((name) => `android.permission.${name}`);

/** Alerts are scheduled on the device, so the push entitlement that expo-notifications adds is not needed. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = () => ({
  name: APP_NAME,
  slug: 'fixed-assets',
  version,
  scheme: 'fixedassets',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  extra: { serverUrl: server?.origin },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    associatedDomains: server && [`webcredentials:${server.hostname}`],
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.brand,
    },
    // The device's copy is encrypted under a key that never leaves the phone, so a backup of it is of no use.
    allowBackup: false,
    permissions: android('CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'),
    // Libraries declare these for features that the app does not use.
    blockedPermissions: android(
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/favicon.png',
    themeColor: PALETTES.light.brand,
  },
  // Expo's static files go under assets/, which at the root would collide with the API's GET /assets.
  experiments: { baseUrl: '/app' },
  plugins: [
    // A plugin listed earlier has the last word.
    withoutPush,
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission: 'Photos that you choose are attached to an asset.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PALETTES.light.brand }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: PALETTES.light.ground,
        dark: { backgroundColor: PALETTES.dark.ground },
      },
    ],
    '@config-plugins/react-native-pdf',
  ],
});
