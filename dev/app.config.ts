// Lets an Expo config import another TypeScript file.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../app.config';

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { favicon: '../assets/favicon.png' },
  // This root only serves bundles; native builds and their assets come from the parent.
  android: { package: releaseConfig.android?.package },
  plugins: [],
};

export default config;
