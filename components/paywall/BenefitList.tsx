import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowContent } from '@/components/shared/ListRow';

const BENEFITS = [
  { key: 'analysis', icon: 'git-network-outline', tone: 'insight' },
  { key: 'walkthroughs', icon: 'headset-outline', tone: 'evening' },
  { key: 'history', icon: 'stats-chart-outline', tone: 'morning' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-3.5">
      {BENEFITS.map(({ key, icon, tone }) => (
        <RowContent
          key={key}
          icon={icon}
          tone={tone}
          {...t(`paywall.benefits.${key}`, { returnObjects: true })}
        />
      ))}
    </View>
  );
}
