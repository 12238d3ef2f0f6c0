import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CompletionSheet } from '@/components/rituals/CompletionSheet';
import { SectionTitle } from '@/components/shared/Section';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { useSyncRefreshControl } from '@/components/shared/useSyncRefreshControl';
import { PAGE_PADDING } from '@/constants/layout';
import { insertDateHeaders, type FeedEntry, type FeedRow } from '@/lib/domain/feed';
import type { RitualLog } from '@/lib/domain/ritualLog';

import { EntryRow } from './EntryRow';

const CONTENT_STYLE = { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING };

function getRowKey(row: FeedRow): string {
  return `${row.kind}:${row.kind === 'dateHeader' ? row.localDate : row.record.id}`;
}

function DateHeader({ localDate }: { localDate: string }): ReactNode {
  const { formatRelativeDate, formatLongDate } = useDateFormat();
  return (
    <View className="py-2.5">
      <SectionTitle title={formatRelativeDate(localDate, formatLongDate)} />
    </View>
  );
}

interface EntryListProps {
  entries: FeedEntry[];
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list of entries grouped by day. Tapping an entry opens it for editing. */
export function EntryList({ entries, scrollResetKey, header, footer }: EntryListProps): ReactNode {
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const refreshControl = useSyncRefreshControl();
  const rows = useMemo(() => insertDateHeaders(entries), [entries]);
  const [editedLog, setEditedLog] = useState<RitualLog | null>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderRow = useCallback(({ item }: { item: FeedRow }) => {
    function openEntry({ kind, record }: FeedEntry): void {
      if (kind === 'ritualLog') setEditedLog(record);
      if (kind === 'hijack') router.push(`/hijacks/${record.id}`);
      if (kind === 'dump') router.push(`/dump?date=${record.localDate}`);
      if (kind === 'urge') router.push(`/urges/${record.id}`);
    }
    if (item.kind === 'dateHeader') return <DateHeader localDate={item.localDate} />;
    return <EntryRow entry={item} onPress={() => openEntry(item)} />;
  }, []);

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={<View>{header}</View>}
        ListFooterComponent={<View>{footer}</View>}
      />
      {editedLog && <CompletionSheet target={editedLog} onClose={() => setEditedLog(null)} />}
    </>
  );
}
