import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/shared/useAction';
import { useStores } from '@/lib/stores/hooks';

/** Returns the function that opens the store's subscription page. */
export function useSubscriptionManagement(): () => Promise<void> {
  const { t } = useTranslation();
  const { subscriptionService } = useStores();
  return useAction(() => subscriptionService.manage(), t('paywall.manageFailed')).run;
}
