import { createFakePush } from '@/dev/fakes/fakePush';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import { createMemberStores } from '@/lib/stores/memberStores';
import { createReminderStore } from '@/lib/stores/reminderStore';
import { notifications } from '@/locales/en/notifications';

import { createMemoryRemote } from './memoryRemote';
import { createMemoryStorage } from './memoryStorage';
import { buildProfile, USER_ID } from './records';

/** Resolves once every pending promise callback has run. */
export function flushPromises() {
  return new Promise(setImmediate);
}

/** Returns a started reminder store with its fakes, on a device opened on 2027-02-10 at 06:00 UTC. */
export async function startReminderDevice({
  remote = createMemoryRemote(),
  hasProfile = true,
  ...pushControls
} = {}) {
  if (hasProfile) remote.server.profile ??= buildProfile();
  const clock = { nowMs: Date.parse('2027-02-10T06:00Z') };
  const shared = { reportError: jest.fn(), getNowMs: () => clock.nowMs };
  const member = { userId: USER_ID, appleSub: 'apple-member-1', email: null };
  const stores = createMemberStores({ ...shared, member, remote, storage: createMemoryStorage() });
  const push = createFakePush({ permission: 'granted', token: 'phone-token', ...pushControls });
  const scheduler = createFakeReminderScheduler();
  const reminders = createReminderStore({
    ...shared,
    profile: stores.profile,
    ritualLogs: stores.journal.ritualLogs,
    push,
    scheduler,
    texts: notifications,
  });

  await stores.sync.sync();
  const stop = reminders.start();
  await flushPromises();
  await stores.sync.flush();

  return {
    ...stores,
    ...shared,
    remote,
    clock,
    push,
    scheduler,
    reminders,
    stop,
    getProfile: () => stores.profile.state.getState().profile,
    listScheduled: () => scheduler.state.getState().reminders,
  };
}
