import { parseAppSettings } from './appSettings';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
  IOS_BUNDLE_IDENTIFIER: 'app.example',
};

test('the Sentry DSN is optional', () => {
  expect(parseAppSettings(SETTINGS)).toEqual({ settings: SETTINGS, missingKeys: [] });
});

test('absent and empty settings are named', () => {
  const { missingKeys } = parseAppSettings({
    ...SETTINGS,
    FIREBASE_API_KEY: '',
    FIREBASE_APP_ID: undefined,
  });
  expect(missingKeys).toEqual(['FIREBASE_API_KEY', 'FIREBASE_APP_ID']);
});
