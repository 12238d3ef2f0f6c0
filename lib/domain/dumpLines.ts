import { dropRightWhile } from 'es-toolkit/array/dropRightWhile';
import { dropWhile } from 'es-toolkit/array/dropWhile';
import { unescape } from 'es-toolkit/string/unescape';

/** The toolbar applies bold. The iOS selection menu also applies italics and underline. */
export const INLINE_TAGS = ['b', 'strong', 'i', 'em', 'u'];
export const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
export const LIST_TAGS = ['ul', 'ol'];

const TOKEN_PATTERN = /<(\/?)(\w+)[^>]*>|[^<]+/g;

/** A paragraph, heading or list item. */
export interface DumpLine {
  /** `div`, a heading tag, or the tag of the list that contains the line. */
  blockTag: string;
  /** The line's content, with balanced inline tags. */
  html: string;
  text: string;
}

function isBlankLine(line: DumpLine): boolean {
  return line.text === '';
}

function wrapInTag(html: string, tag: string): string {
  return `<${tag}>${html}</${tag}>`;
}

function updateOpenTags(openTags: string[], tag: string, isClosing: boolean): void {
  if (!isClosing) openTags.push(tag);
  else if (openTags.includes(tag)) openTags.splice(openTags.lastIndexOf(tag), 1);
}

/** Returns the lines of a sanitised `body`, without leading and trailing blank lines. */
export function splitDumpLines(body: string): DumpLine[] {
  const lines: DumpLine[] = [];
  const openBlockTags: string[] = [];
  const openInlineTags = new Set<string>();
  let html = '';
  let escapedText = '';

  function endLine(): void {
    const text = unescape(escapedText.replace(/&nbsp;|[\u00a0\r\n]/g, ' ')).trim();
    lines.push({ blockTag: openBlockTags.at(-1) ?? 'div', html, text });
    html = '';
    escapedText = '';
  }

  for (const [token, slash, tag] of body.matchAll(TOKEN_PATTERN)) {
    const isClosing = slash === '/';
    if (!tag) {
      html += [...openInlineTags].reduceRight(wrapInTag, token);
      escapedText += token;
    } else if (INLINE_TAGS.includes(tag)) {
      if (isClosing) openInlineTags.delete(tag);
      else openInlineTags.add(tag);
    } else {
      if (tag === 'br' || html !== '') endLine();
      const isBlockTag = HEADING_TAGS.includes(tag) || LIST_TAGS.includes(tag);
      if (isBlockTag) updateOpenTags(openBlockTags, tag, isClosing);
    }
  }
  endLine();
  return dropRightWhile(dropWhile(lines, isBlankLine), isBlankLine);
}

/** Returns the body that displays `lines`. Adjacent items of one list type form one list. */
export function joinDumpLines(lines: readonly DumpLine[]): string {
  return lines
    .map(({ blockTag, html }) => {
      const content = html || '<br>';
      return wrapInTag(LIST_TAGS.includes(blockTag) ? wrapInTag(content, 'li') : content, blockTag);
    })
    .join('')
    .replace(/<\/(ul|ol)><\1>/g, '');
}
