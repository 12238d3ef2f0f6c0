import { useMemo } from 'react';

import { listHijackSuggestions, type HijackSuggestions } from '@/lib/domain/hijackSuggestions';
import { useRecords } from '@/lib/stores/hooks';

export function useHijackSuggestions(): HijackSuggestions {
  const hijacks = useRecords('hijacks');
  const merges = useRecords('triggerMerges');
  return useMemo(() => listHijackSuggestions(hijacks, merges), [hijacks, merges]);
}
