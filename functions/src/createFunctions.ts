import type { Firestore } from 'firebase-admin/firestore';

import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';
import { createSendReminders } from './sendReminders';
import { createVerifyPurchase } from './verifyPurchase';

interface FunctionsOptions {
  firestore: Firestore;
  purchaseVerifier: PurchaseVerifier;
  pushSender: PushSender;
}

interface CloudFunctions {
  verifyPurchase: ReturnType<typeof createVerifyPurchase>;
  sendReminders: ReturnType<typeof createSendReminders>;
}

/** Creates every Cloud Function without any I/O. An entry point supplies the vendor adapters. */
export function createFunctions({
  firestore,
  purchaseVerifier,
  pushSender,
}: FunctionsOptions): CloudFunctions {
  return {
    verifyPurchase: createVerifyPurchase({ firestore, purchaseVerifier }),
    sendReminders: createSendReminders({ firestore, pushSender }),
  };
}
