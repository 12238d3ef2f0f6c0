import { round } from 'es-toolkit/math/round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRitualLookup } from '@/components/rituals/useRitualLookup';
import { AppText } from '@/components/shared/AppText';
import { BarList, type Bar } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Section';
import type { RitualEffect } from '@/lib/domain/report';

import { CitationLink } from './CitationLink';

export function RitualEffectCard({ effect }: { effect: RitualEffect }): ReactNode {
  const { t } = useTranslation();
  const { getRitualTitle } = useRitualLookup();
  const { logCount, dayCountWith, hijacksNextDay, dayCountWithout, hijacksNextDayWithout } = effect;

  function describeMood(): string {
    const delta = round(effect.avgMoodDelta, 1);
    if (delta === 0) return t('insights.effects.moodLevel', { count: logCount });
    const options = { delta: Math.abs(delta), count: logCount };
    return delta > 0
      ? t('insights.effects.moodRose', options)
      : t('insights.effects.moodFell', options);
  }

  function buildBar(kind: 'with' | 'without', dayCount: number, value: number): Bar {
    return {
      label: t(`insights.effects.${kind}`, { count: dayCount }),
      value,
      valueText: t('insights.units.perDay', { value: round(value, 1) }),
      tone: kind === 'with' ? 'insight' : 'textTertiary',
    };
  }

  return (
    <Card>
      <AppText variant="heading">{getRitualTitle(effect.ritualId)}</AppText>
      <AppText color="textSecondary">{describeMood()}</AppText>
      <SectionTitle title={t('insights.effects.nextDay')} />
      {dayCountWith > 0 && hijacksNextDayWithout !== null ? (
        <BarList
          bars={[
            buildBar('with', dayCountWith, hijacksNextDay),
            buildBar('without', dayCountWithout, hijacksNextDayWithout),
          ]}
        />
      ) : (
        <AppText color="textSecondary">{t('insights.effects.noComparison')}</AppText>
      )}
      <CitationLink entryIds={effect.entryIds} />
    </Card>
  );
}
