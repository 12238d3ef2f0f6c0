import { getAssignedRitualId } from '@/lib/domain/assignments';
import { computeStreak } from '@/lib/domain/streak';
import exportFixture from '@/tests/fixtures/exportFormatVersion1.json';
import {
  buildAssignments,
  buildDump,
  buildHijack,
  buildProfile,
  buildRitualLogs,
  USER_ID,
} from '@/tests/support/records';
import {
  buildExportText,
  createSyncedDevice,
  createUnloadedDevice,
  listRecords,
  NOW,
  restoreText,
} from '@/tests/support/restoreDevice';

import { applyRestore, previewRestore } from './restoreJournal';

const buildTombstone = (id, updatedAt) => ({ id, userId: USER_ID, updatedAt, deleted: true });

describe('records', () => {
  test('case 18: an imported date stays the same in America/Los_Angeles', async () => {
    const hijack = buildHijack({ localDate: '2027-02-10', localTime: '00:30' });
    setTimeZone('America/Los_Angeles');
    const device = await createSyncedDevice();
    await restoreText(device, buildExportText({ hijacks: [hijack] }));
    expect(listRecords(device, 'hijacks')).toMatchObject([{ localDate: '2027-02-10' }]);
  });

  test('case 19: imports the valid record and lists two invalid ones with reasons', async () => {
    const hijacks = [buildHijack(), buildHijack({ trigger: '' }), buildHijack({ intensity: 9 })];
    const device = await createSyncedDevice();
    const { invalidRecords } = await restoreText(device, buildExportText({ hijacks }));
    expect(listRecords(device, 'hijacks')).toEqual([hijacks[0]]);
    expect(invalidRecords).toEqual([
      { collectionName: 'hijacks', index: 1, reason: 'missingField', field: 'trigger' },
      { collectionName: 'hijacks', index: 2, reason: 'invalidValue', field: 'intensity' },
    ]);
  });

  test('counts each outcome in the preview', async () => {
    const hijacks = Array.from({ length: 4 }, () => buildHijack({ updatedAt: 2 }));
    const device = await createSyncedDevice({
      hijacks: [
        { ...hijacks[0], updatedAt: 1 },
        { ...hijacks[1], updatedAt: 3 },
        buildTombstone(hijacks[2].id, 3),
      ],
    });
    const { counts } = await previewRestore(device, buildExportText({ hijacks }), NOW);
    expect(counts.hijacks).toEqual({
      newCount: 1,
      updatedCount: 1,
      presentCount: 1,
      deletedCount: 1,
    });
  });

  test('writes nothing during a preview', async () => {
    const device = await createSyncedDevice();
    const setItem = jest.spyOn(device.storage, 'setItem');
    await previewRestore(device, JSON.stringify(exportFixture), NOW);
    expect(setItem).not.toHaveBeenCalled();
  });

  test('fails the preview when the journal cannot be read', async () => {
    const device = createUnloadedDevice({});
    jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('Read failed'));
    expect((await previewRestore(device, buildExportText({}))).cause).toBe('journalUnreadable');
  });

  test('keeps an edit made after the preview', async () => {
    const hijack = buildHijack();
    const device = await createSyncedDevice();
    const preview = await previewRestore(device, buildExportText({ hijacks: [hijack] }), NOW);
    await device.journal.hijacks.save({ ...hijack, trigger: 'edited' });
    await applyRestore(device, preview, jest.fn());
    expect(listRecords(device, 'hijacks')).toMatchObject([{ trigger: 'edited' }]);
  });

  test('keeps a newer server record that the device has not pulled', async () => {
    const hijack = buildHijack({ updatedAt: 1 });
    const device = await createSyncedDevice();
    device.server.putDocument('hijacks', { ...hijack, trigger: 'edited', updatedAt: 2 });
    await restoreText(device, buildExportText({ hijacks: [hijack] }));
    await device.sync.sync();
    expect(listRecords(device, 'hijacks')).toMatchObject([{ trigger: 'edited' }]);
  });

  test('does not let a far-future updatedAt overwrite a record', async () => {
    const hijack = buildHijack();
    const device = await createSyncedDevice({ hijacks: [hijack] });
    const hijacks = [{ ...hijack, trigger: 'other', updatedAt: Date.parse('2999-01-01') }];
    await restoreText(device, buildExportText({ hijacks }));
    expect(listRecords(device, 'hijacks')).toEqual([hijack]);
  });

  test('writes and reports progress once per month', async () => {
    const ritualLogs = buildRitualLogs('2027-01-01', '2027-02-28', ['morning']);
    const device = await createSyncedDevice();
    const setItem = jest.spyOn(device.storage, 'setItem');
    const onProgress = jest.fn();
    await restoreText(device, buildExportText({ ritualLogs }), onProgress);
    expect(setItem).toHaveBeenCalledTimes(2);
    expect(onProgress.mock.calls.flat()).toEqual([
      { restoredCount: 31, totalCount: 59 },
      { restoredCount: 59, totalCount: 59 },
    ]);
  });

  test('completes on a second run after a failed write', async () => {
    const text = buildExportText({ ritualLogs: buildRitualLogs('2027-01-31', '2027-02-01') });
    const device = await createSyncedDevice();
    const failNextWrite = () =>
      jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await expect(restoreText(device, text, failNextWrite)).rejects.toThrow('Disk full');
    await restoreText(device, text);
    expect(device.sync.state.getState().pendingCount).toBe(4);
  });

  test('imports neither the entitlement nor reports', async () => {
    const device = await createSyncedDevice();
    const { skippedReportCount } = await restoreText(device, JSON.stringify(exportFixture));
    expect(skippedReportCount).toBe(1);
    expect(listRecords(device, 'reports')).toEqual([]);
    expect(device.profile.state.getState().profile.entitlementActive).toBe(false);
  });
});

