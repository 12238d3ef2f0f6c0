import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { Dump, DumpText } from './dump';
import { parseDumpHtml, sanitizeDumpHtml } from './dumpHtml';
import { applyStorageLimits } from './dumpLimits';
import { joinDumpLines, splitDumpLines, type DumpLine } from './dumpLines';

/** A shorter line can occur inside an unrelated one by chance, like "no" in "nothing". */
const MIN_DISTINCTIVE_LINE_LENGTH = 16;

export type DumpContent = Pick<Dump, 'body' | 'plainText' | 'wordCount' | 'mood'>;

/** Maps each non-blank older line to a newer line with equal text, pairing repeats in order. */
function matchLines(olderLines: DumpLine[], newerLines: DumpLine[]): Map<DumpLine, DumpLine> {
  const candidatesByText = new Map<string, DumpLine[]>();
  for (const line of newerLines.filter(({ text }) => text !== '')) {
    const candidates = candidatesByText.get(line.text) ?? [];
    candidates.push(line);
    candidatesByText.set(line.text, candidates);
  }
  const matches = new Map<DumpLine, DumpLine>();
  for (const line of olderLines) {
    const match = candidatesByText.get(line.text)?.shift();
    if (match) matches.set(line, match);
  }
  return matches;
}

/** Returns the `lines` that no line of `otherLines` extends. */
function omitExtendedLines(lines: DumpLine[], otherLines: DumpLine[]): DumpLine[] {
  const otherText = otherLines.map(({ text }) => text).join('\n');
  return lines.filter(({ text }) => {
    if (!otherText.includes(text)) return true;
    if (text.length >= MIN_DISTINCTIVE_LINE_LENGTH) return false;
    return !new RegExp(`^${escapeRegExp(text)}[ .,;:!?…]`, 'm').test(otherText);
  });
}

/** Only a line that is itself kept replaces another. Otherwise repeated merges would alternate. */
function selectKeptLines(lines: DumpLine[], otherLines: DumpLine[]): Set<DumpLine> {
  return new Set(omitExtendedLines(lines, omitExtendedLines(otherLines, lines)));
}

/** Groups the kept older lines by the newer line that they follow; null is the start of the text. */
function groupInsertions(
  olderLines: DumpLine[],
  keptLines: Set<DumpLine>,
  matches: Map<DumpLine, DumpLine>,
): Map<DumpLine | null, DumpLine[]> {
  let group: DumpLine[] = [];
  const groups = new Map<DumpLine | null, DumpLine[]>([[null, group]]);
  for (const [index, line] of olderLines.entries()) {
    const match = matches.get(line);
    const isSpacing = line.text === '' && keptLines.has(olderLines[index + 1]);
    if (match) {
      group = [];
      groups.set(match, group);
    } else if (keptLines.has(line) || isSpacing) {
      group.push(line);
    }
  }
  return groups;
}

function mergeDumpText(older: DumpText, newer: DumpText): DumpText {
  const olderLines = splitDumpLines(sanitizeDumpHtml(older.body));
  const newerLines = splitDumpLines(sanitizeDumpHtml(newer.body));
  const matches = matchLines(olderLines, newerLines);
  const sharedLines = new Set([...matches].flat());
  const isUnique = (line: DumpLine): boolean => line.text !== '' && !sharedLines.has(line);

  const keptOlderLines = selectKeptLines(olderLines.filter(isUnique), newerLines.filter(isUnique));
  if (keptOlderLines.size === 0) return newer;
  const keptNewerLines = selectKeptLines(newerLines.filter(isUnique), olderLines.filter(isUnique));
  if (keptNewerLines.size === 0) return older;

  const insertions = groupInsertions(olderLines, keptOlderLines, matches);
  const mergedLines = [
    ...(insertions.get(null) ?? []),
    ...newerLines
      .filter((line) => !isUnique(line) || keptNewerLines.has(line))
      .flatMap((line) => [line, ...(insertions.get(line) ?? [])]),
  ];
  return applyStorageLimits(parseDumpHtml(joinDumpLines(mergedLines)));
}

/**
 * Returns content that holds the text of two concurrent edits of one dump. A line that both have
 * appears once, and a line that the other edit extends appears in its longer form. If one edit
 * already holds all of the text, its body is returned unchanged, so repeated merges converge.
 */
export function mergeDumpContent(older: DumpContent, newer: DumpContent): DumpContent {
  const { body, plainText, wordCount } = mergeDumpText(older, newer);
  return { body, plainText, wordCount, mood: newer.mood ?? older.mood };
}
