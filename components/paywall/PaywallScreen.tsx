import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { closeScreen } from '@/components/shared/navigation';
import { useIsSubscribed } from '@/lib/stores/hooks';

import { Paywall } from './Paywall';

/** The paywall as a route of its own. A purchase returns to the screen that opened it. */
export function PaywallScreen(): ReactNode {
  const isSubscribed = useIsSubscribed();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isSubscribed && isFocused) closeScreen();
  }, [isSubscribed, isFocused]);

  return <Paywall />;
}
