import { sortBy } from 'es-toolkit/array/sortBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import { buildExportFile, buildExportFileName } from '@/lib/domain/exportFile';
import type { RecordBase } from '@/lib/domain/record';

import { selectRecords } from './collectionStore';
import type { MemberStores } from './memberStores';

export interface JournalExport {
  fileName: string;
  text: string;
}

/** Returns every record on the device, synced or not. Rejects rather than omit an unreadable key. */
export async function exportJournal(stores: MemberStores, now: Date): Promise<JournalExport> {
  const isHistoryLoaded = await stores.loading.loadHistory();
  if (!isHistoryLoaded) throw new Error('Cannot export the journal: historyStatus is failed');

  const collections = mapValues(stores.journal, (store) =>
    sortBy(selectRecords<RecordBase>(store.state.getState()), ['id']),
  );
  const file = buildExportFile(stores.profile.state.getState().profile, collections, now);
  return { fileName: buildExportFileName(now), text: JSON.stringify(file, null, 2) };
}
