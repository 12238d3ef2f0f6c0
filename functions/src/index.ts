import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';
import { missingPurchaseVerifier, missingPushSender } from './missingAdapters';

const app = initializeApp();

export const { runAnalysis, deleteAccount, verifyPurchase, sendReminders } = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  purchaseVerifier: missingPurchaseVerifier,
  pushSender: missingPushSender,
});
