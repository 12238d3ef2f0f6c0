import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompletionSheet } from '@/components/rituals/CompletionSheet';
import { SLOT_ICONS } from '@/components/rituals/ritualDisplay';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { getAssignedRitualId } from '@/lib/domain/assignments';
import { findLastNightTarget, type CompletionTarget } from '@/lib/domain/completionTarget';
import { SLOTS, type Slot } from '@/lib/domain/fields';
import { toLocalDate } from '@/lib/domain/localDate';
import { getRitualLogId } from '@/lib/domain/ritualLog';
import { isSlotClosed } from '@/lib/domain/slotHours';
import { getSlotState, listOutstandingSlots, type SlotState } from '@/lib/domain/slotState';
import { useNow } from '@/lib/stores/clock';
import { useProfile, useRecord, useSlotHistory } from '@/lib/stores/hooks';

import { DoneRitualCard, OpenRitualCard } from './RitualCard';

interface SlotCardProps {
  slot: Slot;
  localDate: string;
  state: SlotState;
  isPrimary: boolean;
  onComplete: (target: CompletionTarget) => void;
}

function SlotCard({ slot, localDate, state, isPrimary, onComplete }: SlotCardProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const log = useRecord('ritualLogs', getRitualLogId(localDate, slot));
  // A ritual that was unassigned after its slot closed still counts today.
  const ritualId =
    profile[`${slot}RitualId`] ?? getAssignedRitualId(profile.assignments, slot, localDate);

  if (log) return <DoneRitualCard log={log} onEdit={onComplete} />;
  if (ritualId) {
    return (
      <OpenRitualCard
        target={{ ritualId, slot, localDate }}
        slotLabel={t(`rituals.groups.${slot}`)}
        state={state}
        isPrimary={isPrimary}
        onComplete={onComplete}
      />
    );
  }
  return (
    <Card isFlush tone={slot}>
      <ListRow
        icon={SLOT_ICONS[slot]}
        tone={slot}
        title={t(`rituals.choose.${slot}`)}
        subtitle={t(`rituals.chooseHint.${slot}`)}
        onPress={() => router.navigate({ pathname: '/library', params: { slot } })}
      />
    </Card>
  );
}

export function RitualCards(): ReactNode {
  const { t } = useTranslation();
  const history = useSlotHistory();
  const now = useNow();
  const [sheetTarget, setSheetTarget] = useState<CompletionTarget | null>(null);

  const today = toLocalDate(now);
  const lastNightTarget = findLastNightTarget(history, now);
  const outstandingSlots = listOutstandingSlots(history, now);
  const nextSlot =
    outstandingSlots.find((slot) => !isSlotClosed(slot, today, now)) ?? outstandingSlots[0];

  return (
    <>
      {lastNightTarget && (
        <OpenRitualCard
          target={lastNightTarget}
          slotLabel={t('today.lastNight')}
          state="missed"
          isPrimary
          onComplete={setSheetTarget}
        />
      )}
      {SLOTS.map((slot) => (
        <SlotCard
          key={slot}
          slot={slot}
          localDate={today}
          state={getSlotState(history, slot, today, now)}
          isPrimary={!lastNightTarget && slot === nextSlot}
          onComplete={setSheetTarget}
        />
      ))}
      {sheetTarget && <CompletionSheet target={sheetTarget} onClose={() => setSheetTarget(null)} />}
    </>
  );
}
