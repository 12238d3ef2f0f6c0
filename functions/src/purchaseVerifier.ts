import type { Purchase } from '@/lib/domain/purchase';

export interface PurchaseVerifier {
  /** Resolves to null if the store did not issue `receipt` for this app; rejects if it cannot tell. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}
