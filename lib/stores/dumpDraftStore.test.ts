import { MAX_DUMP_TEXT_LENGTH } from '@/lib/domain/dump';
import { createMemberStorage } from '@/lib/sync/memberStorage';
import { reconcileEntry } from '@/lib/sync/reconcileEntry';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { buildDump, USER_ID } from '@/tests/support/records';

import { createCollectionStore, selectRecord } from './collectionStore';
import { AUTOSAVE_INTERVAL_MS, createDumpDraftStore } from './dumpDraftStore';

const LOCAL_DATE = '2027-02-10';

let storage;
let dumps;

function createDumps() {
  return createCollectionStore('dumps', {
    userId: USER_ID,
    memberStorage: createMemberStorage(storage, USER_ID),
    getNowMs: () => Date.now(),
    requestUpload: jest.fn(),
  });
}

function openDraft() {
  const draft = createDumpDraftStore({ dumps, localDate: LOCAL_DATE });
  return { ...draft, stop: draft.start(), getState: draft.state.getState };
}

function pullDump(fields) {
  const revision = (getStoredDump()?.revision ?? 0) + 1;
  const dump = buildDump({ revision, updatedAt: Date.now() + revision, ...fields });
  return dumps.local.updateEntries([
    { id: dump.id, apply: (entry) => reconcileEntry(entry, dump) },
  ]);
}

const getStoredDump = () => selectRecord(dumps.state.getState(), LOCAL_DATE);
const runAutosave = () => jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-10T12:00Z') });
  storage = createMemoryStorage();
  dumps = createDumps();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('saving', () => {
  test('autosaves the text and mood', async () => {
    const draft = openDraft();
    draft.setBody('<div>one two</div>');
    draft.setMood(3);
    await runAutosave();
    expect(getStoredDump()).toMatchObject({ plainText: 'one two', wordCount: 2, mood: 3 });
  });

  test('reports each save status in turn', async () => {
    const draft = openDraft();
    const statuses = [draft.getState().saveStatus];
    draft.state.subscribe(({ saveStatus }) => statuses.push(saveStatus));
    draft.setBody('one');
    await draft.save();
    expect(statuses).toEqual(['empty', 'unsaved', 'saving', 'saved']);
  });

  test('reports a body that ends in a space as saved', async () => {
    const draft = openDraft();
    draft.setBody('one ');
    await draft.save();
    expect(draft.getState().saveStatus).toBe('saved');
  });

  test('does not autosave once stopped', async () => {
    const draft = openDraft();
    draft.setBody('one');
    draft.stop();
    await runAutosave();
    expect(getStoredDump()).toBeUndefined();
  });

  test('does not store a blank new dump', async () => {
    const draft = openDraft();
    draft.setBody('<div><br></div>');
    draft.setMood(3);
    await draft.save();
    expect(storage.values.size).toBe(0);
  });

  test('removes a dump that is emptied', async () => {
    await pullDump({ plainText: 'one' });
    const draft = openDraft();
    draft.setBody('<div><br></div>');
    await draft.save();
    expect(getStoredDump()).toBeUndefined();
  });

  test('does not rewrite an unchanged dump', async () => {
    await pullDump({ plainText: 'one' });
    const draft = openDraft();
    draft.setBody('<div>one!</div>');
    draft.setBody('<div>one</div>');
    await draft.save();
    expect(dumps.local.listPendingDocuments()).toEqual([]);
  });

  test('stores a keystroke that arrives during a write without replacing the HTML', async () => {
    const draft = openDraft();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async () => draft.setBody('once'));
    draft.setBody('one');
    await draft.save();
    expect(getStoredDump().plainText).toBe('once');
    expect(draft.getState().replacementCount).toBe(0);
  });

  test('keeps the text when a save fails', async () => {
    const draft = openDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    draft.setBody('one');
    expect(await draft.save()).toBe(false);
    expect(draft.getState()).toMatchObject({ saveStatus: 'failed', content: { plainText: 'one' } });
  });

  test('retries a failed save', async () => {
    const draft = openDraft();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    draft.setBody('one');
    await runAutosave();
    await runAutosave();
    expect(getStoredDump().plainText).toBe('one');
  });

  test('stores the part of a paste that fits and reports the limit', async () => {
    const draft = openDraft();
    draft.setBody('end');
    draft.setBody(`${'a'.repeat(200_000)}end`);
    await draft.save();
    expect(getStoredDump().plainText).toBe(`${'a'.repeat(MAX_DUMP_TEXT_LENGTH - 3)}end`);
    expect(draft.getState()).toMatchObject({ isLimitReached: true, replacementCount: 1 });
  });
});

describe('opening', () => {
  test('sanitises the stored body', async () => {
    await pullDump({ body: '<div onclick="run()">one</div>' });
    expect(openDraft().getState().content.body).toBe('<div>one</div>');
  });

  test('reads a dump whose month is not loaded', async () => {
    await pullDump({ plainText: 'one' });
    dumps = createDumps();
    const draft = openDraft();
    await runAutosave();
    expect(draft.getState()).toMatchObject({ content: { plainText: 'one' }, replacementCount: 1 });
  });
});

describe('a pull while the editor is open', () => {
  test('replaces an unchanged draft', async () => {
    await pullDump({ plainText: 'first' });
    const draft = openDraft();
    await pullDump({ plainText: 'second' });
    expect(draft.getState()).toMatchObject({
      content: { plainText: 'second' },
      saveStatus: 'saved',
      replacementCount: 1,
    });
  });

  test('is merged with unsaved text', async () => {
    const draft = openDraft();
    draft.setBody('phone');
    await pullDump({ plainText: 'tablet' });
    await draft.save();
    expect(getStoredDump().plainText).toBe('tablet\nphone');
  });

  test('keeps an unsaved mood', async () => {
    const draft = openDraft();
    draft.setMood(2);
    await pullDump({ plainText: 'tablet', mood: 5 });
    expect(draft.getState().content).toMatchObject({ plainText: 'tablet', mood: 2 });
  });

  test('is merged by a concurrent save after the draft has stopped', async () => {
    const draft = openDraft();
    draft.setBody('phone');
    draft.stop();
    await Promise.all([pullDump({ plainText: 'tablet' }), draft.save()]);
    expect(getStoredDump().plainText).toBe('tablet\nphone');
  });

  test('survives the concurrent removal of an emptied dump', async () => {
    await pullDump({ plainText: 'first' });
    const draft = openDraft();
    draft.setBody('');
    await Promise.all([draft.save(), pullDump({ plainText: 'tablet' })]);
    expect(getStoredDump().plainText).toBe('tablet');
  });

  test('survives stale edits of the replaced HTML', async () => {
    const draft = openDraft();
    draft.setBody('phone');
    await pullDump({ plainText: 'tablet' });
    draft.setBody('phones');
    await draft.save();
    draft.setBody('phones!');
    await draft.save();
    expect(getStoredDump().plainText).toBe('tablet\nphones!');
  });

  test('can be edited once the editor displays it', async () => {
    const draft = openDraft();
    draft.setBody('phone');
    await pullDump({ plainText: 'tablet' });
    draft.setBody('<div>table</div><div>phone</div>');
    expect(draft.getState().content.plainText).toBe('table\nphone');
  });

  test('can be deleted later in one edit', async () => {
    const draft = openDraft();
    draft.setBody('phone');
    await pullDump({ plainText: 'tablet' });
    await runAutosave();
    draft.setBody('phone');
    expect(draft.getState().content.plainText).toBe('phone');
  });
});
