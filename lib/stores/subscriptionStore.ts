import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasActiveEntitlement } from '@/lib/domain/entitlement';
import type { SubscriptionPlan } from '@/lib/domain/subscriptionPlan';
import type { ErrorReporter } from '@/lib/services/errorReporter';
import { ServerFunctionError } from '@/lib/services/serverFunctions';
import type { SubscriptionService } from '@/lib/services/subscriptionService';

import type { LoadStatus } from './loadingStore';
import type { ProfileStore } from './profileStore';
import type { SyncStore } from './syncStore';

export type SubscriptionAction = 'purchase' | 'restore';

export type SubscriptionOutcome =
  /** The profile store holds an active entitlement. */
  | 'entitled'
  | 'cancelled'
  | 'nothingToRestore'
  /** The server could not be reached, so the store was not asked and nothing was charged. */
  | 'offline'
  /** The server accepted the receipt, but the entitlement has not reached this device yet. */
  | 'unconfirmed'
  /** Another account uses the subscription. */
  | 'otherAccount'
  | 'failed';

export interface SubscriptionState {
  plansStatus: LoadStatus;
  plans: SubscriptionPlan[];
  pendingAction: SubscriptionAction | null;
  /** The result of the latest action; null while one runs and after `loadPlans`. */
  outcome: SubscriptionOutcome | null;
}

/** No action rejects. While a purchase or restore runs, a second call shares its result. */
export interface SubscriptionStore {
  state: StoreApi<SubscriptionState>;
  /** Call it when the paywall opens, and to retry. */
  loadPlans(): Promise<void>;
  startTrial(planId: string): Promise<SubscriptionOutcome>;
  restore(): Promise<SubscriptionOutcome>;
  /** Rereads the profile whenever the subscription changes. Returns the function that stops it. */
  start(): () => void;
}

export interface SubscriptionStoreOptions {
  subscription: SubscriptionService;
  profile: ProfileStore;
  sync: SyncStore;
  reportError: ErrorReporter;
  getNowMs?: () => number;
}

export function createSubscriptionStore({
  subscription,
  profile,
  sync,
  reportError,
  getNowMs = () => Date.now(),
}: SubscriptionStoreOptions): SubscriptionStore {
  const state = createStore<SubscriptionState>(() => ({
    plansStatus: 'loading',
    plans: [],
    pendingAction: null,
    outcome: null,
  }));
  let latestPlansRequest: Promise<SubscriptionPlan[]> | null = null;
  let pendingOutcome: Promise<SubscriptionOutcome> | null = null;

  async function loadPlans(): Promise<void> {
    state.setState({ plansStatus: 'loading', outcome: null });
    const request = subscription.getPlans();
    latestPlansRequest = request;
    try {
      const plans = await request;
      if (request === latestPlansRequest) state.setState({ plansStatus: 'loaded', plans });
    } catch (error) {
      reportError(error);
      if (request === latestPlansRequest) state.setState({ plansStatus: 'failed', plans: [] });
    }
  }

  function isEntitled(): boolean {
    return hasActiveEntitlement(profile.state.getState().profile, getNowMs());
  }

  async function downloadEntitlement(): Promise<SubscriptionOutcome> {
    await sync.flush();
    return isEntitled() ? 'entitled' : 'unconfirmed';
  }

  async function purchasePlan(planId: string): Promise<SubscriptionOutcome> {
    // The member may have subscribed on another device since the paywall opened.
    if (isEntitled()) return 'entitled';
    const result = await subscription.startTrial(planId);
    return result === 'cancelled' ? 'cancelled' : downloadEntitlement();
  }

  async function restorePurchase(): Promise<SubscriptionOutcome> {
    const result = await subscription.restore();
    if (result === 'nothingToRestore') return isEntitled() ? 'entitled' : 'nothingToRestore';
    // The store also restores a subscription that has ended.
    const isActive = hasActiveEntitlement(await subscription.getEntitlement(), getNowMs());
    return isActive ? downloadEntitlement() : 'nothingToRestore';
  }

  async function resolveOutcome(
    callStore: () => Promise<SubscriptionOutcome>,
  ): Promise<SubscriptionOutcome> {
    // `verifyPurchase` needs the profile, which is still queued at the end of onboarding.
    if (!(await sync.flush())) return 'offline';
    try {
      return await callStore();
    } catch (error) {
      const isInUse = error instanceof ServerFunctionError && error.code === 'already-exists';
      if (isInUse) return 'otherAccount';
      reportError(error);
      return 'failed';
    }
  }

  async function runAction(
    action: SubscriptionAction,
    callStore: () => Promise<SubscriptionOutcome>,
  ): Promise<SubscriptionOutcome> {
    if (pendingOutcome) return pendingOutcome;
    state.setState({ pendingAction: action, outcome: null });
    pendingOutcome = resolveOutcome(callStore);
    const outcome = await pendingOutcome;
    pendingOutcome = null;
    state.setState({ pendingAction: null, outcome });
    return outcome;
  }

  return {
    state,
    loadPlans,
    startTrial: (planId) => runAction('purchase', () => purchasePlan(planId)),
    restore: () => runAction('restore', restorePurchase),
    start: () => subscription.onChange(sync.flush),
  };
}
