import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { COLORS, type ColorName } from '@/constants/theme';
import { RATINGS } from '@/lib/domain/fields';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { playSelectionHaptic } from './haptics';
import { RangeLabels } from './RangeLabels';
import { Section } from './Section';

export interface RatingScaleProps {
  label: string;
  value: number | null | undefined;
  onChange: (rating: number) => void;
  tone: ColorName;
  lowLabel: string;
  highLabel: string;
  error?: string;
}

export function RatingScale({
  label,
  value,
  onChange,
  tone,
  lowLabel,
  highLabel,
  error,
}: RatingScaleProps): ReactNode {
  const { t } = useTranslation();
  const selectedStyle = { backgroundColor: COLORS[tone], borderColor: COLORS[tone] };
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={t('common.ratingOption', { label, rating })}
            aria-checked={rating === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(rating);
            }}
            className="min-h-12 flex-1 items-center justify-center rounded-row border border-border bg-surface active:opacity-75"
            style={rating === value ? selectedStyle : undefined}
          >
            <AppText variant="heading" color={rating === value ? 'background' : 'textSecondary'}>
              {rating}
            </AppText>
          </Pressable>
        ))}
      </View>
      <RangeLabels startLabel={lowLabel} endLabel={highLabel} />
      <FieldError message={error} />
    </Section>
  );
}

export function MoodScale(props: Omit<RatingScaleProps, 'lowLabel' | 'highLabel'>): ReactNode {
  const { t } = useTranslation();
  return <RatingScale lowLabel={t('common.moodLow')} highLabel={t('common.moodHigh')} {...props} />;
}
