import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createDumpDraftStore, type DumpDraftStore } from '@/lib/stores/dumpDraftStore';
import { useStores } from '@/lib/stores/hooks';

/** Returns a draft that autosaves, and also saves on backgrounding and on unmounting. */
export function useDumpDraft(localDate: string): DumpDraftStore {
  const { dumps } = useStores().journal;
  const [draft] = useState(() => createDumpDraftStore({ dumps, localDate }));

  useEffect(() => {
    const stopDraft = draft.start();
    const subscription = AppState.addEventListener('change', draft.save);
    return () => {
      subscription.remove();
      stopDraft();
      void draft.save();
    };
  }, [draft]);

  return draft;
}
