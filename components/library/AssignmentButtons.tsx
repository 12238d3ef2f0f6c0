import { union } from 'es-toolkit/array/union';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnyRitual } from '@/components/rituals/ritualDisplay';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { useToast } from '@/components/shared/Toast';
import { useAction } from '@/components/shared/useAction';
import type { Slot } from '@/lib/domain/fields';
import { listAssignedSlots } from '@/lib/domain/profile';
import { listSuitableSlots } from '@/lib/domain/ritual';
import { useProfile, useStores } from '@/lib/stores/hooks';
import { assignRitual } from '@/lib/stores/ritualActions';

export function AssignmentButtons({ ritual }: { ritual: AnyRitual }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useToast();
  const assignedSlots = listAssignedSlots(useProfile(), ritual.id);

  const toggle = useAction(async (slot: Slot) => {
    const isAssigned = assignedSlots.includes(slot);
    await assignRitual(stores, slot, isAssigned ? null : ritual.id);
    showToast(
      isAssigned
        ? t(`library.unassigned.${slot}`)
        : t(`library.assigned.${slot}`, { title: ritual.title }),
    );
  }, t('common.changeFailed'));

  return (
    <ButtonRow>
      {union(listSuitableSlots(ritual.slot), assignedSlots).map((slot) => {
        const isAssigned = assignedSlots.includes(slot);
        return (
          <Button
            key={slot}
            variant={isAssigned ? 'secondary' : 'primary'}
            label={isAssigned ? t(`library.unassign.${slot}`) : t(`library.assign.${slot}`)}
            onPress={() => toggle.run(slot)}
          />
        );
      })}
    </ButtonRow>
  );
}
