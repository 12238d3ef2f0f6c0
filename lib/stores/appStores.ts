import type { Member } from '@/lib/domain/member';
import type { Services } from '@/lib/services/services';
import type { SubscriptionService } from '@/lib/services/subscriptionService';
import { notifications } from '@/locales/en/notifications';

import { createAnalysisStore, type AnalysisStore } from './analysisStore';
import { createAppLockStore, type AppLockStore } from './appLockStore';
import { createMemberStores, type MemberStores } from './memberStores';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { createSubscriptionStore, type SubscriptionStore } from './subscriptionStore';

/** A member's journal stores, plus the stores that depend on device services. */
export interface AppStores extends MemberStores {
  reminders: ReminderStore;
  subscription: SubscriptionStore;
  subscriptionService: SubscriptionService;
  analysis: AnalysisStore;
  appLock: AppLockStore;
}

export function createAppStores(services: Services, member: Member): AppStores {
  const { storage, reportError } = services;
  const remote = services.createRemoteJournal(member.userId);
  const stores = createMemberStores({ member, storage, remote, reportError });
  const subscriptionService = services.createSubscription(remote, member);
  const { profile, sync } = stores;
  return {
    ...stores,
    reminders: createReminderStore({
      profile,
      ritualLogs: stores.journal.ritualLogs,
      push: services.push,
      scheduler: services.reminderScheduler,
      texts: notifications,
      reportError,
    }),
    subscription: createSubscriptionStore({
      subscription: subscriptionService,
      profile,
      sync,
      reportError,
    }),
    subscriptionService,
    analysis: createAnalysisStore(services.functions, sync, reportError),
    appLock: createAppLockStore(stores.memberStorage, services.deviceLock),
  };
}
