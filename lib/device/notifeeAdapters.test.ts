import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';

import { HOUR_MS } from '@/lib/domain/localDate';

import { createNotifeePush, createNotifeeScheduler } from './notifeeAdapters';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

beforeEach(() => jest.clearAllMocks());

function buildReminder(id, dueAt = Date.now() + HOUR_MS) {
  return { id, dueAt, title: 'Title', body: 'Body' };
}

function emitEvent(registrationMethod, type) {
  const [observer] = notifee[registrationMethod].mock.lastCall;
  return observer({ type, detail: {} });
}

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reads %s as %s without prompting', async (statusName, expected) => {
    const authorizationStatus = AuthorizationStatus[statusName];
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

    expect(await createNotifeePush().getPermission()).toBe(expected);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  test("a prompt resolves to the member's answer", async () => {
    const authorizationStatus = AuthorizationStatus.DENIED;
    notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

    expect(await createNotifeePush().requestPermission()).toBe('denied');
  });

  test('the device has no token', async () => {
    expect(await createNotifeePush().getToken()).toBeNull();
  });
});

describe('scheduling', () => {
  test('a reminder becomes a dated notification with a sound and no repeat', async () => {
    const reminder = buildReminder('first');

    await createNotifeeScheduler().replaceAll([reminder]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      { id: 'first', title: 'Title', body: 'Body', ios: { sound: 'default' } },
      { type: TriggerType.TIMESTAMP, timestamp: reminder.dueAt },
    );
  });

  test('only obsolete reminders are cancelled', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['obsolete', 'retained']);

    await createNotifeeScheduler().replaceAll([buildReminder('retained')]);

    expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[['obsolete']]]);
  });

  test('a reminder that is already due is skipped', async () => {
    await createNotifeeScheduler().replaceAll([buildReminder('due', Date.now())]);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('cancelAll takes effect after a replaceAll in progress', async () => {
    const scheduler = createNotifeeScheduler();

    await Promise.all([scheduler.replaceAll([buildReminder('first')]), scheduler.cancelAll()]);

    const [creationOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
    const [cancellationOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
    expect(cancellationOrder).toBeGreaterThan(creationOrder);
  });

  test('a failed call does not block the next', async () => {
    const scheduler = createNotifeeScheduler();
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Native call failed'));
    await expect(scheduler.replaceAll([buildReminder('first')])).rejects.toThrow();

    await scheduler.cancelAll();

    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'a tap arrives through %s',
    async (method) => {
      const listener = jest.fn();
      createNotifeeScheduler().onTap(listener);

      await emitEvent(method, EventType.PRESS);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  test('the tap that launched the app goes to the first listener only', () => {
    const scheduler = createNotifeeScheduler();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];
    emitEvent('onForegroundEvent', EventType.PRESS);

    scheduler.onTap(firstListener);
    scheduler.onTap(secondListener);

    expect(firstListener).toHaveBeenCalledTimes(1);
    expect(secondListener).not.toHaveBeenCalled();
  });

  test('a delivery is not a tap', () => {
    const listener = jest.fn();
    createNotifeeScheduler().onTap(listener);

    emitEvent('onForegroundEvent', EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a removed listener receives no tap', () => {
    const listener = jest.fn();
    const unsubscribe = createNotifeeScheduler().onTap(listener);

    unsubscribe();
    emitEvent('onForegroundEvent', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
