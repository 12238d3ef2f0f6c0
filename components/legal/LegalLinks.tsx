import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextLink } from '@/components/shared/TextLink';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 flex-row items-center justify-center gap-2">
      <TextLink
        color="textTertiary"
        label={t('legal.terms.link')}
        onPress={() => router.push('/terms')}
      />
      <View className="h-0.5 w-0.5 rounded-full bg-textTertiary" />
      <TextLink
        color="textTertiary"
        label={t('legal.privacy.link')}
        onPress={() => router.push('/privacy')}
      />
    </View>
  );
}
