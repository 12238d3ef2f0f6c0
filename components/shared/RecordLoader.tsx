import { Fragment, useState, type ReactNode } from 'react';

import type { CollectionName, RecordTypes } from '@/lib/domain/collections';
import { useHistoryStatus, useRecord } from '@/lib/stores/hooks';

import { MissingScreen } from './MissingScreen';

interface RecordLoaderProps<Name extends CollectionName> {
  collectionName: Name;
  id: string;
  children: (record: RecordTypes[Name]) => ReactNode;
}

/** Renders a screen for one record. A later delete does not close it, so typed text is kept. */
export function RecordLoader<Name extends CollectionName>({
  collectionName,
  id,
  children,
}: RecordLoaderProps<Name>): ReactNode {
  const historyStatus = useHistoryStatus();
  const storedRecord = useRecord(collectionName, id);
  const [record, setRecord] = useState(storedRecord);
  if (storedRecord && storedRecord !== record) setRecord(storedRecord);

  if (record?.id !== id) return <MissingScreen isLoading={historyStatus === 'loading'} />;
  return <Fragment key={id}>{children(record)}</Fragment>;
}
