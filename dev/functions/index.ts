import { createFunctions } from '@/functions/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';


import { fakePushSender } from './fakePushSender';
import { fakePurchaseVerifier } from './simulatedReceipt';

// The emulators need no credentials, so firebase-admin must not look for a metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp();

export const { verifyPurchase, sendReminders } = createFunctions({
  firestore: getFirestore(app),
  purchaseVerifier: fakePurchaseVerifier,
  pushSender: fakePushSender,
});
