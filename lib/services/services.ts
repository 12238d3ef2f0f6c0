import { createContext } from 'react';

import type { Member } from '@/lib/domain/member';

import type { AppleService } from './appleService';
import type { AuthService } from './authService';
import type { DeviceServices } from './deviceServices';
import type { ErrorReporter } from './errorReporter';
import type { KeyValueStorage } from './keyValueStorage';
import type { RemoteJournal } from './remoteJournal';
import type { ServerFunctions } from './serverFunctions';
import type { SubscriptionService } from './subscriptionService';
import { useRequiredContext } from './useRequiredContext';

/** Everything that an entry point hands to the app. */
export interface Services extends DeviceServices {
  storage: KeyValueStorage;
  reportError: ErrorReporter;
  apple: AppleService;
  auth: AuthService;
  functions: ServerFunctions;
  createRemoteJournal(userId: string): RemoteJournal;
  createSubscription(remote: RemoteJournal, member: Member): SubscriptionService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
