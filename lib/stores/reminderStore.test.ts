import { notifications } from '@/locales/en/notifications';
import { buildAssignments, buildProfile, buildRitualLog } from '@/tests/support/records';
import { flushPromises, startReminderDevice } from '@/tests/support/reminderDevice';

describe('scheduling', () => {
  test('start schedules reminders with the given texts', async () => {
    const device = await startReminderDevice();

    expect(device.listScheduled()).toHaveLength(28);
    expect(device.listScheduled()[0]).toEqual({
      ...notifications.morning,
      id: '2027-02-10_morning',
      dueAt: Date.parse('2027-02-10T07:00Z'),
    });
  });

  test('a new time reschedules', async () => {
    const device = await startReminderDevice();

    await device.profile.save({ morningReminder: '08:15' });

    expect(device.listScheduled()[0].dueAt).toBe(Date.parse('2027-02-10T08:15Z'));
  });

  test('removing an assignment removes its reminders', async () => {
    const device = await startReminderDevice();

    await device.profile.save({ assignments: buildAssignments('2027-02-10', ['evening']) });

    expect(device.listScheduled()).toHaveLength(14);
  });

  test('a log removes its reminder', async () => {
    const device = await startReminderDevice();

    await device.journal.ritualLogs.save(buildRitualLog({ slot: 'morning' }));

    expect(device.listScheduled()[0].id).toBe('2027-02-10_evening');
  });

  test('deleting a log restores its reminder', async () => {
    const device = await startReminderDevice();
    await device.journal.ritualLogs.save(buildRitualLog({ slot: 'morning' }));

    await device.journal.ritualLogs.remove('2027-02-10_morning');

    expect(device.listScheduled()[0].id).toBe('2027-02-10_morning');
  });

  test('an unrelated change does not reschedule', async () => {
    const device = await startReminderDevice();

    await device.profile.save({ displayName: 'Alex' });

    expect(device.scheduler.calls).toEqual(['replaceAll']);
  });

  test('refresh follows a new time zone', async () => {
    const device = await startReminderDevice();

    setTimeZone('America/New_York');
    await device.reminders.refresh();

    expect(device.listScheduled()[0].dueAt).toBe(Date.parse('2027-02-10T12:00Z'));
    expect(device.getProfile().timezone).toBe('America/New_York');
  });

  test('refresh on a new date extends the schedule', async () => {
    const device = await startReminderDevice();

    device.clock.nowMs = Date.parse('2027-02-11T06:00Z');
    await device.reminders.refresh();

    expect(device.listScheduled().at(-1).id).toBe('2027-02-24_evening');
    expect(device.getProfile().nextPushAt).toBe(Date.parse('2027-02-25T07:00Z'));
  });

  test('a push in the foreground renews the local reminders', async () => {
    const device = await startReminderDevice();

    device.clock.nowMs = Date.parse('2027-02-24T07:00Z');
    device.push.simulatePush({ slot: 'morning', localDate: '2027-02-24' });
    await flushPromises();

    expect(device.listScheduled()[0].id).toBe('2027-02-24_evening');
  });
});

describe('permission', () => {
  test('start reads the permission without prompting', async () => {
    const device = await startReminderDevice({ permission: 'undetermined' });

    expect(device.reminders.state.getState().permission).toBe('undetermined');
    expect(device.listScheduled()).toEqual([]);
  });

  test.each([
    ['granted', 28],
    ['denied', 0],
  ])('a %s prompt gives %d reminders', async (promptResult, expectedCount) => {
    const device = await startReminderDevice({ permission: 'undetermined', promptResult });

    await device.reminders.requestPermission();

    expect(device.reminders.state.getState().permission).toBe(promptResult);
    expect(device.listScheduled()).toHaveLength(expectedCount);
  });

  test('a permission granted during onboarding takes effect once the profile is saved', async () => {
    const device = await startReminderDevice({ permission: 'undetermined', hasProfile: false });
    await device.reminders.requestPermission();

    await device.profile.save(buildProfile());

    expect(device.listScheduled()).toHaveLength(28);
    expect(device.reportError).not.toHaveBeenCalled();
  });

  test('denying in Settings turns both channels off', async () => {
    const device = await startReminderDevice();

    device.push.controls.setState({ permission: 'denied' });
    await device.reminders.refresh();

    expect(device.listScheduled()).toEqual([]);
    expect(device.getProfile()).toMatchObject({ pushToken: null, nextPushAt: null });
  });

  test('allowing in Settings turns both channels on', async () => {
    const device = await startReminderDevice({ permission: 'denied' });

    device.push.controls.setState({ permission: 'granted' });
    await device.reminders.refresh();

    expect(device.listScheduled()).toHaveLength(28);
    expect(device.getProfile().nextPushAt).toBe(Date.parse('2027-02-24T07:00Z'));
  });
});

describe('stop', () => {
  test('a change after stop schedules nothing', async () => {
    const device = await startReminderDevice();

    device.stop();
    await device.profile.save({ morningReminder: '08:15' });

    expect(device.scheduler.calls).toEqual(['replaceAll']);
  });

  test('a refresh in progress at sign-out leaves no reminder', async () => {
    const device = await startReminderDevice();

    const refresh = device.reminders.refresh();
    device.stop();
    await Promise.all([device.scheduler.cancelAll(), refresh]);

    expect(device.listScheduled()).toEqual([]);
  });
});

describe('failures', () => {
  test('a failed schedule is reported and retried on the next change', async () => {
    const device = await startReminderDevice();
    const error = new Error('replaceAll failed');
    jest.spyOn(device.scheduler, 'replaceAll').mockRejectedValueOnce(error);
    await device.profile.save({ eveningReminder: '22:00' });
    await flushPromises();

    await device.profile.save({ displayName: 'Alex' });

    expect(device.reportError).toHaveBeenCalledWith(error);
    expect(device.listScheduled()[1].dueAt).toBe(Date.parse('2027-02-10T22:00Z'));
  });

  test('a token request that never resolves does not block local reminders', async () => {
    const device = await startReminderDevice();
    jest.spyOn(device.push, 'getToken').mockReturnValue(new Promise(() => {}));

    await device.profile.save({ morningReminder: '08:00' });
    await device.profile.save({ morningReminder: '09:00' });

    expect(device.listScheduled()[0].dueAt).toBe(Date.parse('2027-02-10T09:00Z'));
  });

  test('a failed permission read keeps the reminders', async () => {
    const device = await startReminderDevice();
    jest.spyOn(device.push, 'getPermission').mockRejectedValue(new Error('getPermission failed'));

    await device.reminders.refresh();

    expect(device.listScheduled()).toHaveLength(28);
  });
});
