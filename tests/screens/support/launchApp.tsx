import '@/locales/i18n';

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/lib/services/services';
import { buildProfile } from '@/tests/support/records';

import { advanceTime } from './actions';
import { phone, resetPhone } from './mockPhone';
import { createTestServices } from './testServices';

export const SUBSCRIBED = {
  entitlementActive: true,
  entitlementExpiresAt: Date.parse('2027-03-10T12:00Z'),
};

// expo-router installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () =>
  phone.getState().isMotionReduced;

async function renderApp(services, url = '/') {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl: url, wrapper });
  await advanceTime(0);
}

/**
 * Starts the whole app at the local time `now` and returns its services. The server holds `profile`
 * (null for a new account) and the records of each further option named after a collection.
 */
export async function launchApp({
  now = '2027-02-10T08:00',
  url,
  profile = {},
  isSignedIn = true,
  permission = 'undetermined',
  phoneState,
  configureServices,
  ...recordsByCollection
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  jest.clearAllMocks();
  resetPhone(phoneState);
  const services = createTestServices({ isSignedIn, permission });
  services.server.profile = profile && buildProfile(profile);
  Object.defineProperty(services.server, 'isReachable', {
    get: () => phone.getState().isConnected,
  });
  for (const [collectionName, records] of Object.entries(recordsByCollection)) {
    for (const record of records) services.server.putDocument(collectionName, record);
  }
  configureServices?.(services);
  await renderApp(services, url);
  return services;
}

/** Starts the app again on `url`, with the same device storage and server. */
export async function restartApp(services, url) {
  screen.unmount();
  await renderApp(services, url);
}
