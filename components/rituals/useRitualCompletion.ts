import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/shared/haptics';
import { useToast } from '@/components/shared/Toast';
import type { CompletionTarget } from '@/lib/domain/completionTarget';
import { toLocalDate } from '@/lib/domain/localDate';
import { getRitualLogId, type RitualLogFormValues } from '@/lib/domain/ritualLog';
import { buildSlotHistory, listOutstandingSlots } from '@/lib/domain/slotState';
import { computeStreak } from '@/lib/domain/streak';
import { selectRecords } from '@/lib/stores/collectionStore';
import { useProfile, useStores } from '@/lib/stores/hooks';

type CompleteRitual = (target: CompletionTarget, values: RitualLogFormValues) => Promise<void>;

/** Returns a function that saves a ritual log and then shows the streak. */
export function useRitualCompletion(): CompleteRitual {
  const { t } = useTranslation();
  const { ritualLogs: store } = useStores().journal;
  const { assignments } = useProfile();
  const showToast = useToast();

  function describeStreak(now: Date): string {
    const ritualLogs = selectRecords(store.state.getState());
    const { current } = computeStreak({ ritualLogs, assignments, today: toLocalDate(now) });
    const streakText = t('rituals.completion.streak', { count: current });
    const slots = listOutstandingSlots(buildSlotHistory(ritualLogs, assignments), now);
    if (slots.length === 0) return streakText;
    return `${streakText} ${t(`rituals.completion.left.${slots.length > 1 ? 'both' : slots[0]}`)}`;
  }

  return async ({ ritualId, slot, localDate }, values) => {
    const now = new Date();
    const id = getRitualLogId(localDate, slot);
    await store.update(id, (current) => {
      const completedAt = current?.completedAt ?? now.getTime();
      return { ...values, id, ritualId, slot, localDate, completedAt };
    });
    playSuccessHaptic();
    showToast(describeStreak(now));
  };
}
