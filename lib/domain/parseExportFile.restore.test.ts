import exportFixture from '@/tests/fixtures/exportFormatVersion1.json';
import { buildDump, buildHijack, buildProfile, USER_ID } from '@/tests/support/records';
import { buildExportText, NOW } from '@/tests/support/restoreDevice';

import { MAX_EXPORT_FILE_BYTES } from './exportFile';
import { parseExportFile } from './parseExportFile';

// Members hold files in this format, so the fixture never changes.
const FIXTURE_TEXT = JSON.stringify(exportFixture, null, 2);

const parseText = (text) => parseExportFile(text, { userId: USER_ID, nowMs: NOW.getTime() });
const parseCollections = (collections) => parseText(buildExportText(collections));

test('reads every record of a formatVersion 1 file except its reports', () => {
  const expectedRecords = Object.values({ ...exportFixture.collections, reports: [] }).flat();
  const file = parseText(FIXTURE_TEXT);
  expect(file.records.map(({ record }) => record)).toEqual(expectedRecords);
  expect(file).toMatchObject({ invalidRecords: [], reportCount: 1 });
});

test.each([
  ['a byte-order mark', `\ufeff${FIXTURE_TEXT}`],
  ['CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', FIXTURE_TEXT.replaceAll('\n', '\r')],
  ['tab indentation', JSON.stringify(exportFixture, null, '\t')],
  ['no indentation', JSON.stringify(exportFixture)],
])('gives the same result with %s', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(FIXTURE_TEXT));
});

test.each([
  ['an empty file', 'otherApp', ''],
  ['CSV', 'otherApp', 'date,mood\n2027-02-10,3'],
  ["another app's JSON", 'otherApp', '{"formatVersion":9,"entries":[]}'],
  ['a newer formatVersion', 'newerFormat', '{"app":"halflight","formatVersion":2}'],
  ['a truncated export', 'damaged', FIXTURE_TEXT.slice(0, 500)],
  ['a collection that is not a list', 'damaged', buildExportText({ hijacks: {} })],
])('rejects %s with cause %s', (_description, cause, text) => {
  expect(parseText(text)).toEqual({ status: 'failed', cause });
});

test('rejects a file over the size limit', () => {
  expect(parseText(FIXTURE_TEXT.padEnd(MAX_EXPORT_FILE_BYTES + 1)).cause).toBe('tooLarge');
});

test.each([
  ['notARecord', null, 'text'],
  ['missingField', 'trigger', buildHijack({ trigger: undefined })],
  ['tooLong', 'behaviour', buildHijack({ behaviour: 'a'.repeat(201) })],
  ['invalidValue', 'intensity', buildHijack({ intensity: 6 })],
  ['invalidValue', 'localDate', { ...buildHijack(), localDate: '2027-02-30' }],
  ['invalidValue', 'id', buildHijack({ id: 'undated' })],
])('lists a record with reason %s and field %s', (reason, field, hijack) => {
  expect(parseCollections({ hijacks: [hijack] }).invalidRecords).toEqual([
    { collectionName: 'hijacks', index: 0, reason, field },
  ]);
});

test('keeps the latest of the records that share an id', () => {
  const hijacks = [1, 3, 2].map((updatedAt) => buildHijack({ id: '2027-02-10_a', updatedAt }));
  expect(parseCollections({ hijacks })).toMatchObject({
    records: [{ record: hijacks[1] }],
    invalidRecords: [0, 2].map((index) => ({ index, reason: 'duplicateId' })),
  });
});

test('sanitises a dump and derives its text from the body', () => {
  const dump = buildDump({ body: '<b>one</b><img onerror="run()">', plainText: 'other text' });
  expect(parseCollections({ dumps: [dump] }).records[0].record).toMatchObject({
    body: '<b>one</b>',
    plainText: 'one',
    wordCount: 1,
  });
});

test('lists an invalid profile and still reads the records', () => {
  const profile = buildProfile({ assignments: [{ slot: 'noon' }] });
  expect(parseCollections({ profile, hijacks: [buildHijack()] })).toMatchObject({
    records: [{ collectionName: 'hijacks' }],
    invalidRecords: [{ collectionName: 'profile', reason: 'invalidValue', field: 'assignments' }],
  });
});
