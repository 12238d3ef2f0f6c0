import { execFileSync } from 'node:child_process';

/** The iOS settings after every config plugin has run. */
const { ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { stdio: 'pipe' }),
);

test('audio is the only background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('Sign in with Apple is the only entitlement', () => {
  expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.applesignin']);
});

test('the only usage descriptions are Face ID and the development client’s local network', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual(['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
});
