import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { createStoredValue, type StoredValue, type StoredValueOptions } from './storedValue';

/** One member's keys, all of which start with `halflight/members/{userId}/`. */
export interface MemberStorage {
  createValue<T>(name: string, options: StoredValueOptions<T>): StoredValue<T>;
  listNames(): Promise<string[]>;
  /** Removes every key and rejects later writes, so that a sync in progress leaves nothing. */
  clear(): Promise<void>;
}

export function createMemberStorage(storage: KeyValueStorage, userId: string): MemberStorage {
  const prefix = `halflight/members/${userId}/`;
  let isCleared = false;

  const guardedStorage: Pick<KeyValueStorage, 'getItem' | 'setItem'> = {
    getItem: (key) => storage.getItem(key),
    async setItem(key, value) {
      if (isCleared) throw new Error(`Cannot write ${key}: the member's storage was cleared`);
      await storage.setItem(key, value);
    },
  };

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    createValue: (name, options) => createStoredValue(guardedStorage, prefix + name, options),
    listNames: async () => (await listKeys()).map((key) => key.slice(prefix.length)),
    async clear() {
      isCleared = true;
      await storage.multiRemove(await listKeys());
    },
  };
}
