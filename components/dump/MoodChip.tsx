import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { MoodScale } from '@/components/shared/RatingScale';
import { Sheet } from '@/components/shared/Sheet';

interface MoodChipProps {
  mood: number | null;
  onChange: (mood: number | null) => void;
}

export function MoodChip({ mood, onChange }: MoodChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function chooseMood(chosenMood: number | null): void {
    onChange(chosenMood);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        tone="dump"
        label={mood === null ? t('dump.mood') : t('dump.moodValue', { mood })}
        isSelected={mood !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet label={t('dump.mood')} onClose={() => setIsOpen(false)}>
          <MoodScale label={t('dump.mood')} tone="dump" value={mood} onChange={chooseMood} />
          <Button variant="secondary" label={t('dump.noMood')} onPress={() => chooseMood(null)} />
        </Sheet>
      )}
    </>
  );
}
