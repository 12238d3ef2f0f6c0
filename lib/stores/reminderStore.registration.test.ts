import { flushPromises, startReminderDevice } from '@/tests/support/reminderDevice';

const PHONE_FIELDS = {
  timezone: 'Europe/London',
  pushToken: 'phone-token',
  nextPushAt: Date.parse('2027-02-24T07:00Z'),
};

/** Opens a phone in London, then the same member's tablet in Tokyo. */
async function startTwoDevices(tabletPermission) {
  const phone = await startReminderDevice();
  const { remote } = phone;
  setTimeZone('Asia/Tokyo');
  const tablet = await startReminderDevice({
    remote,
    token: 'tablet-token',
    permission: tabletPermission,
  });
  return { phone, tablet, remote };
}

async function syncDevice(device, timeZone) {
  setTimeZone(timeZone);
  await device.sync.sync();
  await flushPromises();
  await device.sync.flush();
}

test('start uploads the time zone, the token and nextPushAt', async () => {
  const { remote } = await startReminderDevice();

  expect(remote.server.profile).toMatchObject(PHONE_FIELDS);
});

test('a device without a token keeps local reminders and asks for no push', async () => {
  const device = await startReminderDevice({ token: null });

  expect(device.listScheduled()).toHaveLength(28);
  expect(device.getProfile().nextPushAt).toBeNull();
});

test('refresh stores a changed token', async () => {
  const device = await startReminderDevice();

  device.push.controls.setState({ token: 'new-token' });
  await device.reminders.refresh();

  expect(device.getProfile().pushToken).toBe('new-token');
});

test('refresh later on the same date queues no write', async () => {
  const device = await startReminderDevice();

  device.clock.nowMs = Date.parse('2027-02-10T23:00Z');
  await device.reminders.refresh();

  expect(device.profile.state.getState().isPending).toBe(false);
});

test('unregisterDevice turns pushes to this device off', async () => {
  const device = await startReminderDevice();

  await device.reminders.unregisterDevice();
  await syncDevice(device, 'Europe/London');

  expect(device.remote.server.profile).toMatchObject({ pushToken: null, nextPushAt: null });
});

test('unregisterDevice holds when a reminder has fallen due since the last refresh', async () => {
  const device = await startReminderDevice();
  device.clock.nowMs = Date.parse('2027-02-10T07:05Z');

  await device.reminders.unregisterDevice();
  await syncDevice(device, 'Europe/London');

  expect(device.remote.server.profile.pushToken).toBeNull();
});

test('refresh registers the device again after an abandoned sign-out', async () => {
  const device = await startReminderDevice();
  await device.reminders.unregisterDevice();

  await device.reminders.refresh();

  expect(device.getProfile()).toMatchObject(PHONE_FIELDS);
});

describe('two devices in different time zones', () => {
  test('the device opened last receives the pushes', async () => {
    const { remote } = await startTwoDevices('granted');

    expect(remote.server.profile).toMatchObject({
      timezone: 'Asia/Tokyo',
      pushToken: 'tablet-token',
      nextPushAt: Date.parse('2027-02-23T22:00Z'),
    });
  });

  test.each(['granted', 'denied'])(
    'syncing with a %s tablet writes nothing',
    async (permission) => {
      const { phone, tablet, remote } = await startTwoDevices(permission);
      const writeProfileFields = jest.spyOn(remote, 'writeProfileFields');

      await syncDevice(phone, 'Europe/London');
      await syncDevice(tablet, 'Asia/Tokyo');

      expect(writeProfileFields).not.toHaveBeenCalled();
    },
  );

  test("a device without permission leaves the other's registration", async () => {
    const { remote } = await startTwoDevices('denied');

    expect(remote.server.profile).toMatchObject(PHONE_FIELDS);
  });

  test("unregisterDevice leaves the other's registration", async () => {
    const { phone, remote } = await startTwoDevices('granted');
    await syncDevice(phone, 'Europe/London');

    await phone.reminders.unregisterDevice();
    await syncDevice(phone, 'Europe/London');

    expect(remote.server.profile.pushToken).toBe('tablet-token');
  });
});
