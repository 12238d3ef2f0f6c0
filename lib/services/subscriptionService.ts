import type { Entitlement } from '@/lib/domain/entitlement';
import type { SubscriptionPlan } from '@/lib/domain/subscriptionPlan';

export type PurchaseResult = 'purchased' | 'cancelled';
export type RestoreResult = 'restored' | 'nothingToRestore';

/**
 * One member's subscription. `purchased` and `restored` mean that `verifyPurchase` has accepted
 * the receipt. Every method rejects when the store or the server fails.
 */
export interface SubscriptionService {
  /** Resolves to an empty list when the store offers no plan. */
  getPlans(): Promise<SubscriptionPlan[]>;
  startTrial(planId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Reads the entitlement that the server holds. */
  getEntitlement(): Promise<Entitlement>;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage(): Promise<void>;
  /** Calls `listener` after the server has recorded a purchase, renewal, refund or expiry. */
  onChange(listener: () => void): () => void;
}
