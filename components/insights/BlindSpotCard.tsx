import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { BarList, type Bar } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import type { BlindSpot } from '@/lib/domain/report';

import { CitationLink } from './CitationLink';

export function BlindSpotCard({ blindSpot }: { blindSpot: BlindSpot }): ReactNode {
  const { t } = useTranslation();
  const { unit, values } = blindSpot.comparison;
  const bars = values.map<Bar>(({ label, value }, index) => ({
    label,
    value,
    valueText: t(`insights.units.${unit}`, { value }),
    tone: index === 0 ? 'hijack' : 'success',
  }));
  return (
    <Card>
      <AppText variant="heading">{blindSpot.title}</AppText>
      <BarList bars={bars} />
      <AppText color="textSecondary">{blindSpot.description}</AppText>
      <CitationLink entryIds={blindSpot.entryIds} />
    </Card>
  );
}
