import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { CardLink } from '@/components/shared/CardLink';
import { isReturningAfterAbsence } from '@/lib/domain/absence';
import { toLocalDate } from '@/lib/domain/localDate';
import { useToday } from '@/lib/stores/clock';
import { useJournalEntries, useProfile, useSyncState } from '@/lib/stores/hooks';

/** Greets a member who has been away, until they log anything. */
export function ReturnCard(): ReactNode {
  const { t } = useTranslation();
  const entries = useJournalEntries();
  const signUpDate = toLocalDate(new Date(useProfile().createdAt));
  const today = useToday();
  const isDownloading = useSyncState((state) => state.download !== null);
  const isReturning = useMemo(
    () => isReturningAfterAbsence(Object.values(entries), signUpDate, today),
    [entries, signUpDate, today],
  );

  if (!isReturning || isDownloading) return null;
  return (
    <Card tone="accent">
      <AppText variant="lead">{t('today.return.title')}</AppText>
      <AppText color="textSecondary">{t('today.return.message')}</AppText>
      <CardLink label={t('today.return.action')} onPress={() => router.push('/dump')} />
    </Card>
  );
}
