import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { toLocalDate } from '@/lib/domain/localDate';
import { useIsSubscribed, useProfile } from '@/lib/stores/hooks';

import { useSubscriptionManagement } from './useSubscriptionManagement';

export function SubscriptionCard(): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  const { entitlementExpiresAt, entitlementIsTrial } = useProfile();
  const isSubscribed = useIsSubscribed();
  const manageSubscription = useSubscriptionManagement();

  function describeStatus(): { title: string; subtitle: string } {
    if (entitlementExpiresAt === null) return t('paywall.status.free', { returnObjects: true });
    const date = formatShortDate(toLocalDate(new Date(entitlementExpiresAt)));
    const activeStatus = entitlementIsTrial ? 'trial' : 'active';
    return t(`paywall.status.${isSubscribed ? activeStatus : 'expired'}`, {
      date,
      returnObjects: true,
    });
  }

  return (
    <Card isFlush>
      <ListRow
        {...describeStatus()}
        icon="sparkles-outline"
        tone="accent"
        badge={
          <StatusBadge
            tone="accent"
            label={isSubscribed ? t('paywall.manage') : t('paywall.seePlans')}
          />
        }
        onPress={isSubscribed ? manageSubscription : () => router.push('/paywall')}
      />
    </Card>
  );
}
