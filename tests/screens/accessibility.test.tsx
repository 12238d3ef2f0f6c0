import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildHijack, buildPlan } from '@/tests/support/records';

import { advanceTime, launchApp, logHijack, pressButton, pressControl, saveMoods } from './support';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch|slider)$/;

test.each([
  '/',
  '/log',
  '/library',
  '/dashboard',
  '/profile',
  '/hijack',
  '/dump',
  '/urge',
  '/plans',
  '/paywall',
])('every control on %s has a name', async (url) => {
  await launchApp({ url, hijacks: [buildHijack()], plans: [buildPlan()] });
  const namedControls = screen.getAllByRole(CONTROL_ROLES, { name: /\w/ });
  expect(namedControls).toHaveLength(screen.getAllByRole(CONTROL_ROLES).length);
});

test('the current tab is marked as selected', async () => {
  await launchApp({ url: '/log' });
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/log/);
});

test('a chosen rating is marked as checked', async () => {
  await launchApp({ url: '/hijack' });
  await pressControl('radio', 'Intensity: 4 of 5');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Intensity: 4 of 5');
});

test('a field error is announced', async () => {
  await launchApp({ url: '/hijack' });
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name what set it off.');
});

test('a toast is announced', async () => {
  await launchApp();
  await logHijack();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Logged. Naming it is the work.',
  );
});

test.each([
  [false, 0.78],
  [true, 1],
])('with Reduce Motion %s, the rings end an exhale at scale %f', async (isMotionReduced, scale) => {
  await launchApp({ url: '/urge', phoneState: { isMotionReduced } });
  await advanceTime(9_000);
  expect(screen.getByTestId('breath-rings')).toHaveStyle({ transform: [{ scale }] });
});

test('case 16: the completion sheet can be filled in at 320 pt and font scale 2', async () => {
  await launchApp({ phoneState: { width: 320, fontScale: 2 } });
  await pressButton('Done: Morning');
  await saveMoods(1, 5);
  expect(screen.getByText('Morning · mood 1 to 5')).toBeVisible();
});
