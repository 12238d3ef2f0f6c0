import { escapeHtml } from 'xss';

import {
  MAX_DUMP_TEXT_LENGTH,
  MAX_STORED_DUMP_BODY_LENGTH,
  MAX_STORED_DUMP_TEXT_LENGTH,
  type DumpText,
} from './dump';
import { parseDumpHtml } from './dumpHtml';
import { joinDumpLines, splitDumpLines } from './dumpLines';
import { findTextEdit } from './textEdit';

const SPLIT_SURROGATE_PATTERN = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;
const SPLIT_MARKUP_PATTERN = /[<&]\w*$/;

/** Like `String.slice`, but omits a surrogate pair that an index would split. */
function sliceText(text: string, startIndex: number, endIndex?: number): string {
  return text.slice(startIndex, endIndex).replace(SPLIT_SURROGATE_PATTERN, '');
}

function toUnformattedHtml(plainText: string): string {
  return escapeHtml(plainText.replaceAll('&', '&amp;')).replaceAll('\n', '<br>');
}

/** Removes a range of `plainText`. Only the line that contains the cut loses inline formatting. */
function removeTextRange(text: DumpText, startIndex: number, endIndex: number): DumpText {
  const lines = splitDumpLines(text.body);
  const textsBefore = sliceText(text.plainText, 0, startIndex).split('\n');
  const textsAfter = sliceText(text.plainText, endIndex).split('\n');
  const firstLineIndex = textsBefore.length - 1;
  const lastLineIndex = lines.length - textsAfter.length;
  const joinedText = textsBefore[firstLineIndex] + textsAfter[0];
  return parseDumpHtml(
    joinDumpLines([
      ...lines.slice(0, firstLineIndex),
      { ...lines[firstLineIndex], html: toUnformattedHtml(joinedText), text: joinedText },
      ...lines.slice(lastLineIndex + 1),
    ]),
  );
}

/**
 * Returns `edited` with its insertion shortened to fit `MAX_DUMP_TEXT_LENGTH`. The text around the
 * insertion is kept, and a text that a merge took past the limit can still be shortened.
 */
export function applyEditorLimit(previous: DumpText, edited: DumpText): DumpText {
  const maxLength = Math.max(MAX_DUMP_TEXT_LENGTH, previous.plainText.length);
  const excessLength = edited.plainText.length - maxLength;
  if (excessLength <= 0) return edited;

  const { startIndex, insertedLength } = findTextEdit(previous.plainText, edited.plainText);
  if (insertedLength === excessLength) return previous;
  const endIndex = startIndex + insertedLength;
  return removeTextRange(edited, endIndex - excessLength, endIndex);
}

/** Returns `text` within the stored limits. It removes formatting first, and text only after that. */
export function applyStorageLimits(text: DumpText): DumpText {
  const isStorable =
    text.plainText.length <= MAX_STORED_DUMP_TEXT_LENGTH &&
    text.body.length <= MAX_STORED_DUMP_BODY_LENGTH;
  if (isStorable) return text;

  const html = toUnformattedHtml(sliceText(text.plainText, 0, MAX_STORED_DUMP_TEXT_LENGTH));
  return parseDumpHtml(
    sliceText(html, 0, MAX_STORED_DUMP_BODY_LENGTH).replace(SPLIT_MARKUP_PATTERN, ''),
  );
}
