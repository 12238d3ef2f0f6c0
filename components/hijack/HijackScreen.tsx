import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { closeScreen, returnToToday } from '@/components/shared/navigation';
import { RecordLoader } from '@/components/shared/RecordLoader';
import { DEFAULT_INTENSITY } from '@/lib/domain/hijack';
import { toOccurrence } from '@/lib/domain/occurrence';
import { useNewRecordId } from '@/lib/stores/hooks';

import { HijackForm } from './HijackForm';

/** `id` edits a hijack. A new one ends on Today, also after a link, unless it has an `origin`. */
type HijackParams = { id?: string; trigger?: string; origin?: 'log' | 'dashboard' };

export function HijackScreen(): ReactNode {
  const { id, trigger = '', origin } = useLocalSearchParams<HijackParams>();
  const newId = useNewRecordId();
  const [openedAt] = useState(() => new Date());

  if (id) {
    return (
      <RecordLoader collectionName="hijacks" id={id}>
        {(hijack) => <HijackForm id={id} initialValues={hijack} onClose={closeScreen} />}
      </RecordLoader>
    );
  }

  const initialValues = {
    ...toOccurrence(openedAt),
    trigger,
    behaviour: '',
    aftermath: '',
    intensity: DEFAULT_INTENSITY,
    tags: [],
  };
  return (
    <HijackForm
      isNew
      id={newId}
      initialValues={initialValues}
      onClose={origin ? closeScreen : returnToToday}
    />
  );
}
