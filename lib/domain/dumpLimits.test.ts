import { buildDump } from '@/tests/support/records';

import { dumpSchema, MAX_DUMP_TEXT_LENGTH } from './dump';
import { parseDumpHtml } from './dumpHtml';
import { applyEditorLimit, applyStorageLimits } from './dumpLimits';

function limitEdit(previousHtml, editedHtml) {
  return applyEditorLimit(parseDumpHtml(previousHtml), parseDumpHtml(editedHtml));
}

describe('applyEditorLimit', () => {
  test('shortens a paste and keeps the text after it', () => {
    const existing = `<h1>${'a'.repeat(MAX_DUMP_TEXT_LENGTH - 4)}</h1>`;
    const { body } = limitEdit(existing, `<div>12345</div><div>678</div>${existing}`);
    expect(body).toContain('123');
    expect(body).not.toContain('12345');
    expect(body).toContain('a'.repeat(MAX_DUMP_TEXT_LENGTH - 4));
  });

  test('keeps the previous body when nothing more fits', () => {
    const existing = `<b>${'a'.repeat(MAX_DUMP_TEXT_LENGTH)}</b>`;
    expect(limitEdit(existing, `${existing}b`).body).toBe(existing);
  });

  test('does not split an emoji', () => {
    const existing = 'a'.repeat(MAX_DUMP_TEXT_LENGTH - 3);
    expect(limitEdit(existing, `${existing}😀😀`).plainText).toBe(`${existing}😀`);
  });

  test('accepts a deletion from a text that is past the limit', () => {
    expect(limitEdit('a'.repeat(60_000), 'a'.repeat(59_999)).plainText).toHaveLength(59_999);
  });
});

describe('applyStorageLimits', () => {
  test('keeps all text when only the markup is too long', () => {
    const text = parseDumpHtml('<div><b><i><u>a</u></i></b></div>'.repeat(13_000));
    expect(applyStorageLimits(text).plainText).toBe(text.plainText);
  });

  test.each([
    ['text', 'a'.repeat(120_000)],
    ['markup', `a${'<div><br></div>'.repeat(30_000)}b`],
    ['escaped text', `a${'&amp;'.repeat(90_000)}`],
  ])('makes oversized %s storable', (_description, html) => {
    const dump = buildDump(applyStorageLimits(parseDumpHtml(html)));
    expect(dumpSchema.safeParse(dump).success).toBe(true);
  });
});
