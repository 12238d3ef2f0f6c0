import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { buildHijack } from '@/tests/support/records';

import {
  emitEvent,
  launchApp,
  pickTime,
  pressButton,
  queryButton,
  saveMoods,
  setAppState,
} from './support';

function listDueTimes({ reminderScheduler }) {
  return reminderScheduler.state
    .getState()
    .reminders.map(({ dueAt }) => new Date(dueAt).toISOString().slice(0, 16));
}

test('changing a time reschedules the reminders', async () => {
  const services = await launchApp({ url: '/profile', permission: 'granted' });
  await pressButton('Evening reminder');
  await pickTime('2027-02-10T22:15');
  expect(listDueTimes(services)[0]).toBe('2027-02-10T22:15');
});

test('case 10: a morning done at 06:40 cancels only today’s reminder', async () => {
  const services = await launchApp({ now: '2027-02-10T06:40', permission: 'granted' });
  await pressButton('Done: Morning');
  await saveMoods(2, 4);
  expect(listDueTimes(services).slice(0, 2)).toEqual(['2027-02-10T21:00', '2027-02-11T07:00']);
});

test.each(['/profile', '/log'])(
  'case 15: %s shows 21:00 as 9:00 PM on a 12-hour device',
  async (url) => {
    const hijacks = [buildHijack({ localDate: '2027-02-09', localTime: '21:00' })];
    await launchApp({ url, hijacks, phoneState: { uses24hourClock: false } });
    expect(screen.getByText('9:00 PM')).toBeVisible();
  },
);

test('denied permission links to Settings', async () => {
  await launchApp({ url: '/profile', permission: 'denied' });
  await pressButton('Enable in Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('returning from Settings rechecks the permission', async () => {
  const services = await launchApp({ url: '/profile', permission: 'denied' });
  expect(listDueTimes(services)).toEqual([]);
  await setAppState('background');
  services.push.controls.setState({ permission: 'granted' });

  await setAppState('active');

  expect(queryButton('Enable in Settings')).toBeNull();
  expect(listDueTimes(services)[0]).toBe('2027-02-10T21:00');
});

test.each(['/library', '/rituals/unclench'])(
  'tapping a reminder on %s opens Today',
  async (url) => {
    const { reminderScheduler } = await launchApp();
    await emitEvent(() => router.navigate(url));
    await emitEvent(reminderScheduler.simulateTap);
    expect(screen.getByText('good morning, Sam')).toBeVisible();
  },
);
