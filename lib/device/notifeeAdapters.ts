import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { difference } from 'es-toolkit/array/difference';
import { noop } from 'es-toolkit/function/noop';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { NotificationPermission, PushService } from '@/lib/services/pushService';
import type { ReminderScheduler, ScheduledReminder } from '@/lib/services/reminderScheduler';

const REQUESTED_PERMISSIONS = { alert: true, sound: true, badge: false, carPlay: false };

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** The app has no push vendor, so the device has a permission but no token and receives no push. */
export function createNotifeePush(): PushService {
  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      toPermission(await notifee.requestPermission(REQUESTED_PERMISSIONS)),
    getToken: async () => null,
    onReceive: () => noop,
  };
}

async function scheduleReminder({ id, title, body, dueAt }: ScheduledReminder): Promise<void> {
  // notifee throws on a past timestamp, and a reminder can fall due while its call is queued.
  if (dueAt <= Date.now()) return;
  await notifee.createTriggerNotification(
    { id, title, body, ios: { sound: 'default' } },
    { type: TriggerType.TIMESTAMP, timestamp: dueAt },
  );
}

/** iOS replaces a pending notification with the same id, so an interrupted call loses no reminder. */
async function replaceReminders(reminders: readonly ScheduledReminder[]): Promise<void> {
  const retainedIds = reminders.map((reminder) => reminder.id);
  const obsoleteIds = difference(await notifee.getTriggerNotificationIds(), retainedIds);
  if (obsoleteIds.length > 0) await notifee.cancelTriggerNotifications(obsoleteIds);
  for (const reminder of reminders) await scheduleReminder(reminder);
}

/**
 * Call it once, in the entry point. On iOS the tap that launched the app arrives as an ordinary
 * event about a second after notifee loads, whether or not anything listens by then.
 */
export function createNotifeeScheduler(): ReminderScheduler {
  const mutex = new Mutex();
  const tapListeners = new Set<() => void>();
  let hasUndeliveredTap = false;

  async function runExclusively(operation: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    try {
      await operation();
    } finally {
      mutex.release();
    }
  }

  function deliverTap(): void {
    hasUndeliveredTap = tapListeners.size === 0;
    for (const listener of tapListeners) listener();
  }

  function handleEvent({ type }: Event): void {
    if (type === EventType.PRESS) deliverTap();
  }

  // notifee sends each event to exactly one of the two, by the app's state at that moment.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    replaceAll: (reminders) => runExclusively(() => replaceReminders(reminders)),
    cancelAll: () => runExclusively(() => notifee.cancelAllNotifications()),
    onTap(listener) {
      tapListeners.add(listener);
      if (hasUndeliveredTap) deliverTap();
      return () => void tapListeners.delete(listener);
    },
  };
}
