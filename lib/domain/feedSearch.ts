import { listEntryTexts, type FeedEntry } from './feed';
import { foldText } from './foldText';

export type FeedSearch = (entries: FeedEntry[], query: string) => FeedEntry[];

/**
 * Returns a search for the entries that contain every word of a query, ignoring case and accents.
 * It folds each record's text once, on the first query that reaches the record.
 */
export function createFeedSearch(getRitualTitle: (ritualId: string) => string): FeedSearch {
  const foldedTexts = new WeakMap<FeedEntry['record'], string>();

  function getFoldedText(entry: FeedEntry): string {
    const cachedText = foldedTexts.get(entry.record);
    if (cachedText !== undefined) return cachedText;
    const ritualTitle = entry.kind === 'ritualLog' ? getRitualTitle(entry.record.ritualId) : '';
    const text = foldText([ritualTitle, ...listEntryTexts(entry)].join('\n'));
    foldedTexts.set(entry.record, text);
    return text;
  }

  return (entries, query) => {
    const words = foldText(query).match(/\S+/g);
    if (!words) return entries;
    return entries.filter((entry) => words.every((word) => getFoldedText(entry).includes(word)));
  };
}
