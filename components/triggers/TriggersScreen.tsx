import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array/xor';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { EmptyContent } from '@/components/shared/ContentStates';
import { ListRow } from '@/components/shared/ListRow';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { RadioMark } from '@/components/shared/RadioMark';
import { ScreenBackground, ScreenFooter } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/Section';
import { useToast } from '@/components/shared/Toast';
import { useAction } from '@/components/shared/useAction';
import { PAGE_PADDING } from '@/constants/layout';
import { filterByFreePeriod } from '@/lib/domain/dashboard';
import { rankTriggers } from '@/lib/domain/triggerRanking';
import { useToday } from '@/lib/stores/clock';
import { createRecordId, useIsSubscribed, useRecords, useStores } from '@/lib/stores/hooks';

import { MergeList } from './MergeList';

export function TriggersScreen(): ReactNode {
  const { t } = useTranslation();
  const { triggerMerges } = useStores().journal;
  const showToast = useToast();
  const hijacks = useRecords('hijacks');
  const merges = useRecords('triggerMerges');
  const isSubscribed = useIsSubscribed();
  const today = useToday();
  const groups = useMemo(
    () => rankTriggers(isSubscribed ? hijacks : filterByFreePeriod(hijacks, today), merges),
    [isSubscribed, hijacks, today, merges],
  );
  const [selectedLabels, setSelectedLabels] = useState<string[]>([]);

  const merging = useAction(async () => {
    // The more frequent trigger keeps its name.
    const [targetTrigger, sourceTrigger] = groups
      .map((group) => group.label)
      .filter((label) => selectedLabels.includes(label));
    await triggerMerges.save({ id: createRecordId(), sourceTrigger, targetTrigger });
    setSelectedLabels([]);
    showToast(t('triggers.merged', { targetTrigger }));
  }, t('common.changeFailed'));

  return (
    <ScreenBackground tone="hijack">
      <NavigationHeader />
      <FlashList
        data={groups}
        extraData={selectedLabels}
        keyExtractor={(group) => group.label}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_PADDING }}
        ListHeaderComponent={
          <View className="gap-5 pb-2.5">
            <PageTitle title={t('triggers.title')} description={t('triggers.description')} />
            <MergeList merges={merges} />
            <SectionTitle
              title={isSubscribed ? t('triggers.fullPeriod') : t('triggers.freePeriod')}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyContent icon="flash-outline" tone="hijack" title={t('triggers.empty')} />
        }
        renderItem={({ item: { label, entries } }) => (
          <Card isFlush className="mb-2.5">
            <ListRow
              role="checkbox"
              isChecked={selectedLabels.includes(label)}
              icon="flash-outline"
              tone="hijack"
              title={label}
              subtitle={t('triggers.hijackCount', { count: entries.length })}
              maxLineCount={2}
              trailing={<RadioMark isChecked={selectedLabels.includes(label)} tone="hijack" />}
              onPress={() => setSelectedLabels(xor(selectedLabels, [label]).slice(-2))}
            />
          </Card>
        )}
      />
      <ScreenFooter>
        <Button
          label={t('triggers.merge')}
          isDisabled={selectedLabels.length < 2}
          onPress={merging.run}
        />
      </ScreenFooter>
    </ScreenBackground>
  );
}
