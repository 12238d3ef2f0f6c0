import { FilterXSS } from 'xss';

import type { DumpText } from './dump';
import { HEADING_TAGS, INLINE_TAGS, LIST_TAGS, splitDumpLines } from './dumpLines';

const ALLOWED_TAGS = ['div', 'p', 'br', 'li', ...INLINE_TAGS, ...HEADING_TAGS, ...LIST_TAGS];

/** A `<` that starts no tag, as in "1 < 2". A browser displays it, but `xss` reads it as a tag. */
const LITERAL_LESS_THAN_PATTERN = /<(?![a-z/!])/gi;

const htmlFilter = new FilterXSS({
  allowList: Object.fromEntries(ALLOWED_TAGS.map((tag) => [tag, []])),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style'],
  css: false,
});

/**
 * Removes every attribute and every tag outside the allowlist, such as the `span` that WebKit adds
 * when it joins paragraphs. Typed markup arrives escaped and stays escaped. The result is trimmed,
 * like a stored body. Idempotent.
 */
export function sanitizeDumpHtml(html: string): string {
  return htmlFilter.process(html.replace(LITERAL_LESS_THAN_PATTERN, '&lt;')).trim();
}

/** Returns the sanitised `html` and its text, one line per block. Blank HTML has empty text. */
export function parseDumpHtml(html: string): DumpText {
  const body = sanitizeDumpHtml(html);
  const plainText = splitDumpLines(body)
    .map((line) => line.text)
    .join('\n');
  return { body, plainText, wordCount: plainText.match(/\S+/g)?.length ?? 0 };
}
