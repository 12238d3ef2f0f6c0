import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Slot } from '@/lib/domain/fields';
import { planReminders, type Reminder, type ReminderPlan } from '@/lib/domain/reminders';
import { getRitualLogId, type RitualLog } from '@/lib/domain/ritualLog';
import type { ErrorReporter } from '@/lib/services/errorReporter';
import type { NotificationPermission, PushService } from '@/lib/services/pushService';
import type {
  NotificationText,
  ReminderScheduler,
  ScheduledReminder,
} from '@/lib/services/reminderScheduler';
import { waitForAll } from '@/lib/sync/waitForAll';

import { selectRecords, type CollectionStore } from './collectionStore';
import type { ProfileStore } from './profileStore';

const EMPTY_PLAN: ReminderPlan = { localReminders: [], nextPushAt: null };
const UNREGISTERED_FIELDS = { pushToken: null, nextPushAt: null };

export interface ReminderState {
  /** Null until the permission has been read. */
  permission: NotificationPermission | null;
}

/** No action rejects: a failure is reported, and the next change or `refresh` retries it. */
export interface ReminderStore {
  state: StoreApi<ReminderState>;
  /** Prompts for the permission. It also works before `start` and before a profile exists. */
  requestPermission(): Promise<void>;
  /** Rereads the permission, time zone and date, and reschedules. Call it on foreground. */
  refresh(): Promise<void>;
  /** Follows the profile and ritual logs. Nothing is scheduled once the returned function is called. */
  start(): () => void;
  /** Turns pushes to this device off until the next `refresh`. Call it before sign-out's flush. */
  unregisterDevice(): Promise<void>;
}

export interface ReminderStoreOptions {
  profile: ProfileStore;
  ritualLogs: CollectionStore<RitualLog>;
  push: PushService;
  scheduler: ReminderScheduler;
  texts: Record<Slot, NotificationText>;
  reportError: ErrorReporter;
  getNowMs?: () => number;
}

export function createReminderStore({
  profile,
  ritualLogs,
  push,
  scheduler,
  texts,
  reportError,
  getNowMs = () => Date.now(),
}: ReminderStoreOptions): ReminderStore {
  const state = createStore<ReminderState>(() => ({ permission: null }));
  let isStarted = false;
  let isUnregistered = false;
  let appliedPlan: ReminderPlan | null = null;

  function toScheduledReminder({ slot, localDate, dueAt }: Reminder): ScheduledReminder {
    return { ...texts[slot], id: getRitualLogId(localDate, slot), dueAt };
  }

  /** Returns null while the device's reminders must be left as they are. */
  function computePlan(): ReminderPlan | null {
    const { permission } = state.getState();
    const settings = profile.state.getState().profile;
    if (!isStarted || !permission || !settings) return null;
    if (permission !== 'granted') return EMPTY_PLAN;
    const logs = selectRecords(ritualLogs.state.getState());
    return planReminders(settings, logs, new Date(getNowMs()));
  }

  function getRegisteredToken(): string | null {
    return profile.state.getState().profile?.pushToken ?? null;
  }

  /** The profile describes one device: the last one used that can receive pushes. */
  async function saveDeviceFields(): Promise<void> {
    const pushToken = await push.getToken();
    // The plan may have changed, or the store stopped, while the token was being read.
    const plan = computePlan();
    if (!plan || isUnregistered) return;

    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const registeredToken = getRegisteredToken();
    if (pushToken && state.getState().permission === 'granted') {
      await profile.save({ timezone, pushToken, nextPushAt: plan.nextPushAt });
    } else if (registeredToken === null || registeredToken === pushToken) {
      await profile.save({ timezone, ...UNREGISTERED_FIELDS });
    }
  }

  /**
   * A plan does not depend on the fields that `saveDeviceFields` writes, so neither that write
   * nor another device's causes a further one.
   */
  async function applyPlanIfChanged(): Promise<void> {
    const plan = computePlan();
    if (!plan || isEqual(plan, appliedPlan)) return;
    appliedPlan = plan;
    try {
      const reminders = plan.localReminders.map(toScheduledReminder);
      await waitForAll([scheduler.replaceAll(reminders), saveDeviceFields()]);
    } catch (error) {
      appliedPlan = null;
      reportError(error);
    }
  }

  async function applyPermission(request: Promise<NotificationPermission>): Promise<void> {
    try {
      state.setState({ permission: await request });
    } catch (error) {
      reportError(error);
    }
    appliedPlan = null;
    await applyPlanIfChanged();
  }

  function refresh(): Promise<void> {
    isUnregistered = false;
    return applyPermission(push.getPermission());
  }

  return {
    state,
    refresh,
    requestPermission: () => applyPermission(push.requestPermission()),
    start() {
      isStarted = true;
      const unsubscribeFunctions = [
        profile.state.subscribe(applyPlanIfChanged),
        ritualLogs.state.subscribe(applyPlanIfChanged),
        // The server pushes only once this device's local reminders have run out.
        push.onReceive(refresh),
      ];
      void refresh();
      return () => {
        isStarted = false;
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      };
    },
    async unregisterDevice() {
      isUnregistered = true;
      try {
        const pushToken = await push.getToken();
        if (pushToken && pushToken === getRegisteredToken())
          await profile.save(UNREGISTERED_FIELDS);
      } catch (error) {
        reportError(error);
      }
    },
  };
}
