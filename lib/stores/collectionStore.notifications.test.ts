import { buildDump, buildHijack } from '@/tests/support/records';
import { createDevice, interceptNextCall } from '@/tests/support/syncDevice';

let device;

beforeEach(() => {
  device = createDevice();
});

function subscribeTo(collectionName) {
  const listener = jest.fn();
  device.stores.journal[collectionName].state.subscribe(listener);
  return listener;
}

test('loading several months notifies a subscriber once', async () => {
  const dates = ['2026-04-01', '2026-05-01', '2026-06-01'];
  await device.saveAll(
    'hijacks',
    dates.map((localDate) => buildHijack({ localDate })),
  );
  device.restart();
  const listener = subscribeTo('hijacks');

  await device.stores.loading.loadHistory();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('uploading a record notifies no subscriber', async () => {
  await device.save('hijacks', buildHijack());
  const listener = subscribeTo('hijacks');

  await device.flush();

  expect(device.getSyncState().pendingCount).toBe(0);
  expect(listener).not.toHaveBeenCalled();
});

test('a save notifies a subscriber while another month is still loading', async () => {
  const neverResolves = new Promise(() => {});
  interceptNextCall(device.storage, 'getItem', () => neverResolves);
  void device.stores.journal.hijacks.local.loadMonths(['2026-04']);
  const listener = subscribeTo('hijacks');

  await device.save('hijacks', buildHijack({ localDate: '2027-02-10' }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('an update of an unread month notifies a subscriber before it builds the draft', async () => {
  await device.save('dumps', buildDump({ localDate: '2027-02-10' }));
  device.restart();
  const listener = subscribeTo('dumps');
  let notificationCount;

  await device.stores.journal.dumps.update('2027-02-10', (current) => {
    notificationCount = listener.mock.calls.length;
    return current;
  });

  expect(notificationCount).toBe(1);
});
