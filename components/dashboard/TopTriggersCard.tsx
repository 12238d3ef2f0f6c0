import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { BarList } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { SectionTitle } from '@/components/shared/Section';
import type { Dashboard } from '@/lib/domain/dashboard';

interface TopTriggersCardProps {
  triggers: Dashboard['topTriggers'];
  dayCount: number;
}

export function TopTriggersCard({ triggers, dayCount }: TopTriggersCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle title={t('dashboard.triggers.title', { dayCount })} />
      {triggers.length === 0 ? (
        <>
          <AppText color="textSecondary">{t('dashboard.triggers.empty')}</AppText>
          <CardLink
            label={t('hijack.logOne')}
            onPress={() => router.push('/hijack?origin=dashboard')}
          />
        </>
      ) : (
        <>
          <BarList
            bars={triggers.map(({ label, count }) => ({
              label,
              value: count,
              valueText: String(count),
              tone: 'hijack',
            }))}
          />
          <CardLink label={t('dashboard.triggers.link')} onPress={() => router.push('/triggers')} />
        </>
      )}
    </Card>
  );
}
