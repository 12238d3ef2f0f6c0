import { Linking } from 'react-native';

import { DAY_MS } from '@/lib/domain/localDate';
import { buildProfile } from '@/tests/support/records';

import { createServerSubscription } from './serverSubscription';

function createService(profile = null) {
  return createServerSubscription({ readProfile: async () => profile });
}

test('offers no plans', async () => {
  expect(await createService().getPlans()).toEqual([]);
});

test('refuses a purchase and names the missing adapter', async () => {
  await expect(createService().startTrial('yearly')).rejects.toThrow('no billing adapter');
});

test("reads the server's entitlement", async () => {
  const entitlement = {
    entitlementActive: true,
    entitlementExpiresAt: 2_000,
    entitlementIsTrial: true,
  };

  expect(await createService(buildProfile(entitlement)).getEntitlement()).toEqual(entitlement);
});

test('a member without a profile has nothing to restore', async () => {
  expect(await createService().restore()).toBe('nothingToRestore');
});

test.each([
  [1, 'restored'],
  [-1, 'nothingToRestore'],
])('restoring an entitlement that expires in %d days gives %s', async (dayCount, expected) => {
  const entitlementExpiresAt = Date.now() + dayCount * DAY_MS;
  const service = createService(buildProfile({ entitlementActive: true, entitlementExpiresAt }));

  expect(await service.restore()).toBe(expected);
});

test("manage opens the App Store's subscription page", async () => {
  await createService().manage();

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
