import { HttpsError } from 'firebase-functions/https';

import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';

function rejectCall(adapterName: string): Promise<never> {
  return Promise.reject(new HttpsError('unimplemented', `No ${adapterName} adapter is configured`));
}

/** Refuses every receipt, so that a deployment without a billing vendor grants no entitlement. */
export const missingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: () => rejectCall('PurchaseVerifier'),
};

/** Refuses every push, so that a deployment without a push vendor logs each undelivered one. */
export const missingPushSender: PushSender = {
  sendPush: () => rejectCall('PushSender'),
};
