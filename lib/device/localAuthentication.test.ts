import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { localAuthentication } from './localAuthentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('security level %s gives availability %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  expect(await localAuthentication.isAvailable()).toBe(expected);
});

test.each([true, false])('authenticate resolves to the system’s result %s', async (success) => {
  authenticateAsync.mockResolvedValue({ success });
  expect(await localAuthentication.authenticate('Unlock')).toBe(success);
});
