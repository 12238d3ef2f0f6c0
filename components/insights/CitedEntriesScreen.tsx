import { difference } from 'es-toolkit/array/difference';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EntryList } from '@/components/log/EntryList';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { MissingScreen } from '@/components/shared/MissingScreen';
import { NavigationHeader, PageTitle } from '@/components/shared/NavigationHeader';
import { ScreenBackground } from '@/components/shared/Screen';
import { buildFeed } from '@/lib/domain/feed';
import { useIsJournalLoading, useJournalEntries } from '@/lib/stores/hooks';

/** Lists the entries whose ids the `ids` parameter holds, separated by commas. */
export function CitedEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const journalEntries = useJournalEntries();
  const isLoading = useIsJournalLoading();

  const { entries, removedIds } = useMemo(() => {
    const citedIds = new Set(ids.split(','));
    const entries = buildFeed(journalEntries, (record) => citedIds.has(record.id));
    const foundIds = entries.map((entry) => entry.record.id);
    return { entries, removedIds: difference([...citedIds], foundIds) };
  }, [ids, journalEntries]);

  if (isLoading || !ids) return <MissingScreen isLoading={isLoading} />;

  const removedRows = (
    <View className="gap-2.5" style={{ paddingBottom: insets.bottom }}>
      {removedIds.map((id) => (
        <Card key={id} className="flex-row items-center">
          <Icon name="remove-circle-outline" color="textTertiary" />
          <AppText color="textTertiary">{t('insights.entryRemoved')}</AppText>
        </Card>
      ))}
    </View>
  );
  return (
    <ScreenBackground tone="insight">
      <NavigationHeader />
      <EntryList
        entries={entries}
        header={
          <View className="pb-2.5">
            <PageTitle title={t('insights.entriesTitle')} />
          </View>
        }
        footer={removedRows}
      />
    </ScreenBackground>
  );
}
