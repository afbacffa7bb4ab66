import type { ExpoConfig } from 'expo/config';

import type { AppSettings } from './src/services/appSettings';

const PRIMARY_COLOR = '#2563EB';
const LIGHT_BACKGROUND_COLOR = '#F8FAFC';
const DARK_BACKGROUND_COLOR = '#0B1120';

/** A variable that is blank, as in .env.example, counts as unset. */
function readVariable(name: string): string | undefined {
  return process.env[name] || undefined;
}

const applicationId = readVariable('APPLICATION_ID') ?? 'com.chalkline.app';

const appSettings: AppSettings = {
  apiUrl: readVariable('EXPO_PUBLIC_API_URL'),
  sentryDsn: readVariable('EXPO_PUBLIC_SENTRY_DSN'),
  appleClientId: readVariable('EXPO_PUBLIC_APPLE_CLIENT_ID'),
  googleClientId: readVariable('EXPO_PUBLIC_GOOGLE_CLIENT_ID'),
};

// Google sign-in runs on Android only, where it needs no config plugin.
const plugins: NonNullable<ExpoConfig['plugins']> = [
  'expo-apple-authentication',
  'expo-localization',
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 112,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: PRIMARY_COLOR, defaultChannel: 'messages' },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Take job site photos to send to your crew and client.',
      photosPermission: 'Choose job site photos to send to your crew and client.',
      microphonePermission: false,
    },
  ],
];

// The plugin adds a source map upload, which fails a release build that has no Sentry project.
if (appSettings.sentryDsn) {
  plugins.push([
    '@sentry/react-native/expo',
    { organization: readVariable('SENTRY_ORG'), project: readVariable('SENTRY_PROJECT') },
  ]);
}

const config: ExpoConfig = {
  name: 'Chalkline',
  slug: 'chalkline',
  scheme: 'chalkline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet requires this text.
      NSPhotoLibraryAddUsageDescription: 'Save job photos and plans to your phone.',
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: readVariable('GOOGLE_SERVICES_FILE'),
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins,
  extra: appSettings,
};

export default config;
