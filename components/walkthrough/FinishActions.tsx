import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CompletionSheet } from '@/components/rituals/CompletionSheet';
import { SLOT_ICONS } from '@/components/rituals/ritualDisplay';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { returnToToday } from '@/components/shared/navigation';
import { Sheet } from '@/components/shared/Sheet';
import { findLastNightTarget, type CompletionTarget } from '@/lib/domain/completionTarget';
import { SLOTS, type Slot } from '@/lib/domain/fields';
import { toLocalDate } from '@/lib/domain/localDate';
import { listAssignedSlots } from '@/lib/domain/profile';
import type { Ritual } from '@/lib/domain/ritual';
import { isSlotDone } from '@/lib/domain/slotState';
import { useNow } from '@/lib/stores/clock';
import { useProfile, useSlotHistory } from '@/lib/stores/hooks';

interface FinishActionsProps {
  ritual: Ritual;
  onReplay: () => void;
}

export function FinishActions({ ritual, onReplay }: FinishActionsProps): ReactNode {
  const { t } = useTranslation();
  const history = useSlotHistory();
  const now = useNow();
  const assignedSlots = listAssignedSlots(useProfile(), ritual.id);
  const [isAskingSlot, setIsAskingSlot] = useState(false);
  const [target, setTarget] = useState<CompletionTarget | null>(null);

  function getTargetDate(slot: Slot): string {
    const lastNightTarget = findLastNightTarget(history, now);
    return lastNightTarget?.slot === slot ? lastNightTarget.localDate : toLocalDate(now);
  }

  function chooseSlot(slot: Slot): void {
    setIsAskingSlot(false);
    setTarget({ ritualId: ritual.id, slot, localDate: getTargetDate(slot) });
  }

  function markDone(): void {
    if (assignedSlots.length === 1) chooseSlot(assignedSlots[0]);
    else setIsAskingSlot(true);
  }

  return (
    <>
      <Button label={t('walkthrough.markDone')} onPress={markDone} />
      <Button variant="text" label={t('walkthrough.replay')} onPress={onReplay} />
      {isAskingSlot && (
        <Sheet label={t('walkthrough.slotQuestion')} onClose={() => setIsAskingSlot(false)}>
          <AppText role="heading" variant="lead">
            {t('walkthrough.slotQuestion')}
          </AppText>
          {SLOTS.map((slot) => (
            <Card key={slot} isFlush tone={slot}>
              <ListRow
                icon={SLOT_ICONS[slot]}
                tone={slot}
                title={t(`rituals.slotRitual.${slot}`)}
                subtitle={
                  isSlotDone(history, slot, getTargetDate(slot))
                    ? t('walkthrough.slotLogged')
                    : t('walkthrough.slotOpen')
                }
                onPress={() => chooseSlot(slot)}
              />
            </Card>
          ))}
        </Sheet>
      )}
      {target && (
        <CompletionSheet target={target} onClose={() => setTarget(null)} onSaved={returnToToday} />
      )}
    </>
  );
}
