import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.windfirm';
const BRAND_COLOR = '#0F4A2F';
const ASYNC_STORAGE_LIMIT_MB = 2048;
const CAMERA_PERMISSIONS = {
  cameraPermission: 'Windfirm uses the camera to sight, scan and photograph trees.',
  microphonePermission: false,
};

const PERMISSION_PLUGINS: Plugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Windfirm uses your location to record where a tree stands, show the trees near you and find north for a scan.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
    },
  ],
  [
    'react-native-ble-manager',
    {
      neverForLocation: true,
      bluetoothAlwaysPermission:
        'Windfirm uses Bluetooth to receive readings from your range finder or altimeter.',
    },
  ],
  [
    'expo-sensors',
    {
      motionPermission: 'Windfirm reads the tilt and air pressure sensors to measure tree height.',
    },
  ],
  [
    'expo-camera',
    { ...CAMERA_PERMISSIONS, recordAudioAndroid: false, barcodeScannerEnabled: false },
  ],
  [
    'expo-image-picker',
    {
      ...CAMERA_PERMISSIONS,
      photosPermission: 'Windfirm adds the photos that you choose to an assessment.',
    },
  ],
];

/** These fail without a Firebase service file. */
const FIREBASE_PLUGINS: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

/** Android limits AsyncStorage to 6 MB unless this Gradle property raises the limit. */
const withAsyncStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });

/** Expo loads this module once, and may set the environment only afterwards. */
export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
  const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;
  const hasFirebase = Boolean(androidFirebaseFile || iosFirebaseFile);

  // Expo sets NODE_ENV before it bundles a release, also under Xcode and Gradle.
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, got ${apiUrl}`,
    );
  }

  return withAsyncStorageLimit({
    name: 'Windfirm',
    slug: 'windfirm',
    scheme: 'windfirm',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      googleServicesFile: iosFirebaseFile,
      supportsTablet: true,
      // The clinometer and the scanner read sensors in portrait axes; Split View would rotate them.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: androidFirebaseFile,
      // A backup would copy the session token out of AsyncStorage.
      allowBackup: false,
      // Without this, expo-sensors samples at 5 Hz from Android 12, too slowly for the clinometer.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: [
        // expo-sensors declares this for its pedometer.
        'android.permission.ACTIVITY_RECOGNITION',
        // Expo's template declares this for the debug overlay; the debug manifest adds it again.
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
      ],
      ...PERMISSION_PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
      ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
    experiments: { reactCompiler: true },
    extra: { apiUrl, hasFirebase, hasAndroidMapsKey: Boolean(androidMapsApiKey) },
  });
}
