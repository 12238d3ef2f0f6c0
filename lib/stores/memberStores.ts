import type { CollectionName, RecordTypes } from '@/lib/domain/collections';
import type { Member } from '@/lib/domain/member';
import type { ErrorReporter } from '@/lib/services/errorReporter';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import type { RemoteJournal } from '@/lib/services/remoteJournal';
import { createMemberStorage, type MemberStorage } from '@/lib/sync/memberStorage';

import { createCollectionStore, type CollectionStore } from './collectionStore';
import { createLoadingStore, type LoadingStore } from './loadingStore';
import { createProfileStore, type ProfileStore } from './profileStore';
import type { StoreContext } from './storeContext';
import { createSyncStore, type SyncStore } from './syncStore';

export type JournalStores = { [Name in CollectionName]: CollectionStore<RecordTypes[Name]> };

/** All state of one signed-in member on one device. */
export interface MemberStores {
  member: Member;
  memberStorage: MemberStorage;
  journal: JournalStores;
  profile: ProfileStore;
  loading: LoadingStore;
  sync: SyncStore;
}

export interface MemberStoresOptions {
  member: Member;
  storage: KeyValueStorage;
  remote: RemoteJournal;
  reportError: ErrorReporter;
  getNowMs?: () => number;
}

/** Creates the stores without any I/O. Call `loading.loadRecent()` first. */
export function createMemberStores({
  member,
  storage,
  remote,
  reportError,
  getNowMs = () => Date.now(),
}: MemberStoresOptions): MemberStores {
  const memberStorage = createMemberStorage(storage, member.userId);
  const context: StoreContext = {
    userId: member.userId,
    memberStorage,
    getNowMs,
    requestUpload: (delayMs) => sync.requestUpload(delayMs),
  };
  const journal: JournalStores = {
    ritualLogs: createCollectionStore('ritualLogs', context),
    hijacks: createCollectionStore('hijacks', context),
    dumps: createCollectionStore('dumps', context),
    urges: createCollectionStore('urges', context),
    plans: createCollectionStore('plans', context),
    customRituals: createCollectionStore('customRituals', context),
    triggerMerges: createCollectionStore('triggerMerges', context),
    reports: createCollectionStore('reports', context),
  };
  const collections = Object.values(journal).map((store) => store.local);
  const profile = createProfileStore(context);
  const loading = createLoadingStore({
    memberStorage,
    profile,
    collections,
    getNowMs,
    reportError,
  });
  const sync = createSyncStore({ remote, memberStorage, profile, collections, loading, getNowMs });
  return { member, memberStorage, journal, profile, loading, sync };
}
