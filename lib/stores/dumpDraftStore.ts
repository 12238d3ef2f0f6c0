import { Mutex } from 'es-toolkit/promise/mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_DUMP_TEXT_LENGTH, type Dump, type DumpText } from '@/lib/domain/dump';
import { parseDumpHtml } from '@/lib/domain/dumpHtml';
import { applyEditorLimit, applyStorageLimits } from '@/lib/domain/dumpLimits';
import { mergeDumpContent, type DumpContent } from '@/lib/domain/dumpMerge';
import { getMonth } from '@/lib/domain/record';
import { countEditedCharacters } from '@/lib/domain/textEdit';

import { selectRecord, type CollectionStore } from './collectionStore';

export const AUTOSAVE_INTERVAL_MS = 3_000;

/** The editor is a web view, so for this long it may still report edits of replaced HTML. */
const STALE_EDIT_WINDOW_MS = 2_000;

const EMPTY_CONTENT: DumpContent = { body: '', plainText: '', wordCount: 0, mood: null };

export type SaveStatus = 'empty' | 'unsaved' | 'saving' | 'saved' | 'failed';

export interface DumpDraftState {
  /** Always sanitised and within the stored limits. */
  content: DumpContent;
  saveStatus: SaveStatus;
  isLimitReached: boolean;
  /** Increases whenever the editor must replace its HTML with `content.body`. */
  replacementCount: number;
}

/** The editor's state for the dump of one date. */
export interface DumpDraftStore {
  state: StoreApi<DumpDraftState>;
  setBody(html: string): void;
  setMood(mood: number | null): void;
  /** Never rejects. Resolves to whether the device holds the draft. */
  save(): Promise<boolean>;
  /** Autosaves and follows `dumps`. Returns the function that stops both; it does not save. */
  start(): () => void;
}

interface DumpDraftStoreOptions {
  dumps: CollectionStore<Dump>;
  localDate: string;
}

/** A replacement of the editor's HTML that a pull caused. */
interface Replacement {
  replacedText: DumpText;
  pulledContent: DumpContent;
  requestedAt: number;
}

/** Reuses `parsedText` if it has the body of `dump`, so that an autosave parses nothing. */
function toContent(dump: Dump | undefined, parsedText: DumpText | null = null): DumpContent {
  if (!dump) return EMPTY_CONTENT;
  const text =
    parsedText?.body === dump.body ? parsedText : applyStorageLimits(parseDumpHtml(dump.body));
  return { ...text, mood: dump.mood };
}

function isBlank(text: DumpText): boolean {
  return text.plainText === '';
}

function isAtLimit(text: DumpText): boolean {
  return text.plainText.length >= MAX_DUMP_TEXT_LENGTH;
}

/** Blank contents are equivalent whatever their markup and mood, because none is stored. */
function isEquivalent(first: DumpContent, second: DumpContent): boolean {
  if (isBlank(first) && isBlank(second)) return true;
  return first.body === second.body && first.mood === second.mood;
}

/** Returns whether `edited` derives from the replaced text rather than from `current`. */
function isStaleEdit(edited: DumpText, current: DumpText, replacement: Replacement): boolean {
  if (Date.now() - replacement.requestedAt > STALE_EDIT_WINDOW_MS) return false;
  return (
    countEditedCharacters(replacement.replacedText.plainText, edited.plainText) <
    countEditedCharacters(current.plainText, edited.plainText)
  );
}

