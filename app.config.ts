import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.balladry';
const BACKGROUND_COLOR = '#14102A';

/** Invite links use the server's host, which serves the universal-link association files. */
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;

const config: ExpoConfig = {
  name: 'Balladry',
  slug: 'balladry',
  scheme: 'balladry',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
          },
        ]
      : [],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Balladry turns a photo you choose into the opening of a story.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FFB74D' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: { bugsnag: { apiKey: process.env.BUGSNAG_API_KEY } },
};

export default config;
