import type { ErrorReporter } from '@/lib/services/errorReporter';
import type { Services } from '@/lib/services/services';

import { createCallableFunctions } from './callableFunctions';
import { createFirebaseAuth } from './firebaseAuth';
import type { FirebaseClients } from './firebaseClients';
import { createFirestoreJournal } from './firestoreJournal';

export function createFirebaseServices(
  clients: FirebaseClients,
  reportError: ErrorReporter,
): Pick<Services, 'auth' | 'functions' | 'createRemoteJournal'> {
  return {
    auth: createFirebaseAuth(clients.auth),
    functions: createCallableFunctions(clients.functions),
    createRemoteJournal: (userId) => createFirestoreJournal(clients.firestore, userId, reportError),
  };
}
