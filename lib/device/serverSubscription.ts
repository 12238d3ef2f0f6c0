import { noop } from 'es-toolkit/function/noop';
import { Linking } from 'react-native';

import {
  entitlementSchema,
  hasActiveEntitlement,
  type Entitlement,
} from '@/lib/domain/entitlement';
import type { RemoteJournal } from '@/lib/services/remoteJournal';
import type { SubscriptionService } from '@/lib/services/subscriptionService';

const MANAGE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

/** The app has no billing library, so this service honours the server's entitlement and sells none. */
export function createServerSubscription(
  remote: Pick<RemoteJournal, 'readProfile'>,
): SubscriptionService {
  async function getEntitlement(): Promise<Entitlement> {
    return entitlementSchema.parse((await remote.readProfile()) ?? {});
  }

  return {
    getEntitlement,
    getPlans: async () => [],
    async startTrial(planId) {
      throw new Error(`Cannot purchase planId ${planId}: no billing adapter is configured`);
    },
    async restore() {
      const isActive = hasActiveEntitlement(await getEntitlement(), Date.now());
      return isActive ? 'restored' : 'nothingToRestore';
    },
    async manage() {
      await Linking.openURL(MANAGE_SUBSCRIPTIONS_URL);
    },
    onChange: () => noop,
  };
}
