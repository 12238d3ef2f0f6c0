import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/shared/Chip';
import type { ColorName } from '@/constants/theme';

interface SuggestionChipsProps {
  suggestions: string[];
  value: string | null;
  onChange: (value: string) => void;
  tone?: ColorName;
}

/** Chips that fill a text value. Tapping the selected chip clears it. */
export function SuggestionChips({
  suggestions,
  value,
  onChange,
  tone,
}: SuggestionChipsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          role="checkbox"
          tone={tone}
          label={suggestion}
          isSelected={suggestion === value}
          onPress={() => onChange(suggestion === value ? '' : suggestion)}
        />
      ))}
    </ChipRow>
  );
}
