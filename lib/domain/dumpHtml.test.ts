import * as fc from 'fast-check';

import { parseDumpHtml, sanitizeDumpHtml } from './dumpHtml';

const FRAGMENTS = `< > / = " & <b> </b> <br/> <div <!-- --> <script> </script> <img onclick= a`;
const htmlArbitrary = fc.string({
  unit: fc.constantFrom(' ', ...FRAGMENTS.split(' ')),
  maxLength: 30,
  size: 'max',
});

describe('sanitizeDumpHtml', () => {
  test('keeps headings, bold and lists', () => {
    const html = '<h2>Plan</h2><div><ul><li><b>one</b></li></ul><ol><li>two<br></li></ol></div>';
    expect(sanitizeDumpHtml(html)).toBe(html);
  });

  test.each([
    ['attributes', '<div style="color:red" onclick="run()">a</div>', '<div>a</div>'],
    ['a span but not its text', '<span style="font-size:1em">a</span>', 'a'],
    ['a link but not its text', '<a href="javascript:run()">a</a>', 'a'],
    ['an image', 'a<img src=x onerror="run()">', 'a'],
    ['a script and its source', 'a<script>run()</script>', 'a'],
  ])('removes %s', (_description, html, expected) => {
    expect(sanitizeDumpHtml(html)).toBe(expected);
  });

  test('is idempotent', () => {
    const property = fc.property(htmlArbitrary, (html) => {
      const body = sanitizeDumpHtml(html);
      expect(sanitizeDumpHtml(body)).toBe(body);
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });

  test('leaves only allowed tags in malformed HTML', () => {
    const property = fc.property(htmlArbitrary, (html) => {
      expect(sanitizeDumpHtml(html).replace(/<\/?(b|br|div)( \/)?>/g, '')).not.toMatch(/[<>]/);
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('parseDumpHtml', () => {
  test.each(['', '<div><br></div>', '<div>&nbsp; </div>', '<ul><li><b><br></b></li></ul>'])(
    'reads %j as blank',
    (html) => {
      expect(parseDumpHtml(html)).toMatchObject({ plainText: '', wordCount: 0 });
    },
  );

  test.each([
    ['a first line without a block', 'one<div>two</div>', 'one\ntwo'],
    ['a blank line', '<div>one</div><div><br></div><div>two</div>', 'one\n\ntwo'],
    [
      'a list inside a block',
      '<div><ul><li>a<br></li><li>b</li></ul><div>c</div></div>',
      'a\nb\nc',
    ],
    ['bold inside a word', '<div>un<b>done</b></div>', 'undone'],
    ['typed markup', '<div>&lt;b&gt;a&lt;/b&gt; &amp;nbsp;</div>', '<b>a</b> &nbsp;'],
    ['unescaped comparisons', '1 < 2 and 3 > 2', '1 < 2 and 3 > 2'],
    [
      'emoji, accents and right-to-left text',
      '<div>👩‍👧 café שלום مرحبا</div>',
      '👩‍👧 café שלום مرحبا',
    ],
  ])('extracts the text of %s', (_description, html, expected) => {
    expect(parseDumpHtml(html).plainText).toBe(expected);
  });

  test('counts words across blocks and non-breaking spaces', () => {
    expect(parseDumpHtml('<h1>one</h1><div>two&nbsp;three</div>').wordCount).toBe(3);
  });
});
