import { buildProfile } from '@/tests/support/records';
import { createDevice } from '@/tests/support/syncDevice';

let device;

beforeEach(async () => {
  device = createDevice();
  device.getNowMs = () => 5_000;
  device.server.profile = buildProfile({ displayName: 'Sam', fieldUpdatedAt: { timezone: 9_000 } });
  await device.sync();
});

test('queues only the fields that differ', async () => {
  await device.saveProfile({ displayName: 'Sam', morningReminder: '06:15' });

  expect((await device.stores.profile.local.read()).pendingFields).toEqual(['morningReminder']);
});

test('stamps each field with the clock, or above its previous stamp', async () => {
  await device.saveProfile({ displayName: 'Alex', timezone: 'Asia/Tokyo' });

  expect(device.getProfile().fieldUpdatedAt).toEqual({ displayName: 5_000, timezone: 9_001 });
});

test('a queued change is uploaded after a restart', async () => {
  await device.saveProfile({ displayName: 'Alex' });

  device.restart();
  await device.flush();

  expect(device.server.profile.displayName).toBe('Alex');
});

test('a failed write leaves the profile unchanged', async () => {
  jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(device.saveProfile({ displayName: 'Alex' })).rejects.toThrow('disk full');

  expect(device.getProfile().displayName).toBe('Sam');
});

test('the first save needs every field', async () => {
  await expect(createDevice().saveProfile({ displayName: 'Alex' })).rejects.toThrow();
});
