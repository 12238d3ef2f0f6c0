import type { Dump } from './dump';

export type DumpContent = Pick<Dump, 'body' | 'plainText' | 'wordCount' | 'mood'>;

/** Returns content that holds the text of two concurrent edits of one dump. */
export function mergeDumpContent(older: DumpContent, newer: DumpContent): DumpContent {
  const mood = newer.mood ?? older.mood;
  if (newer.plainText.includes(older.plainText)) {
    return { body: newer.body, plainText: newer.plainText, wordCount: newer.wordCount, mood };
  }
  return {
    body: older.body + newer.body,
    plainText: `${older.plainText}\n${newer.plainText}`,
    wordCount: older.wordCount + newer.wordCount,
    mood,
  };
}
