import { useMemo, type ReactNode } from 'react';

import { buildFeed, listEntryTexts } from '@/lib/domain/feed';
import { addLocalDays } from '@/lib/domain/localDate';
import { containsSelfHarmPhrase } from '@/lib/domain/safety';
import { useToday } from '@/lib/stores/clock';
import { useJournalEntries } from '@/lib/stores/hooks';

import { SafetyCard } from './SafetyCard';

/** Keeps the crisis contacts in reach after a form has closed, for entries of today and yesterday. */
export function TodaySafetyCard(): ReactNode {
  const entries = useJournalEntries();
  const yesterday = addLocalDays(useToday(), -1);

  const latestFlaggedText = useMemo(
    () =>
      buildFeed(entries, (record) => record.localDate >= yesterday)
        .flatMap(listEntryTexts)
        .find(containsSelfHarmPhrase),
    [entries, yesterday],
  );

  // The key shows a dismissed card again when a further entry contains a phrase.
  return latestFlaggedText ? <SafetyCard key={latestFlaggedText} text={latestFlaggedText} /> : null;
}
