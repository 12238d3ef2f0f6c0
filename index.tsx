import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '@/components/App';
import { MissingSettingsScreen } from '@/components/shell/MissingSettingsScreen';
import { createAppleSignIn } from '@/lib/device/appleSignIn';
import { parseAppSettings, type AppSettings } from '@/lib/device/appSettings';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { createSentryReporter } from '@/lib/device/sentryReporter';
import { createServerSubscription } from '@/lib/device/serverSubscription';
import { createFirebaseClients } from '@/lib/firebase/firebaseClients';
import { createFirebaseServices } from '@/lib/firebase/firebaseServices';
import type { Services } from '@/lib/services/services';

function createServices(settings: AppSettings): Services {
  const reportError = createSentryReporter(settings.SENTRY_DSN);
  const firebaseApp = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  const clients = createFirebaseClients(firebaseApp, getReactNativePersistence(AsyncStorage));
  return {
    ...createDeviceServices(),
    ...createFirebaseServices(clients, reportError),
    storage: AsyncStorage,
    reportError,
    apple: createAppleSignIn({
      firebaseApiKey: settings.FIREBASE_API_KEY,
      bundleIdentifier: settings.IOS_BUNDLE_IDENTIFIER,
    }),
    createSubscription: createServerSubscription,
  };
}

const { settings, missingKeys } = parseAppSettings(Constants.expoConfig?.extra);
const services = settings && createServices(settings);

registerRootComponent(() =>
  services ? <App services={services} /> : <MissingSettingsScreen missingKeys={missingKeys} />,
);
