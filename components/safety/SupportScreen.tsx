import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { Screen } from '@/components/shared/Screen';

import { CrisisContactRows } from './CrisisContacts';

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tone="insight" header={<NavigationHeader />}>
      <PageTitle title={t('safety.title')} description={t('safety.description')} />
      <CrisisContactRows />
      <AppText color="textSecondary">{t('safety.emergency')}</AppText>
    </Screen>
  );
}
