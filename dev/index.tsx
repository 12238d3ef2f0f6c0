import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { App } from '@/components/App';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { createFirebaseServices } from '@/lib/firebase/firebaseServices';
import type { Services } from '@/lib/services/services';

import { DevMenu } from './controls/DevMenu';
import { TestLoginChooser } from './controls/TestLoginChooser';
import { createEmulatorClients } from './emulatorClients';
import { createFakeApple } from './fakes/fakeApple';
import { createFakePush } from './fakes/fakePush';
import { createFakeSubscription } from './fakes/fakeSubscription';
import { createPreviewServices } from './preview/createPreviewServices';

const isPreview = Platform.OS === 'web';

function reportError(error: unknown): void {
  console.info('Reported error:', error);
}

// On a phone, the emulators run on the machine that serves the bundle.
const clients = isPreview
  ? createEmulatorClients({ persistence: browserLocalPersistence })
  : createEmulatorClients({
      persistence: getReactNativePersistence(AsyncStorage),
      host: Constants.expoConfig?.hostUri?.split(':')[0],
    });
const firebaseServices = createFirebaseServices(clients, reportError);
const apple = createFakeApple();
const push = createFakePush();
const subscription = createFakeSubscription({
  storage: AsyncStorage,
  serverFunctions: firebaseServices.functions,
});

const services: Services = {
  ...(isPreview ? createPreviewServices(push) : createDeviceServices()),
  ...firebaseServices,
  storage: AsyncStorage,
  reportError,
  apple,
  createSubscription: (remote, member) => subscription.createService(member, remote),
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <DevMenu subscription={subscription} push={isPreview ? push : null} />
    <TestLoginChooser apple={apple} />
  </>
));
