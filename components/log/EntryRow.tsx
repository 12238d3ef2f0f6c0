import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SLOT_ICONS } from '@/components/rituals/ritualDisplay';
import { useRitualLookup } from '@/components/rituals/useRitualLookup';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ListRow, type RowContent } from '@/components/shared/ListRow';
import { useDateFormat } from '@/components/shared/useDateFormat';
import { getEntryTime, type FeedEntry } from '@/lib/domain/feed';

const DUMP_PREVIEW_LENGTH = 120;

interface EntryRowProps {
  entry: FeedEntry;
  onPress: () => void;
}

export function EntryRow({ entry, onPress }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { getRitualTitle } = useRitualLookup();
  const localTime = getEntryTime(entry);

  function describeEntry({ kind, record }: FeedEntry): ComponentProps<typeof RowContent> {
    switch (kind) {
      case 'hijack': {
        const subtitle = t('log.hijackSummary', {
          behaviour: record.behaviour,
          intensity: record.intensity,
        });
        return { icon: 'flash-outline', tone: 'hijack', title: record.trigger, subtitle };
      }
      case 'ritualLog': {
        const { slot, moodBefore, moodAfter, note } = record;
        const moods = t('log.moodSummary', { moodBefore, moodAfter });
        const subtitle = note ? t('common.pair', { first: moods, second: note }) : moods;
        return {
          icon: SLOT_ICONS[slot],
          tone: slot,
          title: getRitualTitle(record.ritualId),
          subtitle,
        };
      }
      case 'dump': {
        const subtitle = record.plainText.slice(0, DUMP_PREVIEW_LENGTH).replaceAll('\n', ' ');
        return { icon: 'create-outline', tone: 'dump', title: t('dump.name'), subtitle };
      }
      case 'urge': {
        const subtitle = record.trigger ?? t('urge.passed');
        return {
          icon: 'shield-checkmark-outline',
          tone: 'success',
          title: t('urge.resisted'),
          subtitle,
        };
      }
    }
  }

  return (
    <Card isFlush className="mb-2.5">
      <ListRow
        {...describeEntry(entry)}
        maxLineCount={1}
        trailing={
          <AppText variant="caption" color="textTertiary">
            {localTime && formatTime(localTime)}
          </AppText>
        }
        onPress={onPress}
      />
    </Card>
  );
}
