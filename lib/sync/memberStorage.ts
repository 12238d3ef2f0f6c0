import type { KeyValueStorage } from '@/lib/services/keyValueStorage';

import { createStoredValue, type StoredValue, type StoredValueOptions } from './storedValue';

/** The name of the value that holds the pull cursors. */
export const PULL_STATE_NAME = 'pullState';

/** One member's keys, all of which start with `halflight/members/{userId}/`. */
export interface MemberStorage {
  createValue<T>(name: string, options: StoredValueOptions<T>): StoredValue<T>;
  listNames(): Promise<string[]>;
  /** Removes every key and rejects later writes, so that a sync in progress leaves nothing. */
  clear(): Promise<void>;
}

export function createMemberStorage(storage: KeyValueStorage, userId: string): MemberStorage {
  const prefix = `halflight/members/${userId}/`;
  const listedKeys = new Set<string>();
  const unreadableKeys = new Set<string>();
  let isCleared = false;

  /** On iOS, AsyncStorage reports a key as absent once reading its file has failed. */
  async function readItem(key: string): Promise<string | null> {
    const text = await storage.getItem(key).catch((error: unknown) => {
      if (listedKeys.has(key)) unreadableKeys.add(key);
      throw error;
    });
    if (text === null && unreadableKeys.has(key)) {
      throw new Error(`Cannot read ${key}: it is absent after a failed read`);
    }
    return text;
  }

  const guardedStorage: Pick<KeyValueStorage, 'getItem' | 'setItem'> = {
    getItem: readItem,
    async setItem(key, value) {
      if (isCleared) throw new Error(`Cannot write ${key}: the member's storage was cleared`);
      await storage.setItem(key, value);
    },
  };

  async function listKeys(): Promise<string[]> {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(prefix)) listedKeys.add(key);
    }
    return [...listedKeys];
  }

  return {
    createValue: (name, options) => createStoredValue(guardedStorage, prefix + name, options),
    listNames: async () => (await listKeys()).map((key) => key.slice(prefix.length)),
    async clear() {
      isCleared = true;
      // Removal is not atomic, and a cursor that outlived its records would prevent their download.
      await storage.multiRemove([prefix + PULL_STATE_NAME]);
      await storage.multiRemove(await listKeys());
    },
  };
}
