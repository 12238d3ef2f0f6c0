import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { closeScreen } from '@/components/shared/navigation';
import { RecordLoader } from '@/components/shared/RecordLoader';

import { HijackForm } from './HijackForm';

export function EditHijackScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader collectionName="hijacks" id={id}>
      {(hijack) => <HijackForm id={id} initialValues={hijack} onClose={closeScreen} />}
    </RecordLoader>
  );
}