export function createDumpDraftStore({ dumps, localDate }: DumpDraftStoreOptions): DumpDraftStore {
  const saveMutex = new Mutex();
  let storedDump = selectRecord(dumps.state.getState(), localDate);
  let storedContent = toContent(storedDump);
  let contentBeingWritten: DumpContent | null = null;
  let replacement: Replacement | null = null;

  const state = createStore<DumpDraftState>(() => ({
    content: storedContent,
    saveStatus: getIdleStatus(storedContent),
    isLimitReached: isAtLimit(storedContent),
    replacementCount: 0,
  }));

  function getContent(): DumpContent {
    return state.getState().content;
  }

  function getIdleStatus(content: DumpContent): SaveStatus {
    if (!isEquivalent(content, storedContent)) return 'unsaved';
    return isBlank(content) ? 'empty' : 'saved';
  }

  /** `editorText` is what the editor displays; it is replaced if `content` differs from it. */
  function setContent(content: DumpContent, editorText: DumpText): void {
    const { saveStatus, replacementCount } = state.getState();
    const isStatusRetained = saveStatus === 'saving' || saveStatus === 'failed';
    state.setState({
      content,
      saveStatus: isStatusRetained ? saveStatus : getIdleStatus(content),
      isLimitReached: isAtLimit(content),
      replacementCount: replacementCount + Number(content.body !== editorText.body),
    });
  }

  function setPulledContent(
    content: DumpContent,
    editorText: DumpText,
    pulledContent: DumpContent,
  ): void {
    if (content.body !== editorText.body) {
      replacement = { replacedText: editorText, pulledContent, requestedAt: Date.now() };
    }
    setContent(content, editorText);
  }

  /** Adopts a change to the stored dump that this draft did not write, keeping unsaved edits. */
  function adoptStoredDump(): void {
    const dump = selectRecord(dumps.state.getState(), localDate);
    if (dump === storedDump) return;
    const base = storedContent;
    storedDump = dump;
    storedContent = toContent(dump, contentBeingWritten);
    const isOwnWrite = contentBeingWritten && isEquivalent(storedContent, contentBeingWritten);
    if (isOwnWrite || isEquivalent(storedContent, base)) return;

    const draft = getContent();
    const text = draft.body === base.body ? storedContent : mergeDumpContent(storedContent, draft);
    const mood = draft.mood === base.mood ? storedContent.mood : draft.mood;
    setPulledContent({ ...text, mood }, draft, storedContent);
  }

  function followStoredDump(): () => void {
    adoptStoredDump();
    // A new listener per call, because zustand stores equal listeners once.
    return dumps.state.subscribe(() => adoptStoredDump());
  }

  function setBody(html: string): void {
    const current = getContent();
    const edited = parseDumpHtml(html);
    if (replacement && !isStaleEdit(edited, current, replacement)) replacement = null;

    const limited = applyEditorLimit(replacement?.replacedText ?? current, edited);
    const content = { ...applyStorageLimits(limited), mood: current.mood };
    if (replacement) {
      const merged = mergeDumpContent(replacement.pulledContent, content);
      setPulledContent({ ...merged, mood: current.mood }, edited, replacement.pulledContent);
    } else {
      setContent(content, edited);
    }
    if (limited !== edited) state.setState({ isLimitReached: true });
  }

  function writeContent(): Promise<void> {
    if (isBlank(getContent())) {
      contentBeingWritten = EMPTY_CONTENT;
      return dumps.remove(localDate);
    }
    const contentAtRequest = getContent();
    return dumps.update(localDate, () => {
      // A pull that was queued before this write is in the draft by now.
      contentBeingWritten = isBlank(getContent()) ? contentAtRequest : getContent();
      return { ...contentBeingWritten, id: localDate, localDate, revision: 0 };
    });
  }

  async function save(): Promise<boolean> {
    await saveMutex.acquire();
    const stopFollowing = followStoredDump();
    try {
      // A keystroke or pull during a write needs a further write.
      let attemptedContent: DumpContent | null = null;
      while (getContent() !== attemptedContent && !isEquivalent(getContent(), storedContent)) {
        attemptedContent = getContent();
        state.setState({ saveStatus: 'saving' });
        await writeContent();
      }
      state.setState({ saveStatus: getIdleStatus(getContent()) });
      return true;
    } catch {
      state.setState({ saveStatus: 'failed' });
      return false;
    } finally {
      contentBeingWritten = null;
      stopFollowing();
      saveMutex.release();
    }
  }

  function start(): () => void {
    const stopFollowing = followStoredDump();
    dumps.local
      .loadMonth(getMonth(localDate))
      .catch(() => state.setState({ saveStatus: 'failed' }));
    const intervalId = setInterval(() => {
      const { saveStatus } = state.getState();
      if (saveStatus === 'unsaved' || saveStatus === 'failed') void save();
    }, AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      stopFollowing();
    };
  }

  return {
    state,
    setBody,
    setMood: (mood) => setContent({ ...getContent(), mood }, getContent()),
    save,
    start,
  };
}
