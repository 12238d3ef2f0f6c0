import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/lib/domain/collections';
import { buildDump, buildHijack, buildRitualLog } from '@/tests/support/records';
import storageVersion1 from '@/tests/support/storageVersion1.json';
import { createDevice, failCalls } from '@/tests/support/syncDevice';

let device;

beforeEach(() => {
  device = createDevice();
  device.getNowMs = () => Date.parse('2027-02-10T12:00Z');
});

const listDates = (name) => device.listRecords(name).map((record) => record.localDate);

describe('a journal with old and recent months', () => {
  beforeEach(async () => {
    for (const localDate of ['2026-06-01', '2027-01-20']) {
      await device.save('dumps', buildDump({ localDate }));
      await device.save('hijacks', buildHijack({ localDate }));
      await device.save('ritualLogs', buildRitualLog({ localDate }));
    }
    device.restart();
  });

  test.each(['dumps', 'hijacks'])('loadRecent skips old %s', async (collectionName) => {
    await device.stores.loading.loadRecent();

    expect(listDates(collectionName)).toEqual(['2027-01-20']);
  });

  test('loadRecent reads every ritual log, which the streak needs', async () => {
    await device.stores.loading.loadRecent();

    expect(listDates('ritualLogs')).toEqual(['2026-06-01', '2027-01-20']);
  });

  test('an unreadable month is reported while the others load', async () => {
    failCalls(device.storage, 'getItem', (key) => key.endsWith('dumps/2026-06'));

    await device.stores.loading.loadHistory();

    expect(device.stores.loading.state.getState().historyStatus).toBe('failed');
    expect(device.reportError).toHaveBeenCalledTimes(1);
    expect(listDates('dumps')).toEqual(['2027-01-20']);
  });

  test('loadHistory reads a failed month on retry', async () => {
    const restoreReads = failCalls(device.storage, 'getItem', (key) =>
      key.endsWith('dumps/2026-06'),
    );
    await device.stores.loading.loadHistory();
    restoreReads();

    expect(await device.stores.loading.loadHistory()).toBe(true);
    expect(listDates('dumps')).toEqual(['2026-06-01', '2027-01-20']);
  });
});

// Installed apps hold this format. A change that fails here needs a migration, not a new fixture.
describe('storage in formatVersion 1', () => {
  const parseFixtureValue = (name) => JSON.parse(storageVersion1[device.getStorageKey(name)]).value;

  beforeEach(async () => {
    for (const [key, text] of Object.entries(storageVersion1)) {
      device.storage.values.set(key, text);
    }
    await device.stores.loading.loadHistory();
  });

  test.each(COLLECTION_NAMES)('opens %s as valid records', (collectionName) => {
    const [{ document }] = parseFixtureValue(`${collectionName}/2027-02`);

    expect(device.listRecords(collectionName)).toEqual([document]);
    expect(RECORD_SCHEMAS[collectionName].parse(document)).toEqual(document);
  });

  test('opens the profile', () => {
    expect(device.getProfile()).toEqual(parseFixtureValue('profile').profile);
  });

  test('uploads exactly the queued changes', async () => {
    await device.flush();

    expect(COLLECTION_NAMES.flatMap(device.server.listDocuments)).toMatchObject([
      { id: '2027-02-09_h2', deleted: true },
      { id: '2027-02-10', plainText: 'busy head 🌗' },
    ]);
    expect(Object.keys(device.server.profile.fieldUpdatedAt)).toEqual(['displayName']);
  });

  test('pulls from the stored cursor', async () => {
    const listChanges = jest.spyOn(device.remote, 'listChanges');

    await device.sync();

    expect(listChanges).toHaveBeenCalledWith('hijacks', {
      syncedAtMicros: 1_802_246_401_000_000,
      id: '2027-02-10_h1',
    });
  });
});
