import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findRitual as findCatalogueRitual } from '@/content/rituals';
import { selectRecord } from '@/lib/stores/collectionStore';
import { useStores } from '@/lib/stores/hooks';

import type { AnyRitual } from './ritualDisplay';

/** Looks up catalogue rituals and the member's own, including removed ones. */
interface RitualLookup {
  findRitual: (ritualId: string) => AnyRitual | undefined;
  getRitualTitle: (ritualId: string) => string;
}

export function useRitualLookup(): RitualLookup {
  const { t } = useTranslation();
  const customRituals = useStore(useStores().journal.customRituals.state);

  return useMemo(() => {
    const findRitual: RitualLookup['findRitual'] = (ritualId) =>
      findCatalogueRitual(ritualId) ?? selectRecord(customRituals, ritualId);
    return {
      findRitual,
      // A log can be downloaded before the custom ritual that it refers to.
      getRitualTitle: (ritualId) => findRitual(ritualId)?.title ?? t('rituals.unknownTitle'),
    };
  }, [customRituals, t]);
}
