import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  fillField,
  getButton,
  launchApp,
  listUploadedRecords,
  logHijack,
  pressButton,
  setConnected,
} from './support';

const STATEMENT = 'I don’t want to be alive';

test.each([
  ['/hijack', 'What followed · optional'],
  ['/dump', 'Editor'],
  ['/plan', 'Then I'],
  ['/custom-ritual', 'Step 1'],
  ['/about-you', 'Your Shadow · optional'],
])('a self-harm phrase on %s shows the crisis card', async (url, label) => {
  await launchApp({ url });
  await fillField(label, STATEMENT);
  expect(await screen.findByText('Call 116 123')).toBeVisible();
});

test('a self-harm phrase in a ritual note shows the crisis card', async () => {
  await launchApp();
  await pressButton('Done: Morning');
  await fillField('Note', STATEMENT);
  expect(await screen.findByText('Call 116 123')).toBeVisible();
});

test('the card never blocks a save, and follows the member to Today', async () => {
  const services = await launchApp();
  await logHijack(STATEMENT);

  expect(await listUploadedRecords(services, 'hijacks')).toHaveLength(1);
  expect(screen.getByText('Call 116 123')).toBeVisible();
});

test('above the keyboard, the editor’s card is one line that leads to the contacts', async () => {
  await launchApp({ url: '/dump', phoneState: { isKeyboardVisible: true } });
  await fillField('Editor', STATEMENT);
  await pressButton('Call or text someone now');
  expect(getButton('Call 116 123')).toBeVisible();
});

test('an idiom shows no card', async () => {
  await launchApp({ url: '/hijack' });
  await fillField('Trigger', 'this deadline is killing me');
  await advanceTime(1_000);
  expect(screen.queryByText('Call 116 123')).toBeNull();
});

test.each([
  ['US', 'Call 988', 'tel:988'],
  ['GB', 'Text SHOUT to 85258', 'sms:85258&body=SHOUT'],
  ['BR', 'Find a helpline near you', 'https://findahelpline.com'],
])('Profile offers region %s "%s", also offline', async (regionCode, label, expectedUrl) => {
  await launchApp({ url: '/profile', phoneState: { regionCode } });
  await setConnected(false);
  await pressButton('Crisis support');

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});
