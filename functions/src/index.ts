import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFunctions } from './createFunctions';
import { missingPurchaseVerifier, missingPushSender } from './missingAdapters';

const app = initializeApp();

export const { verifyPurchase, sendReminders } = createFunctions({
  firestore: getFirestore(app),
  purchaseVerifier: missingPurchaseVerifier,
  pushSender: missingPushSender,
});