describe('dumps', () => {
  test.each([
    ['an empty date', [], 1],
    ['an older tombstone', [{ ...buildTombstone('2027-02-10', 1), revision: 3 }], 4],
  ])('uploads the next revision over %s', async (_description, dumps, expectedRevision) => {
    const device = await createSyncedDevice({ dumps });
    await restoreText(device, buildExportText({ dumps: [buildDump({ revision: 9 })] }));
    await device.sync.flush();
    expect(device.server.listDocuments('dumps')).toMatchObject([{ revision: expectedRevision }]);
  });

  test.each([
    ['an older', 1, 'file\njournal'],
    ['a newer', 3, 'journal\nfile'],
  ])('adds the text of %s dump once', async (_description, updatedAt, expectedText) => {
    const stored = buildDump({ plainText: 'journal', updatedAt: 2, revision: 5 });
    const text = buildExportText({ dumps: [buildDump({ plainText: 'file', updatedAt })] });
    const device = await createSyncedDevice({ dumps: [stored] });
    await restoreText(device, text);
    await restoreText(device, text);
    await device.sync.flush();
    expect(device.server.listDocuments('dumps')).toMatchObject([{ plainText: expectedText }]);
  });
});

describe('a new account', () => {
  const TODAY = '2027-03-01';
  const text = buildExportText({
    profile: buildProfile({
      assignments: buildAssignments('2027-02-20'),
      shadowDescription: 'old',
    }),
    ritualLogs: [
      ...buildRitualLogs('2027-02-20', '2027-02-28', ['morning']),
      ...buildRitualLogs('2027-02-26', '2027-02-28', ['evening']),
    ],
  });

  async function restoreIntoNewAccount(fields) {
    const profile = buildProfile({
      id: 'member-2',
      createdAt: NOW.getTime(),
      assignments: [],
      ...fields,
    });
    const device = await createSyncedDevice({ profile });
    await restoreText(device, text);
    return { device, profile: device.profile.state.getState().profile };
  }

  test('gets the streak of the old account', async () => {
    const { device, profile } = await restoreIntoNewAccount();
    const ritualLogs = listRecords(device, 'ritualLogs');
    const streak = computeStreak({ ritualLogs, assignments: profile.assignments, today: TODAY });
    expect(streak).toEqual({ current: 3, best: 3 });
  });

  test('keeps its chosen ritual and its unassigned slot', async () => {
    const assignments = [{ slot: 'morning', ritualId: 'brisk-walk', fromDate: TODAY }];
    const { profile } = await restoreIntoNewAccount({ assignments });
    expect(getAssignedRitualId(profile.assignments, 'morning', TODAY)).toBe('brisk-walk');
    expect(getAssignedRitualId(profile.assignments, 'evening', TODAY)).toBeNull();
  });

  test.each([
    [null, 'old'],
    ['new', 'new'],
  ])('with Shadow description %p ends with %p', async (shadowDescription, expected) => {
    const { profile } = await restoreIntoNewAccount({ shadowDescription });
    expect(profile.shadowDescription).toBe(expected);
  });

  test('has nothing to restore on a second run', async () => {
    const { device } = await restoreIntoNewAccount();
    const preview = await previewRestore(device, text, NOW);
    expect(preview).toMatchObject({ recordsToRestore: [], hasProfileChanges: false });
  });
});
