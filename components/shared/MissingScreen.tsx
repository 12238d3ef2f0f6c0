import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyContent, LoadingContent } from './ContentStates';
import { closeScreen } from './navigation';
import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';

/** Replaces a screen whose route or record does not exist, or is still being read. */
export function MissingScreen({ isLoading = false }: { isLoading?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tone="accent" header={<NavigationHeader />}>
      {isLoading ? (
        <LoadingContent message={t('shell.opening')} />
      ) : (
        <EmptyContent
          icon="compass-outline"
          tone="accent"
          title={t('shell.notFound.title')}
          message={t('shell.notFound.message')}
          action={{ label: t('shell.notFound.action'), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
