import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { analyzePatterns } from './analysis/analyzePatterns';
import { createDeleteAccount } from './deleteAccount';
import type { PurchaseVerifier } from './purchaseVerifier';
import type { PushSender } from './pushSender';
import { createRunAnalysis } from './runAnalysis';
import { createSendReminders } from './sendReminders';
import { createVerifyPurchase } from './verifyPurchase';

interface FunctionsOptions {
  firestore: Firestore;
  auth: Auth;
  purchaseVerifier: PurchaseVerifier;
  pushSender: PushSender;
}

interface CloudFunctions {
  runAnalysis: ReturnType<typeof createRunAnalysis>;
  deleteAccount: ReturnType<typeof createDeleteAccount>;
  verifyPurchase: ReturnType<typeof createVerifyPurchase>;
  sendReminders: ReturnType<typeof createSendReminders>;
}

/** Creates every Cloud Function without any I/O. An entry point supplies the vendor adapters. */
export function createFunctions({
  firestore,
  auth,
  purchaseVerifier,
  pushSender,
}: FunctionsOptions): CloudFunctions {
  return {
    runAnalysis: createRunAnalysis({ firestore, analyze: analyzePatterns }),
    deleteAccount: createDeleteAccount({ firestore, auth }),
    verifyPurchase: createVerifyPurchase({ firestore, purchaseVerifier }),
    sendReminders: createSendReminders({ firestore, pushSender }),
  };
}
