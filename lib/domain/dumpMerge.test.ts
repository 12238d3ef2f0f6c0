import * as fc from 'fast-check';

import { parseDumpHtml } from './dumpHtml';
import { mergeDumpContent } from './dumpMerge';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const parseContent = (html, mood = null) => ({ ...parseDumpHtml(html), mood });
const buildContent = (lines) =>
  parseContent(lines.map((line) => `<div>${line || '<br>'}</div>`).join(''));

const lineArbitrary = fc
  .tuple(
    fc.constantFrom('<div>*</div>', '<h2>*</h2>', '<ul><li>*</li></ul>', '<b>*</b><br>'),
    fc.array(fc.constantFrom('no', 'nothing', 'a very long morning', '&lt;3', '😀'), {
      maxLength: 3,
    }),
  )
  .map(([template, words]) => template.replace('*', words.join(' ')));
const contentArbitrary = fc.array(lineArbitrary).map((lines) => parseContent(lines.join('')));

test.each([
  ['keeps unrelated texts, the older first', ['phone'], ['tablet'], ['phone', 'tablet']],
  ['keeps a shared paragraph once', ['base', 'a'], ['base', 'b'], ['base', 'a', 'b']],
  ['keeps an insertion at its position', ['a', 'x', 'b'], ['a', 'b', 'y'], ['a', 'x', 'b', 'y']],
  ['keeps the newer extension of a line', ['one'], ['one two'], ['one two']],
  ['keeps the older extension of a line', ['one, two'], ['one', 'b'], ['one, two', 'b']],
  [
    'completes a line saved mid-word',
    ['all day I felt ti'],
    ['all day I felt tired'],
    ['all day I felt tired'],
  ],
  ['keeps a short line that starts another word', ['no'], ['nothing'], ['no', 'nothing']],
  ['keeps deliberate repetition', ['no', 'no'], ['no', 'yes'], ['no', 'no', 'yes']],
  ['keeps blank lines between paragraphs', ['a', '', 'b'], ['c'], ['a', '', 'b', 'c']],
])('%s', (_title, olderLines, newerLines, expectedLines) => {
  const merged = mergeDumpContent(buildContent(olderLines), buildContent(newerLines));
  expect(merged).toEqual(buildContent(expectedLines));
});

test('joins the items that two devices added to one list', () => {
  const older = parseContent('<h1>Do</h1><div><ol><li>a</li><li><b>b</b></li></ol></div>');
  const newer = parseContent('<h1>Do</h1><div><ol><li>a</li><li>c</li></ol></div>');
  expect(mergeDumpContent(older, newer).body).toBe(
    '<h1>Do</h1><ol><li>a</li><li><b>b</b></li><li>c</li></ol>',
  );
});

test.each([
  [2, 4, 4],
  [2, null, 2],
])('merges older mood %p and newer mood %p to %p', (olderMood, newerMood, expected) => {
  const merged = mergeDumpContent(parseContent('a', olderMood), parseContent('b', newerMood));
  expect(merged.mood).toBe(expected);
});

test('keeps two texts of the maximum length in full', () => {
  const texts = ['a'.repeat(50_000), 'b'.repeat(50_000)];
  const merged = mergeDumpContent(parseContent(texts[0]), parseContent(texts[1]));
  expect(merged.plainText).toBe(texts.join('\n'));
});

test('loses no line', () => {
  const property = fc.property(contentArbitrary, contentArbitrary, (older, newer) => {
    const { plainText } = mergeDumpContent(older, newer);
    const lines = `${older.plainText}\n${newer.plainText}`.split('\n');
    expect(lines.filter((line) => !plainText.includes(line))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('adds and removes no line when either text is merged again', () => {
  const listSortedLines = ({ plainText }) => plainText.split('\n').filter(Boolean).sort();
  const property = fc.property(contentArbitrary, contentArbitrary, (older, newer) => {
    const merged = mergeDumpContent(older, newer);
    for (const content of [older, newer]) {
      expect(mergeDumpContent(content, merged)).toEqual(merged);
      expect(listSortedLines(mergeDumpContent(merged, content))).toEqual(listSortedLines(merged));
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
