import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from '@/functions/src/createFunctions';

import { fakePushSender } from './fakePushSender';
import { fakePurchaseVerifier } from './simulatedReceipt';

// The emulators need no credentials, so firebase-admin must not look for a metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp();

export const { runAnalysis, deleteAccount, verifyPurchase, sendReminders } = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  purchaseVerifier: fakePurchaseVerifier,
  pushSender: fakePushSender,
});
