import { entitlementSchema, hasActiveEntitlement } from './entitlement';

const subscriber = { entitlementActive: true, entitlementExpiresAt: 2_000 };

test('is active until the last millisecond before its expiry', () => {
  expect(hasActiveEntitlement(subscriber, 1_999)).toBe(true);
});

test('ends at its expiry without a write from the server', () => {
  expect(hasActiveEntitlement(subscriber, 2_000)).toBe(false);
});

test('ends before its expiry when the server revokes it', () => {
  expect(hasActiveEntitlement({ ...subscriber, entitlementActive: false }, 1_000)).toBe(false);
});

test('is not active without an expiry', () => {
  expect(hasActiveEntitlement({ ...subscriber, entitlementExpiresAt: null }, 1_000)).toBe(false);
});

test('is not active without a profile', () => {
  expect(hasActiveEntitlement(null, 1_000)).toBe(false);
});

test('is not active for a profile that the server has never written', () => {
  expect(hasActiveEntitlement(entitlementSchema.parse({}), 1_000)).toBe(false);
});
