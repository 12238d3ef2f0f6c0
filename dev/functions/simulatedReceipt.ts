import { attempt } from 'es-toolkit/util';

import type { PurchaseVerifier } from '@/functions/src/purchaseVerifier';
import { purchaseSchema, type Purchase } from '@/lib/domain/purchase';

/** A simulated receipt is the purchase as unsigned JSON. */
export function buildSimulatedReceipt(purchase: Purchase): string {
  return JSON.stringify(purchase);
}

/** Returns null if `receipt` is not a simulated receipt. */
export function parseSimulatedReceipt(receipt: string): Purchase | null {
  const [, purchase] = attempt(() => purchaseSchema.parse(JSON.parse(receipt)));
  return purchase;
}

export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: async (receipt) => parseSimulatedReceipt(receipt),
};
