import { buildExportFile } from '@/lib/domain/exportFile';
import { selectRecords } from '@/lib/stores/collectionStore';
import { createMemberStores } from '@/lib/stores/memberStores';
import { applyRestore, previewRestore } from '@/lib/stores/restoreJournal';

import { createMemoryRemote } from './memoryRemote';
import { createMemoryStorage } from './memoryStorage';
import { buildProfile } from './records';

export const NOW = new Date('2027-03-01T09:00Z');

/** Returns stores that have read nothing yet, with their `storage` and `server`. */
export function createUnloadedDevice({
  profile = buildProfile(),
  storage = createMemoryStorage(),
}) {
  const remote = createMemoryRemote();
  remote.server.profile = profile;
  const stores = createMemberStores({
    member: { userId: profile.id, appleSub: profile.appleSub, email: profile.email },
    storage,
    remote,
    reportError: jest.fn(),
    getNowMs: () => NOW.getTime(),
  });
  return { ...stores, storage, server: remote.server };
}

/** Returns a device that has downloaded `profile` and the records in `collections`. */
export async function createSyncedDevice({ profile, ...collections } = {}) {
  const device = createUnloadedDevice({ profile });
  for (const [name, records] of Object.entries(collections)) {
    for (const record of records) device.server.putDocument(name, record);
  }
  await device.sync.sync();
  return device;
}

export function buildExportText({ profile = null, ...collections }) {
  return JSON.stringify(buildExportFile(profile, collections, NOW));
}

/** Previews and applies a restore of `text`, and returns the preview. */
export async function restoreText(device, text, onProgress = jest.fn()) {
  const preview = await previewRestore(device, text, NOW);
  await applyRestore(device, preview, onProgress);
  return preview;
}

export function listRecords(device, collectionName) {
  return selectRecords(device.journal[collectionName].state.getState());
}
