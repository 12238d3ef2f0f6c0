import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHijack } from '@/tests/support/records';

import { emitEvent, fillField, fillHijack, launchApp, pressButton } from './support';

describe.each(['/hijack', '/urge'])('a link to %s', (url) => {
  test('that launches the app closes to Today', async () => {
    await launchApp({ url });
    await pressButton('Close');
    expect(screen.getByText('good morning, Sam')).toBeVisible();
  });

  test('that arrives on another tab closes to Today', async () => {
    await launchApp({ url: '/library' });
    await emitEvent(() => router.navigate(url));
    await pressButton('Close');
    expect(screen.getByText('good morning, Sam')).toBeVisible();
  });
});

test('saving a hijack that a link opened lands on Today', async () => {
  await launchApp({ url: '/hijack' });
  await fillHijack();
  await pressButton('Save');
  expect(screen.getByText('good morning, Sam')).toBeVisible();
});

test('a link to /hijack starts a new hijack while another is being edited', async () => {
  await launchApp({ url: '/log', hijacks: [buildHijack({ trigger: 'late email' })] });
  await pressButton('late email');
  await fillField('Trigger', 'unsaved edit');

  await emitEvent(() => router.navigate('/hijack'));

  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue('');
  expect(
    screen.getByDisplayValue('unsaved edit', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('a link with a repeated parameter still opens the form', async () => {
  await launchApp({ url: '/hijack?trigger=rain&trigger=traffic' });
  expect(screen.getByLabelText('Trigger')).toHaveDisplayValue('rain,traffic');
});
