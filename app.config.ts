// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { COLORS } from './constants/theme';

const bundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER ?? 'app.halflight.journal';

const config: ExpoConfig = {
  name: 'Halflight',
  slug: 'halflight',
  version: '1.0.0',
  scheme: 'halflight',
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.background,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier,
    supportsTablet: false,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 132, backgroundColor: COLORS.background },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Halflight uses Face ID to keep your journal locked.' },
    ],
    ['react-native-audio-api', { iosBackgroundMode: true }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    IOS_BUNDLE_IDENTIFIER: bundleIdentifier,
    SENTRY_DSN: process.env.SENTRY_DSN,
  },
};

export default config;
