import type { z } from 'zod/v3';

import { profileSchema } from './profile';

/** Parsing a profile extracts these fields; parsing `{}` gives a free member's values. */
export const entitlementSchema = profileSchema.pick({
  entitlementActive: true,
  entitlementExpiresAt: true,
  entitlementIsTrial: true,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/**
 * Returns whether the paid features are open at `nowMs`. It needs no network, so a known
 * entitlement holds offline until it expires. An entitlement without an expiry is not active.
 */
export function hasActiveEntitlement(
  profile: Pick<Entitlement, 'entitlementActive' | 'entitlementExpiresAt'> | null,
  nowMs: number,
): boolean {
  if (!profile?.entitlementActive || profile.entitlementExpiresAt === null) return false;
  return nowMs < profile.entitlementExpiresAt;
}
