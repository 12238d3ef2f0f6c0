import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig';

// firebase-admin finds the emulators only through these variables.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: EMULATOR_PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
