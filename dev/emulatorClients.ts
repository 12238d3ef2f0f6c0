import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/lib/firebase/firebaseClients';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from './emulatorConfig';

interface EmulatorClientOptions {
  persistence: Persistence;
  host?: string;
  /** Clients with different names have separate sign-ins, like separate devices. */
  appName?: string;
}

export function createEmulatorClients({
  persistence,
  host = LOOPBACK_HOST,
  appName,
}: EmulatorClientOptions): FirebaseClients {
  const app = initializeApp({ projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = createFirebaseClients(app, persistence);
  const authUrl = `http://${host}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
  return clients;
}
