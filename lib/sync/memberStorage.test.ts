import { z } from 'zod/v3';

import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { failCalls, interceptNextCall } from '@/tests/support/syncDevice';

import { createMemberStorage, PULL_STATE_NAME } from './memberStorage';

let storage;
let memberStorage;

beforeEach(() => {
  storage = createMemoryStorage();
  memberStorage = createMemberStorage(storage, 'member-1');
});

function writeValue(targetStorage, name) {
  return targetStorage
    .createValue(name, { schema: z.number(), initialValue: 0 })
    .update((count) => count + 1);
}

test('clear keeps the keys of a member whose id has the same prefix', async () => {
  await writeValue(memberStorage, 'profile');
  await writeValue(createMemberStorage(storage, 'member-10'), 'profile');

  await memberStorage.clear();

  expect([...storage.values.keys()]).toEqual(['halflight/members/member-10/profile']);
});

test('a write that was waiting when clear ran stores nothing', async () => {
  await Promise.allSettled([writeValue(memberStorage, 'profile'), memberStorage.clear()]);

  expect(storage.values.size).toBe(0);
});

test('an interrupted clear leaves no pull cursor', async () => {
  await writeValue(memberStorage, 'hijacks/2027-02');
  await writeValue(memberStorage, PULL_STATE_NAME);
  failCalls(storage, 'multiRemove', (keys) => keys.some((key) => key.includes('hijacks')));

  await expect(memberStorage.clear()).rejects.toThrow();

  expect([...storage.values.keys()]).toEqual(['halflight/members/member-1/hijacks/2027-02']);
});

describe('a key that the storage reports as absent after a failed read', () => {
  beforeEach(async () => {
    await writeValue(memberStorage, 'profile');
    await memberStorage.listNames();
    interceptNextCall(storage, 'getItem', async () => {
      storage.values.clear();
      throw new Error('Failed to read storage file.');
    });
    await expect(writeValue(memberStorage, 'profile')).rejects.toThrow();
  });

  test('is not overwritten', async () => {
    await expect(writeValue(memberStorage, 'profile')).rejects.toThrow(
      'absent after a failed read',
    );
  });

  test('is still listed', async () => {
    expect(await memberStorage.listNames()).toEqual(['profile']);
  });
});
