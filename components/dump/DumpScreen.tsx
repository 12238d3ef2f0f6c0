import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RecordLoader } from '@/components/shared/RecordLoader';
import { toLocalDate } from '@/lib/domain/localDate';

import { DumpEditor } from './DumpEditor';

/** Opens the existing dump of the `date` parameter, or else today's, even once midnight passes. */
export function DumpScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [openingDate] = useState(() => toLocalDate(new Date()));

  if (!date) return <DumpEditor localDate={openingDate} />;
  return (
    <RecordLoader collectionName="dumps" id={date}>
      {() => <DumpEditor localDate={date} />}
    </RecordLoader>
  );
}
