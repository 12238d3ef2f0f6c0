import { delay } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildSimulatedReceipt, parseSimulatedReceipt } from '@/dev/functions/simulatedReceipt';
import { entitlementSchema } from '@/lib/domain/entitlement';
import { DAY_MS } from '@/lib/domain/localDate';
import type { Member } from '@/lib/domain/member';
import { computeNextUpdatedAt } from '@/lib/domain/record';
import type { SubscriptionPlan } from '@/lib/domain/subscriptionPlan';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { RemoteJournal } from '@/lib/services/remoteJournal';
import type { ServerFunctions } from '@/lib/services/serverFunctions';
import type { SubscriptionService } from '@/lib/services/subscriptionService';

const FAKE_PLANS: SubscriptionPlan[] = [
  { id: 'yearly', period: 'yearly', priceText: '$39.99', price: 39.99, trialDayCount: 7 },
  { id: 'monthly', period: 'monthly', priceText: '$6.99', price: 6.99, trialDayCount: 7 },
];

export interface FakeSubscriptionControls {
  /** The member closes the store's purchase sheet. */
  shouldCancel: boolean;
  /** Loading plans, purchasing, restoring and managing reject. */
  shouldFail: boolean;
  hasPlans: boolean;
  /** How long each call to the store takes. */
  delayMs: number;
  /** How often `manage` has opened the store's page. */
  manageCount: number;
}

/** A simulated App Store, in which each Apple account has at most one subscription. */
export interface FakeSubscription {
  controls: StoreApi<FakeSubscriptionControls>;
  createService(member: Member, remote: Pick<RemoteJournal, 'readProfile'>): SubscriptionService;
  /** Ends the subscription of the member last passed to `createService`, a seeded one included. */
  expire(): Promise<void>;
}

interface FakeSubscriptionOptions {
  /** Holds receipts outside the member's keys, so that they survive a restart and a sign-out. */
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  serverFunctions: Pick<ServerFunctions, 'verifyPurchase'>;
  getNowMs?: () => number;
}

function getReceiptKey({ appleSub }: Member): string {
  return `halflight-dev/receipts/${appleSub}`;
}

export function createFakeSubscription({
  storage,
  serverFunctions,
  getNowMs = () => Date.now(),
}: FakeSubscriptionOptions): FakeSubscription {
  const controls = createStore<FakeSubscriptionControls>(() => ({
    shouldCancel: false,
    shouldFail: false,
    hasPlans: true,
    delayMs: 0,
    manageCount: 0,
  }));
  const changeListeners = new Set<() => void>();
  let currentMember: Member | null = null;

  async function simulateStoreCall(): Promise<FakeSubscriptionControls> {
    const { delayMs } = controls.getState();
    if (delayMs > 0) await delay(delayMs);
    if (controls.getState().shouldFail) throw new Error('controls.shouldFail is true');
    return controls.getState();
  }

  async function submitReceipt(receipt: string): Promise<void> {
    await serverFunctions.verifyPurchase(receipt);
    for (const listener of changeListeners) listener();
  }

  /** Stores the receipt before the server sees it, so that Restore recovers a failed verification. */
  async function issueReceipt(member: Member, expiresAt: number): Promise<string> {
    const previous = parseSimulatedReceipt((await storage.getItem(getReceiptKey(member))) ?? '');
    const receipt = buildSimulatedReceipt({
      subscriptionId: `simulated-${member.appleSub}`,
      signedAt: computeNextUpdatedAt(getNowMs(), previous?.signedAt),
      expiresAt,
      isTrial: true,
    });
    await storage.setItem(getReceiptKey(member), receipt);
    return receipt;
  }

  const createService: FakeSubscription['createService'] = (member, remote) => {
    currentMember = member;
    return {
      async getPlans() {
        const { hasPlans } = await simulateStoreCall();
        return hasPlans ? FAKE_PLANS : [];
      },
      async startTrial(planId) {
        const plan = FAKE_PLANS.find(({ id }) => id === planId);
        if (!plan) throw new Error(`Unknown planId ${planId}`);
        const { shouldCancel } = await simulateStoreCall();
        if (shouldCancel) return 'cancelled';
        await submitReceipt(await issueReceipt(member, getNowMs() + plan.trialDayCount * DAY_MS));
        return 'purchased';
      },
      async restore() {
        await simulateStoreCall();
        const receipt = await storage.getItem(getReceiptKey(member));
        if (!receipt) return 'nothingToRestore';
        await submitReceipt(receipt);
        return 'restored';
      },
      getEntitlement: async () => entitlementSchema.parse((await remote.readProfile()) ?? {}),
      async manage() {
        const { manageCount } = await simulateStoreCall();
        controls.setState({ manageCount: manageCount + 1 });
      },
      onChange(listener) {
        changeListeners.add(listener);
        return () => void changeListeners.delete(listener);
      },
    };
  };

  return {
    controls,
    createService,
    async expire() {
      if (!currentMember) throw new Error('Cannot expire: createService has not been called');
      await submitReceipt(await issueReceipt(currentMember, getNowMs()));
    },
  };
}
