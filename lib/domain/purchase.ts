import { maxBy } from 'es-toolkit/array/maxBy';
import { z } from 'zod/v3';

import type { Entitlement } from './entitlement';
import { timestampSchema } from './fields';

/** What the store said about one subscription at `signedAt`. */
export const subscriptionStatusSchema = z.object({
  signedAt: timestampSchema,
  /** The end of the paid or trial period; after a refund, the time of the refund. */
  expiresAt: timestampSchema,
  isTrial: z.boolean(),
});

export const purchaseSchema = subscriptionStatusSchema.extend({
  /** The store's id of the subscription, which stays the same across renewals. */
  subscriptionId: z.string().min(1),
});

export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;

/** Returns the entitlement given by whichever of a member's subscriptions expires last. */
export function computeEntitlement(
  statuses: readonly SubscriptionStatus[],
  nowMs: number,
): Entitlement {
  const latest = maxBy(statuses, (status) => status.expiresAt);
  const isActive = latest !== undefined && nowMs < latest.expiresAt;
  return {
    entitlementActive: isActive,
    entitlementExpiresAt: latest?.expiresAt ?? null,
    entitlementIsTrial: isActive && latest.isTrial,
  };
}
