import { buildDump, buildHijack } from '@/tests/support/records';

import { acknowledgeUpload, reconcileEntry } from './reconcileEntry';

const toPendingEntry = (document) => ({ document, isPending: true });
const toSyncedEntry = (document) => ({ document, isPending: false });

describe('a record', () => {
  const earlier = buildHijack({ updatedAt: 1 });
  const later = { ...earlier, trigger: 'edited', updatedAt: 2 };

  test('adopts a later server copy over a pending edit', () => {
    expect(reconcileEntry(toPendingEntry(earlier), later)).toEqual(toSyncedEntry(later));
  });

  test('keeps a pending edit over an earlier server copy', () => {
    expect(reconcileEntry(toPendingEntry(later), earlier)).toEqual(toPendingEntry(later));
  });

  test('keeps the same entry when a pull repeats its document', () => {
    const entry = toSyncedEntry(later);
    expect(reconcileEntry(entry, { ...later })).toBe(entry);
  });

  test('leaves the queue when its upload is accepted', () => {
    expect(acknowledgeUpload(toPendingEntry(later), later)).toEqual(toSyncedEntry(later));
  });

  test('stays queued when updatedAt changed during the upload', () => {
    expect(acknowledgeUpload(toPendingEntry(later), earlier)).toEqual(toPendingEntry(later));
  });
});

describe('a pending dump', () => {
  const local = buildDump({ plainText: 'local text', revision: 1, updatedAt: 5 });

  test('does not merge with the revision that it is based on', () => {
    const base = buildDump({ plainText: 'base text', revision: 1, updatedAt: 1 });
    expect(reconcileEntry(toPendingEntry(local), base)).toEqual(toPendingEntry(local));
  });

  test('merges with a later revision and is stamped after it', () => {
    const remote = buildDump({ plainText: 'remote text', revision: 2, updatedAt: 9 });
    expect(reconcileEntry(toPendingEntry(local), remote)).toMatchObject(
      toPendingEntry({ plainText: 'local text\nremote text', revision: 2, updatedAt: 10 }),
    );
  });

  test('treats an identical body as a successful retry', () => {
    const remote = { ...local, revision: 2 };
    expect(reconcileEntry(toPendingEntry(local), remote)).toEqual(toSyncedEntry(remote));
  });

  test('does not merge with its own unconfirmed upload', () => {
    const unconfirmedUpload = buildDump({ plainText: 'sent text', revision: 2, updatedAt: 4 });
    const entry = { ...toPendingEntry(local), unconfirmedUpload };
    expect(reconcileEntry(entry, unconfirmedUpload)).toEqual(
      toPendingEntry({ ...local, revision: 2 }),
    );
  });

  test('merges with other text that has the revision and stamp of its unconfirmed upload', () => {
    const entry = { ...toPendingEntry(local), unconfirmedUpload: { ...local, revision: 2 } };
    const remote = buildDump({ plainText: 'remote text', revision: 2, updatedAt: 5 });
    expect(reconcileEntry(entry, remote).document.plainText).toBe('remote text\nlocal text');
  });
});
