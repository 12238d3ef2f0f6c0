import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { escapeHtml } from 'xss';

import { parseDumpHtml } from '@/lib/domain/dumpHtml';
import { addLocalDays } from '@/lib/domain/localDate';
import { RESTORABLE_COLLECTION_NAMES } from '@/lib/domain/parseExportRecord';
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
import { createSyncedDevice, NOW, restoreText } from '@/tests/support/restoreDevice';

import { exportJournal } from './exportJournal';

const NEW_USER_ID = 'member-2';

const localDate = fc.nat(400).map((dayCount) => addLocalDays('2026-01-01', dayCount));
const rating = fc.integer({ min: 1, max: 5 });
const text = fc
  .oneof(fc.string(), fc.string({ unit: 'binary' }))
  .map((value) => value.trim())
  .filter((value) => value !== '');

function buildListArbitrary(buildRecord, fields) {
  return fc.uniqueArray(fc.record(fields).map(buildRecord), { selector: ({ id }) => id });
}

function buildUploadedDump({ typedText, ...fields }) {
  return buildDump({ ...fields, ...parseDumpHtml(`<b>${escapeHtml(typedText)}</b>`), revision: 1 });
}

const journalArbitrary = fc.record({
  ritualLogs: buildListArbitrary(buildRitualLog, {
    localDate,
    slot: fc.constantFrom('morning', 'evening'),
    moodAfter: rating,
    note: fc.option(text),
  }),
  hijacks: buildListArbitrary(buildHijack, { localDate, trigger: text, tags: fc.array(text) }),
  dumps: buildListArbitrary(buildUploadedDump, {
    localDate,
    typedText: text,
    mood: fc.option(rating),
  }),
  urges: buildListArbitrary(buildUrge, { localDate, trigger: fc.option(text) }),
  plans: buildListArbitrary(buildPlan, { startDate: localDate, action: text }),
  customRituals: buildListArbitrary(buildCustomRitual, { title: text, steps: fc.array(text) }),
  triggerMerges: buildListArbitrary(buildTriggerMerge, { sourceTrigger: text }),
});

test('export followed by restore uploads equal records to a new account', async () => {
  const property = fc.asyncProperty(journalArbitrary, async (collections) => {
    const file = await exportJournal(await createSyncedDevice(collections), NOW);
    const device = await createSyncedDevice({ profile: buildProfile({ id: NEW_USER_ID }) });
    await restoreText(device, file.text);
    await device.sync.flush();

    for (const name of RESTORABLE_COLLECTION_NAMES) {
      const expected = collections[name].map((record) => ({ ...record, userId: NEW_USER_ID }));
      expect(sortBy(device.server.listDocuments(name), ['id'])).toEqual(sortBy(expected, ['id']));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
