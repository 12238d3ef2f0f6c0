import { buildFeed, listEntryTexts, type FeedEntry, type JournalEntries } from './feed';
import { addLocalDays } from './localDate';
import { containsSelfHarmPhrase } from './safety';

/** An edit replaces its record, so a save scans only the entry that changed. */
const flaggedTextsByRecord = new WeakMap<FeedEntry['record'], string[]>();

function listFlaggedTexts(entry: FeedEntry): string[] {
  const texts =
    flaggedTextsByRecord.get(entry.record) ?? listEntryTexts(entry).filter(containsSelfHarmPhrase);
  flaggedTextsByRecord.set(entry.record, texts);
  return texts;
}

/** Returns the newest text of `today` or the day before that contains a self-harm phrase. */
export function findLatestFlaggedText(entries: JournalEntries, today: string): string | undefined {
  const yesterday = addLocalDays(today, -1);
  return buildFeed(entries, (record) => record.localDate >= yesterday).flatMap(listFlaggedTexts)[0];
}
