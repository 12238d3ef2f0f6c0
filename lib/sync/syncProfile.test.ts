import { buildProfile } from '@/tests/support/records';
import { createDevice, interceptNextCall } from '@/tests/support/syncDevice';

import { reconcileProfile, syncProfile } from './syncProfile';

describe('syncProfile', () => {
  let device;
  const exchangeProfile = () => syncProfile(device.remote, device.stores.profile.local);

  beforeEach(async () => {
    device = createDevice();
    device.server.profile = buildProfile();
    await exchangeProfile();
  });

  test('writes only the changed fields', async () => {
    const writeProfileFields = jest.spyOn(device.remote, 'writeProfileFields');
    await device.saveProfile({ displayName: 'Alex' });

    await exchangeProfile();

    expect(writeProfileFields).toHaveBeenCalledWith(expect.anything(), ['displayName']);
  });

  test('adopts values that the server changed without a stamp', async () => {
    device.server.profile = buildProfile({ entitlementActive: true, nextPushAt: 5_000 });

    await exchangeProfile();

    expect(device.getProfile()).toMatchObject({ entitlementActive: true, nextPushAt: 5_000 });
  });

  test('keeps a field queued when it changed during the upload', async () => {
    await device.saveProfile({ displayName: 'Alex', timezone: 'Asia/Tokyo' });
    interceptNextCall(device.remote, 'writeProfileFields', async (sendRequest) => {
      await device.saveProfile({ displayName: 'Robin' });
      await sendRequest();
    });

    await exchangeProfile();

    expect((await device.stores.profile.local.read()).pendingFields).toEqual(['displayName']);
  });
});

describe('concurrent assignments', () => {
  function buildChoice(ritualId, fromDate, updatedAt) {
    return buildProfile({
      assignments: [{ slot: 'morning', ritualId, fromDate }],
      fieldUpdatedAt: { morningRitualId: updatedAt, assignments: updatedAt },
    });
  }

  function listMergedRitualIds(localProfile, remoteProfile) {
    const local = { profile: localProfile, pendingFields: ['morningRitualId', 'assignments'] };
    return reconcileProfile(local, remoteProfile).profile.assignments.map(
      ({ ritualId }) => ritualId,
    );
  }

  test.each([
    ['follows one with an earlier date', '2027-02-09', ['earlier', 'later']],
    ['replaces one with the same date', '2027-02-10', ['later']],
    ['replaces one that has not started', '2027-02-11', ['later']],
  ])('the later choice %s', (_, earlierChoiceDate, expected) => {
    const earlier = buildChoice('earlier', earlierChoiceDate, 1_000);
    const later = buildChoice('later', '2027-02-10', 2_000);

    expect(listMergedRitualIds(earlier, later)).toEqual(expected);
    expect(listMergedRitualIds(later, earlier)).toEqual(expected);
  });
});
