import { createFakeSubscription } from '@/dev/fakes/fakeSubscription';
import { parseSimulatedReceipt } from '@/dev/functions/simulatedReceipt';
import { computeEntitlement } from '@/lib/domain/purchase';
import { ServerFunctionError } from '@/lib/services/serverFunctions';
import { createMemberStores } from '@/lib/stores/memberStores';
import { createSubscriptionStore } from '@/lib/stores/subscriptionStore';

import { createMemoryRemote } from './memoryRemote';
import { createMemoryStorage } from './memoryStorage';
import { buildProfile, USER_ID } from './records';

/** Returns a `verifyPurchase` that writes a simulated receipt's entitlement to a memory remote. */
export function createMemoryVerifyPurchase({ server }, getNowMs = () => Date.now()) {
  return async (receipt) => {
    if (!server.isReachable) throw new ServerFunctionError('verifyPurchase', 'internal');
    if (!server.profile) throw new ServerFunctionError('verifyPurchase', 'failed-precondition');
    const entitlement = computeEntitlement([parseSimulatedReceipt(receipt)], getNowMs());
    server.profile = { ...server.profile, ...entitlement };
  };
}

/** Returns the stores of a free member at the end of onboarding, whose profile is still queued. */
export async function createSubscriptionDevice({
  remote = createMemoryRemote(),
  storage = createMemoryStorage(),
} = {}) {
  const clock = { nowMs: Date.parse('2027-02-10T06:00Z') };
  const getNowMs = () => clock.nowMs;
  const reportError = jest.fn();
  const member = { userId: USER_ID, appleSub: 'apple-member-1', email: null };
  const stores = createMemberStores({ member, remote, storage, reportError, getNowMs });
  const verifyPurchase = jest.fn(createMemoryVerifyPurchase(remote, getNowMs));
  const fake = createFakeSubscription({ storage, serverFunctions: { verifyPurchase }, getNowMs });
  const subscription = fake.createService(member, remote);
  const paywall = createSubscriptionStore({ ...stores, subscription, reportError, getNowMs });
  await stores.profile.save(buildProfile());

  return {
    ...stores,
    remote,
    storage,
    clock,
    verifyPurchase,
    fake,
    subscription,
    paywall,
    getProfile: () => stores.profile.state.getState().profile,
  };
}
