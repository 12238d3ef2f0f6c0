import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLink } from '@/components/shared/CardLink';

export function openCitedEntries(entryIds: string[]): void {
  router.push({ pathname: '/insights/entries', params: { ids: entryIds.join(',') } });
}

export function CitationLink({ entryIds }: { entryIds: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardLink
      label={t('insights.seeEntries', { count: entryIds.length })}
      onPress={() => openCitedEntries(entryIds)}
    />
  );
}
