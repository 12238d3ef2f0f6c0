import { MINUTE_MS } from '@/lib/domain/localDate';

import { computeRetryDelayMs } from './retryDelay';

test('doubles the delay after each failure', () => {
  expect([1, 2, 3].map(computeRetryDelayMs)).toEqual([1_000, 2_000, 4_000]);
});

test('caps the delay at five minutes', () => {
  expect(computeRetryDelayMs(10_000)).toBe(5 * MINUTE_MS);
});
