import { readdirSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getButton, launchApp, pressButton, restartApp } from './support';

const PUBLIC_ROUTES = ['privacy', 'terms', 'support', '+not-found'];

const journalUrls = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => path.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace('[id]', 'any-id'))
  .filter((route) => !PUBLIC_ROUTES.includes(route))
  .map((route) => `/${route}`);

test.each(journalUrls)('%s shows Welcome when signed out', async (url) => {
  await launchApp({ url, isSignedIn: false });
  expect(getButton('Sign in with Apple')).toBeVisible();
});

test.each(['/no-such-route', '/hijacks/2027-01-01_gone', '/rituals/gone', '/dump?date=soon'])(
  '%s says that nothing is there and leads back to Today',
  async (url) => {
    await launchApp({ url });
    expect(screen.getByText('There’s nothing here.')).toBeVisible();

    await pressButton('Go back');

    expect(screen.getByText('good morning, Sam')).toBeVisible();
  },
);

test('a render error is reported, and Retry reopens the app', async () => {
  const services = await launchApp();
  const error = new Error('The editor failed to render');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const editor = jest.spyOn(services, 'RichEditor').mockImplementation(() => {
    throw error;
  });
  await pressButton('Brain dump');
  expect(services.reportError).toHaveBeenCalledWith(error);
  editor.mockRestore();
  consoleError.mockRestore();

  await pressButton('Retry');

  expect(screen.queryByText('Halflight hit an error.')).toBeNull();
});

test('unreadable storage shows an error until Retry succeeds', async () => {
  const services = await launchApp();
  const getAllKeys = jest.spyOn(services.storage, 'getAllKeys');
  getAllKeys.mockRejectedValueOnce(new Error('The read failed'));
  await restartApp(services);
  expect(screen.getByText('Your journal didn’t open.')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByText('good morning, Sam')).toBeVisible();
});
