import { sortBy } from 'es-toolkit/array';
import { mapValues, pick } from 'es-toolkit/object';

import { profileFieldSchema } from '@/lib/domain/profile';
import { selectRecords } from '@/lib/stores/collectionStore';
import { createMemberStores } from '@/lib/stores/memberStores';

import { createMemoryRemote } from './memoryRemote';
import { createMemoryStorage } from './memoryStorage';
import { buildProfile, USER_ID } from './records';

const DEFAULT_MEMBER = { userId: USER_ID, appleSub: 'apple-member-1', email: null };

/** Returns the fields that onboarding passes to the first `profile.save`. */
export function buildProfileFields(fields = {}) {
  return pick(buildProfile(fields), profileFieldSchema.options);
}

/**
 * Returns the real stores on a device with its own storage, clock and connection. A test sets
 * `isOnline` and `getNowMs`, and spies on `storage` and `remote`.
 */
export function createDevice({ remote = createMemoryRemote(), member = DEFAULT_MEMBER } = {}) {
  const { server, ...methods } = remote;
  const connection = mapValues(methods, (_, name) => async (...parameters) => {
    if (!device.isOnline) throw new Error('device.isOnline is false');
    return methods[name](...parameters);
  });

  const createStores = () =>
    createMemberStores({
      member,
      storage: device.storage,
      remote: connection,
      reportError: device.reportError,
      getNowMs: () => device.getNowMs(),
    });

  const device = {
    server,
    remote: methods,
    storage: createMemoryStorage(),
    stores: null,
    reportError: jest.fn(),
    isOnline: true,
    getNowMs: () => Date.now(),
    /** Discards all state except `storage`, as terminating the app does. Loads nothing. */
    restart() {
      device.stores = createStores();
    },
    save: (name, draft) => device.stores.journal[name].save(draft),
    saveAll: (name, drafts) => Promise.all(drafts.map((draft) => device.save(name, draft))),
    remove: (name, id) => device.stores.journal[name].remove(id),
    saveProfile: (changes) => device.stores.profile.save(changes),
    flush: () => device.stores.sync.flush(),
    sync: () => device.stores.sync.sync(),
    listRecords: (name) =>
      sortBy(selectRecords(device.stores.journal[name].state.getState()), ['id']),
    getProfile: () => device.stores.profile.state.getState().profile,
    getSyncState: () => device.stores.sync.state.getState(),
    getStorageKey: (name) => `halflight/members/${member.userId}/${name}`,
  };
  device.restart();
  return device;
}

/** Replaces the next call of `target[methodName]` with `intercept(callOriginal)`. */
export function interceptNextCall(target, methodName, intercept) {
  const original = target[methodName];
  target[methodName] = (...parameters) => {
    target[methodName] = original;
    return intercept(() => original(...parameters));
  };
}

/** Lets the server apply the device's next call of `methodName`, then fails that call. */
export function dropNextResponse(device, methodName) {
  interceptNextCall(device.remote, methodName, async (sendRequest) => {
    await sendRequest();
    throw new Error(`The response to ${methodName} was dropped`);
  });
}

/** Rejects each call of `target[methodName]` that satisfies `shouldFail`. Returns the undo function. */
export function failCalls(
  target,
  methodName,
  shouldFail,
  error = new Error(`${methodName} failed`),
) {
  const original = target[methodName];
  target[methodName] = (...parameters) =>
    shouldFail(...parameters) ? Promise.reject(error) : original(...parameters);
  return () => {
    target[methodName] = original;
  };
}
