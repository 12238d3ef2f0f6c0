import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRitualLookup } from '@/components/rituals/useRitualLookup';
import { EmptyContent, LoadingContent } from '@/components/shared/ContentStates';
import { buildFeed, type EntryKind } from '@/lib/domain/feed';
import { createFeedSearch } from '@/lib/domain/feedSearch';
import { useIsJournalLoading, useJournalEntries } from '@/lib/stores/hooks';

import { EntryList } from './EntryList';

export type LogFilter = EntryKind | 'all';

interface LogResultsProps {
  query: string;
  filter: LogFilter;
  onShowEverything: () => void;
}

export function LogResults({ query, filter, onShowEverything }: LogResultsProps): ReactNode {
  const { t } = useTranslation();
  const { getRitualTitle } = useRitualLookup();
  const journalEntries = useJournalEntries();
  const isLoading = useIsJournalLoading();

  const feed = useMemo(() => buildFeed(journalEntries), [journalEntries]);
  const searchFeed = useMemo(() => createFeedSearch(getRitualTitle), [getRitualTitle]);
  const entries = useMemo(() => {
    const filteredEntries = feed.filter((entry) => filter === 'all' || entry.kind === filter);
    return searchFeed(filteredEntries, query);
  }, [feed, filter, query, searchFeed]);

  function renderEmptyContent(): ReactNode {
    if (isLoading) return <LoadingContent message={t('shell.opening')} />;
    if (feed.length > 0) {
      const action = { label: t('log.showEverything'), onPress: onShowEverything };
      return (
        <EmptyContent icon="search-outline" tone="dump" title={t('log.noMatch')} action={action} />
      );
    }
    const action = { label: t('hijack.logOne'), onPress: () => router.push('/hijack?origin=log') };
    return <EmptyContent icon="map-outline" tone="dump" title={t('log.empty')} action={action} />;
  }

  return (
    <EntryList
      entries={entries}
      scrollResetKey={`${filter}:${query}`}
      footer={entries.length === 0 && renderEmptyContent()}
    />
  );
}
