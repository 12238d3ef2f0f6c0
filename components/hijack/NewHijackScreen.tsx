import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { closeScreen, returnToToday } from '@/components/shared/navigation';
import { useTextParam } from '@/components/shared/useTextParam';
import { DEFAULT_INTENSITY } from '@/lib/domain/hijack';
import { toOccurrence } from '@/lib/domain/occurrence';
import { useNewRecordId } from '@/lib/stores/hooks';

import { HijackForm } from './HijackForm';

/** Ends on Today, also after a link, unless another tab opened it and passed `origin`. */
export function NewHijackScreen(): ReactNode {
  const { origin } = useLocalSearchParams<{ origin?: string }>();
  const trigger = useTextParam('trigger');
  const newId = useNewRecordId();
  const [openedAt] = useState(() => new Date());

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
