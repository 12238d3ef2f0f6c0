import { useMemo, type ReactNode } from 'react';

import { findLatestFlaggedText } from '@/lib/domain/flaggedText';
import { useToday } from '@/lib/stores/clock';
import { useJournalEntries } from '@/lib/stores/hooks';

import { SafetyCard } from './SafetyCard';

/** Keeps the crisis contacts in reach after a form has closed, for entries of today and yesterday. */
export function TodaySafetyCard(): ReactNode {
  const entries = useJournalEntries();
  const today = useToday();
  const latestFlaggedText = useMemo(() => findLatestFlaggedText(entries, today), [entries, today]);

  // The key shows a dismissed card again when a further entry contains a phrase.
  return latestFlaggedText ? <SafetyCard key={latestFlaggedText} text={latestFlaggedText} /> : null;
}
