import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { RowContent } from '@/components/shared/ListRow';
import { useProfile } from '@/lib/stores/hooks';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, shadowDescription } = useProfile();
  return (
    <Card tone="accent">
      <RowContent
        icon="person-outline"
        tone="accent"
        title={displayName}
        subtitle={email ?? undefined}
      />
      <AppText color="textSecondary">
        {shadowDescription ?? t('profile.noShadowDescription')}
      </AppText>
      <CardLink label={t('profile.editIdentity')} onPress={() => router.push('/about-you')} />
    </Card>
  );
}
