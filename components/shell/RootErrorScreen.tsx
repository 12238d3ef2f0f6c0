import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorContent } from '@/components/shared/ContentStates';
import { useServices } from '@/lib/services/services';

export function RootErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { reportError } = useServices();
  useEffect(() => reportError(error), [reportError, error]);

  return (
    <View className="flex-1 bg-background px-6">
      <ErrorContent
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        onRetry={retry}
      />
    </View>
  );
}
