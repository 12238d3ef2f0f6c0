import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useDateFormat } from '@/components/shared/useDateFormat';
import {
  getAnalysisPeriod,
  getNextAnalysisAt,
  hasEnoughEntries,
  MIN_ANALYSIS_ENTRY_COUNT,
} from '@/lib/domain/analysisEligibility';
import { useClock, useToday } from '@/lib/stores/clock';
import { useIsOffline } from '@/lib/stores/deviceState';
import { useIsSubscribed, useJournalEntries, useProfile, useStores } from '@/lib/stores/hooks';

/** Returns why a subscriber cannot run an analysis now, or null if they can. */
function useUnavailableReason(): string | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { lastAnalysisAt } = useProfile();
  const nextAnalysisAt = useClock((now) => getNextAnalysisAt(lastAnalysisAt, now.getTime()));
  const period = getAnalysisPeriod(useToday());
  const entries = useJournalEntries();
  const isOffline = useIsOffline();

  if (!hasEnoughEntries(entries, period))
    return t('insights.tooFewEntries', { count: MIN_ANALYSIS_ENTRY_COUNT });
  if (nextAnalysisAt !== null)
    return t('insights.nextRun', { time: formatTimestamp(nextAnalysisAt) });
  return isOffline ? t('common.offline') : null;
}

interface RunAnalysisButtonProps {
  isRetry?: boolean;
  onStart?: () => void;
}

export function RunAnalysisButton({ isRetry = false, onStart }: RunAnalysisButtonProps): ReactNode {
  const { t } = useTranslation();
  const { analysis } = useStores();
  const isRunning = useStore(analysis.state, (state) => state.status === 'running');
  const isSubscribed = useIsSubscribed();
  const unavailableReason = useUnavailableReason();
  const label = isRetry ? t('common.retry') : t('insights.run');

  function startAnalysis(): void {
    void analysis.runAnalysis();
    onStart?.();
  }

  if (!isSubscribed) {
    return (
      <Button
        icon="lock-closed"
        label={label}
        accessibilityLabel={t('paywall.lockedLabel', { label })}
        onPress={() => router.push('/insights')}
      />
    );
  }
  if (isRunning) return <Button label={t('insights.running')} isBusy onPress={startAnalysis} />;
  return (
    <View className="gap-2">
      <Button label={label} isDisabled={unavailableReason !== null} onPress={startAnalysis} />
      {unavailableReason !== null && (
        <AppText variant="caption" color="textSecondary" className="text-center">
          {unavailableReason}
        </AppText>
      )}
    </View>
  );
}
