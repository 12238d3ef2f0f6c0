import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BarList, type Bar } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { SectionTitle } from '@/components/shared/Section';
import { TextLink } from '@/components/shared/TextLink';
import type { Dashboard } from '@/lib/domain/dashboard';

interface TopTriggersCardProps {
  triggers: Dashboard['topTriggers'];
  dayCount: number;
}

export function TopTriggersCard({ triggers, dayCount }: TopTriggersCardProps): ReactNode {
  const { t } = useTranslation();
  const bars = triggers.map<Bar>(({ label, count }) => ({
    label,
    value: count,
    valueText: String(count),
    tone: 'hijack',
  }));
  return (
    <Card isDense>
      <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionTitle title={t('dashboard.triggers.title', { dayCount })} />
        <TextLink
          label={t('dashboard.triggers.link')}
          accessibilityLabel={t('dashboard.triggers.linkLabel')}
          onPress={() => router.push('/triggers')}
        />
      </View>
      {bars.length > 0 ? (
        <BarList bars={bars} />
      ) : (
        <>
          <AppText color="textSecondary">{t('dashboard.triggers.empty')}</AppText>
          <CardLink
            label={t('hijack.logOne')}
            onPress={() => router.push('/hijack?origin=dashboard')}
          />
        </>
      )}
    </Card>
  );
}
