import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'pk.saheli.app';
const ACTION_COLOR = '#1F7A55';
const BACKGROUND_COLOR = '#F4F2ED';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_MAPBOX_TOKEN',
  'EXPO_PUBLIC_HELPLINE_PHONE',
  'EXPO_PUBLIC_WHATSAPP_PHONE',
];

const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
if (missingSettings.length > 0) {
  throw new Error(
    `missing ${missingSettings.join(', ')}: copy .env.example to .env and fill it in`,
  );
}

const config: ExpoConfig = {
  name: 'Saheli',
  slug: 'saheli',
  scheme: 'saheli',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { ur: './assets/locales/ur.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // Queued messages and recent places must not be copied to a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACTION_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: without it, expo-image-picker refuses to open the camera on
    // Android 9 and earlier.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    // supportsRTL stays unset: with it, iOS resets the direction to the system's on every launch,
    // overriding the language chosen in the app.
    ['expo-localization', { supportedLocales: ['en', 'ur'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Saheli uses your location to set your pickup and, if you drive, to show passengers where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Saheli uses the camera for the selfie that verifies a captain.',
        photosPermission: 'Saheli uses the photo that you choose as your profile photo.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACTION_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
