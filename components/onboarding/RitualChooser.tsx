import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeRitual, getRitualIcon, SLOT_ICONS } from '@/components/rituals/ritualDisplay';
import { Card } from '@/components/shared/Card';
import { ListRow, RowDivider } from '@/components/shared/ListRow';
import { RadioMark } from '@/components/shared/RadioMark';
import { Section, SectionTitle } from '@/components/shared/Section';
import { Sheet } from '@/components/shared/Sheet';
import { RITUALS } from '@/content/rituals';
import { SLOTS, type Slot } from '@/lib/domain/fields';
import type { RitualIds } from '@/lib/domain/onboarding';
import { listSuitableSlots } from '@/lib/domain/ritual';

interface SlotChooserProps {
  slot: Slot;
  ritualId: string | null;
  onChange: (ritualId: string | null) => void;
}

function SlotChooser({ slot, ritualId, onChange }: SlotChooserProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = RITUALS.filter((ritual) => listSuitableSlots(ritual.slot).includes(slot));
  const chosenRitual = options.find((ritual) => ritual.id === ritualId);
  const prompt = t(`rituals.choose.${slot}`);

  return (
    <Section title={t(`rituals.groups.${slot}`)}>
      <Card isFlush tone={slot}>
        <ListRow
          icon={SLOT_ICONS[slot]}
          tone={slot}
          title={chosenRitual?.title ?? prompt}
          subtitle={chosenRitual?.summary ?? t(`rituals.chooseHint.${slot}`)}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      {isOpen && (
        <Sheet label={prompt} onClose={() => setIsOpen(false)}>
          <SectionTitle title={prompt} />
          <View role="radiogroup" aria-label={prompt} className="-mx-4">
            {options.map((ritual, index) => (
              <Fragment key={ritual.id}>
                {index > 0 && <RowDivider />}
                <ListRow
                  role="radio"
                  isChecked={ritual === chosenRitual}
                  icon={getRitualIcon(ritual)}
                  tone={slot}
                  title={ritual.title}
                  subtitle={describeRitual(ritual, t)}
                  trailing={<RadioMark isChecked={ritual === chosenRitual} tone={slot} />}
                  onPress={() => {
                    onChange(ritual === chosenRitual ? null : ritual.id);
                    setIsOpen(false);
                  }}
                />
              </Fragment>
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}

interface RitualChooserProps {
  ritualIds: RitualIds;
  onChange: (ritualIds: RitualIds) => void;
}

export function RitualChooser({ ritualIds, onChange }: RitualChooserProps): ReactNode {
  return SLOTS.map((slot) => (
    <SlotChooser
      key={slot}
      slot={slot}
      ritualId={ritualIds[slot]}
      onChange={(ritualId) => onChange({ ...ritualIds, [slot]: ritualId })}
    />
  ));
}
