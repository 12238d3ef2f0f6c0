import type { ReactNode } from 'react';

import { useIsSubscribed } from '@/lib/stores/hooks';

import { Paywall } from './Paywall';

/** Shows the paywall in place of a paid screen, so that a purchase reveals the screen itself. */
export function SubscriberGate({ children }: { children: ReactNode }): ReactNode {
  return useIsSubscribed() ? children : <Paywall />;
}
