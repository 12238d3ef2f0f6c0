import { computeEntitlement } from './purchase';

const trial = { signedAt: 0, expiresAt: 2_000, isTrial: true };

test('a running trial gives a trial entitlement', () => {
  expect(computeEntitlement([trial], 1_000)).toEqual({
    entitlementActive: true,
    entitlementExpiresAt: 2_000,
    entitlementIsTrial: true,
  });
});

test('an ended trial keeps only its end date', () => {
  expect(computeEntitlement([trial], 2_000)).toEqual({
    entitlementActive: false,
    entitlementExpiresAt: 2_000,
    entitlementIsTrial: false,
  });
});

test('the subscription that expires last decides', () => {
  const paid = { signedAt: 0, expiresAt: 9_000, isTrial: false };

  expect(computeEntitlement([trial, paid], 1_000)).toEqual({
    entitlementActive: true,
    entitlementExpiresAt: 9_000,
    entitlementIsTrial: false,
  });
});
