import { pick } from 'es-toolkit/object';
import { serverTimestamp } from 'firebase/firestore/lite';

import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/lib/domain/collections';
import { profileFieldSchema } from '@/lib/domain/profile';
import {
  buildCustomRitual,
  buildDump,
  buildHijack,
  buildPlan,
  buildProfile,
  buildRitualLog,
  buildTriggerMerge,
  buildUrge,
} from '@/tests/support/records';

import { createClients } from './rulesEnvironment';

export const WRITABLE_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'reports');
export const PROFILE_FIELDS = profileFieldSchema.options;
export const STORED_UPDATED_AT = 1_000;

const RECORD_BUILDERS = {
  ritualLogs: buildRitualLog,
  hijacks: buildHijack,
  dumps: () => buildDump({ revision: 1 }),
  urges: buildUrge,
  plans: buildPlan,
  customRituals: buildCustomRitual,
  triggerMerges: buildTriggerMerge,
};

export function listRecordFields(collectionName) {
  return Object.keys(RECORD_SCHEMAS[collectionName].parse(RECORD_BUILDERS[collectionName]()));
}

/** Returns clients, an unwritten `record` with `fields`, and the `edit` and `tombstone` after it. */
export function prepareRecord(collectionName, fields = {}) {
  const clients = createClients();
  const record = {
    ...RECORD_BUILDERS[collectionName](),
    userId: clients.userId,
    updatedAt: STORED_UPDATED_AT,
    syncedAt: serverTimestamp(),
    ...fields,
  };
  const nextRevision = collectionName === 'dumps' ? { revision: 2 } : {};
  const edit = { ...record, ...nextRevision, updatedAt: STORED_UPDATED_AT + 1 };
  const syncFields = pick(edit, ['id', 'userId', 'updatedAt', 'syncedAt', 'revision']);
  return {
    ...clients,
    path: `users/${clients.userId}/${collectionName}/${record.id}`,
    record,
    edit,
    tombstone: { ...syncFields, deleted: true },
  };
}

/** Like `prepareRecord`, with `record` already on the server. */
export async function seedRecord(collectionName) {
  const context = prepareRecord(collectionName);
  await context.server.setDocument(context.path, context.record);
  return context;
}

/** Creates a record with `fields` as its owner. */
export function createRecord(collectionName, fields) {
  const { owner, path, record } = prepareRecord(collectionName, fields);
  return owner.setDocument(path, record);
}

/** Returns `fields` with a `fieldUpdatedAt` entry for each. */
export function stampFields(fields, updatedAt = STORED_UPDATED_AT + 1) {
  const stampEntries = Object.keys(fields).map((field) => [field, updatedAt]);
  return { ...fields, fieldUpdatedAt: Object.fromEntries(stampEntries) };
}

/** Returns clients and an unwritten `profile` that has every client field and `fields`. */
export function prepareProfile(fields = {}) {
  const clients = createClients();
  const clientFields = stampFields(pick(buildProfile(), PROFILE_FIELDS), STORED_UPDATED_AT);
  const profile = { id: clients.userId, ...clientFields, ...fields };
  return { ...clients, path: `users/${clients.userId}`, profile };
}

/** Like `prepareProfile`, with `profile` already on the server. */
export async function seedProfile(fields = {}) {
  const context = prepareProfile(fields);
  await context.server.setDocument(context.path, context.profile);
  return context;
}

/** Creates a profile with `fields` as its owner. */
export function createProfile(fields = {}) {
  const { owner, path, profile } = prepareProfile(fields);
  return owner.mergeDocument(path, profile);
}
