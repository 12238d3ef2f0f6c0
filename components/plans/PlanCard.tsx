import { round } from 'es-toolkit/math/round';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { BarList, type Bar } from '@/components/shared/BarList';
import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Section';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { TextLink } from '@/components/shared/TextLink';
import { useAction } from '@/components/shared/useAction';
import { useDateFormat } from '@/components/shared/useDateFormat';
import type { ColorName } from '@/constants/theme';
import type { Plan } from '@/lib/domain/plan';
import { computePlanProgress, type PlanProgress } from '@/lib/domain/planProgress';
import { useNow } from '@/lib/stores/clock';
import { useProfile, useRecords, useStores } from '@/lib/stores/hooks';

function usePlanProgress(plan: Plan): PlanProgress {
  const hijacks = useRecords('hijacks');
  const urges = useRecords('urges');
  const merges = useRecords('triggerMerges');
  const accountCreatedAt = useProfile().createdAt;
  const nowMs = useNow().getTime();
  return useMemo(
    () => computePlanProgress({ plan, hijacks, urges, merges, accountCreatedAt, nowMs }),
    [plan, hijacks, urges, merges, accountCreatedAt, nowMs],
  );
}

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();
  const { plans } = useStores().journal;
  const { rateBefore, rateSince, resistedUrgeCount } = usePlanProgress(plan);
  const isArchived = plan.archivedAt !== null;
  const archiveToggle = useAction(
    () => plans.save({ ...plan, archivedAt: isArchived ? null : Date.now() }),
    t('common.changeFailed'),
  );

  function buildBars(label: string, rate: number | null, tone: ColorName): Bar[] {
    if (rate === null) return [];
    return [{ label, value: rate, valueText: t('plans.rate', { value: round(rate, 1) }), tone }];
  }

  const bars = [
    ...buildBars(t('plans.before'), rateBefore, 'textTertiary'),
    ...buildBars(t('plans.since', { date: formatShortDate(plan.startDate) }), rateSince, 'insight'),
  ];

  return (
    <Card tone={isArchived ? undefined : 'success'}>
      <View className="gap-1">
        <SectionTitle title={t('plans.if')} color="hijack" />
        <AppText variant="lead">{plan.trigger}</AppText>
      </View>
      <View className="gap-1 border-b border-border pb-3">
        <SectionTitle title={t('plans.then')} color="success" />
        <AppText variant="lead">{plan.action}</AppText>
      </View>
      {bars.length > 0 && <BarList bars={bars} />}
      {(rateSince === null || rateBefore === null) && (
        <AppText variant="caption" color="textSecondary">
          {rateSince === null ? t('plans.tooEarly') : t('plans.noBaseline')}
        </AppText>
      )}
      <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <StatusBadge
          icon="shield-checkmark-outline"
          tone="success"
          label={t('plans.urgeCount', { count: resistedUrgeCount })}
        />
        <View className="flex-row gap-3">
          <TextLink
            color="textSecondary"
            label={isArchived ? t('plans.unarchive') : t('plans.archive')}
            onPress={archiveToggle.run}
          />
          <TextLink label={t('common.edit')} onPress={() => router.push(`/plan?id=${plan.id}`)} />
        </View>
      </View>
    </Card>
  );
}
