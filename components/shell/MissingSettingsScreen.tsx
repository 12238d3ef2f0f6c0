import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyContent } from '@/components/shared/ContentStates';

import { SplashView } from './SplashView';
import { useAppFonts } from './useAppFonts';

export function MissingSettingsScreen({ missingKeys }: { missingKeys: string[] }): ReactNode {
  const { t } = useTranslation();
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return <SplashView />;

  return (
    <View className="flex-1 bg-background px-6">
      <EmptyContent
        icon="construct-outline"
        tone="hijack"
        title={t('shell.missingSettings.title')}
        message={t('shell.missingSettings.message', { keys: missingKeys.join(', ') })}
      />
    </View>
  );
}
