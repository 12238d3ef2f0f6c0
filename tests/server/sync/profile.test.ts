import { adminFirestore } from '@/dev/emulatorAdmin';
import { buildAssignmentChanges } from '@/lib/domain/profile';
import {
  buildProfileFields,
  dropNextResponse,
  interceptNextCall,
} from '@/tests/support/syncDevice';

import { closeDevices, signInDevice, signInTwoDevices, syncInOrder } from './emulatorDevices';

let first;
let second;

beforeEach(async () => {
  [first, second] = await signInTwoDevices();
  first.getNowMs = () => 1_000;
  await first.saveProfile(buildProfileFields({ assignments: [] }));
  await syncInOrder(first, second);
  first.getNowMs = () => 2_000;
  second.getNowMs = () => 3_000;
});

afterEach(closeDevices);

function expectOnBothDevices(expectedFields) {
  expect(first.getProfile()).toMatchObject(expectedFields);
  expect(second.getProfile()).toEqual(first.getProfile());
  expect([first, second].map((device) => device.getSyncState().pendingCount)).toEqual([0, 0]);
}

function assignRitual(device, slot, ritualId) {
  const now = new Date('2027-02-10T08:00');
  return device.saveProfile(buildAssignmentChanges(device.getProfile(), slot, ritualId, now));
}

function writeServerFields(device, fields) {
  return adminFirestore.doc(`users/${device.stores.member.userId}`).set(fields, { merge: true });
}

test('changes to different fields are both kept', async () => {
  await first.saveProfile({ displayName: 'Alex' });
  await second.saveProfile({ morningReminder: '06:15' });

  await syncInOrder(second, first, second);

  expectOnBothDevices({ displayName: 'Alex', morningReminder: '06:15' });
});

test('a stale field loses without discarding the other fields of its save', async () => {
  await first.saveProfile({ displayName: 'Earlier', morningReminder: '06:15' });
  await second.saveProfile({ displayName: 'Later' });

  await syncInOrder(second, first, second);

  expectOnBothDevices({ displayName: 'Later', morningReminder: '06:15' });
});

test('an assignment uploaded between the read and the write of another device is kept', async () => {
  await assignRitual(first, 'morning', 'box-breathing');
  await assignRitual(second, 'evening', 'body-scan');
  interceptNextCall(second.remote, 'writeProfileFields', async (sendRequest) => {
    await first.flush();
    await sendRequest();
  });
  await second.flush();

  await syncInOrder(second, first);

  expectOnBothDevices({ assignments: [{ ritualId: 'box-breathing' }, { ritualId: 'body-scan' }] });
});

test('a change whose response is lost leaves the queue on retry', async () => {
  await assignRitual(first, 'morning', 'box-breathing');
  dropNextResponse(first, 'writeProfileFields');
  await first.flush();

  await syncInOrder(first, second);

  expectOnBothDevices({ assignments: [{ ritualId: 'box-breathing' }] });
});

test('an upload keeps an entitlement that the device has not seen', async () => {
  await first.saveProfile({ displayName: 'Alex' });
  interceptNextCall(first.remote, 'writeProfileFields', async (sendRequest) => {
    await writeServerFields(first, { entitlementActive: true });
    await sendRequest();
  });

  await syncInOrder(first, second, first);

  expectOnBothDevices({ displayName: 'Alex', entitlementActive: true });
});

test('an entitlement stored before the first upload does not block the profile', async () => {
  const device = await signInDevice();
  await device.saveProfile(buildProfileFields({ displayName: 'Alex' }));
  await writeServerFields(device, { entitlementActive: true });

  await device.sync();

  expect(await device.remote.readProfile()).toMatchObject({
    displayName: 'Alex',
    entitlementActive: true,
  });
});
